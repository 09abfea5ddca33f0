export interface SymbolGroup {
  name: string;
  keys: { label: string; text: string }[];
}

function buildGroup(name: string, symbols: string): SymbolGroup {
  return { name, keys: symbols.split(" ").map((symbol) => ({ label: symbol, text: symbol })) };
}

export const SYMBOL_GROUPS = [
  buildGroup("Common", "² ³ √ ∛ ∜ π θ ° × ÷ ± ½"),
  buildGroup("Powers", "⁰ ¹ ² ³ ⁴ ⁵ ⁶ ⁷ ⁸ ⁹ ⁺ ⁻ ⁿ ˣ"),
  buildGroup("Subscripts", "₀ ₁ ₂ ₃ ₄ ₅ ₆ ₇ ₈ ₉ ₙ ₓ"),
  buildGroup("Greek", "α β γ δ ε θ λ μ π ρ σ φ ω Δ Σ Ω"),
  buildGroup("Operators", "≠ ≈ ≤ ≥ ∝ ∞ ∫ ∂ ∠ ⊥ ∥ ∈ ∪ ∩ ⊂ ∴"),
  buildGroup("Arrows", "→ ← ↑ ↓ ⇌ ⇒ ⇔"),
];

/** Only a solution's text is typeset, so only its editor offers these. */
export const FORMULA_GROUP: SymbolGroup = {
  name: "Formulas",
  keys: [
    { label: "Fraction", text: "$$\\frac{a}{b}$$" },
    { label: "Square root", text: "$$\\sqrt{x}$$" },
    { label: "nth root", text: "$$\\sqrt[n]{x}$$" },
    { label: "Power", text: "$$x^{n}$$" },
    { label: "Integral", text: "$$\\int_{a}^{b} x \\, dx$$" },
    { label: "Reaction", text: "$$\\ce{2H2 + O2 -> 2H2O}$$" },
  ],
};
