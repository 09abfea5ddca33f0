export interface SymbolGroup {
  name: string;
  keys: { label: string; text: string }[];
}

/** Alone, these are too small to read, so their keys show them on a letter. */
const SCRIPT_PATTERN = /[²³¹ˣ⁰-ₜ]/;

function buildGroup(name: string, symbols: string): SymbolGroup {
  const keys = symbols
    .split(" ")
    .map((text) => ({ label: SCRIPT_PATTERN.test(text) ? `a${text}` : text, text }));
  return { name, keys };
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
