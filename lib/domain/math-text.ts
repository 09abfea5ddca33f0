export interface MathTextSegment {
  type: "text" | "formula";
  /** For a formula, the TeX without its delimiters. */
  content: string;
}

/** Splits `text` at each `$$…$$` pair. A single `$` is ordinary text. */
export function splitMathText(text: string): MathTextSegment[] {
  // With one capture group, `split` puts the captures at the odd indexes.
  return text
    .split(/\$\$([^$]+)\$\$/)
    .map((part, index): MathTextSegment =>
      index % 2 === 1 ? { type: "formula", content: part } : { type: "text", content: part.trim() },
    )
    .filter((segment) => segment.content !== "");
}
