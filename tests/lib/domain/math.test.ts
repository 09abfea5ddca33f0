import { parse } from "react-native-svg";

import { splitMathText } from "@/lib/domain/math-text";
import { typesetFormula } from "@/lib/domain/typesetter";

it.each(["$5 and $10", "It costs $$5", "$$$$"])("leaves %s as text", (text) => {
  expect(splitMathText(text)).toEqual([{ type: "text", content: text }]);
});

it("separates a formula from the text around it", () => {
  expect(splitMathText("So $$x^2$$ costs $5").map(({ content }) => content)).toEqual([
    "So",
    "x^2",
    "costs $5",
  ]);
});

it.each(["\\frac{a}{b}", "\\sqrt[3]{x} < 2", "\\ce{2H2 + O2 -> 2H2O}", "\\text{बल} = ma"])(
  "typesets %s as SVG that a phone can draw",
  (tex) => {
    expect(parse(typesetFormula(tex)?.svg ?? "")?.tag).toBe("svg");
  },
);

it.each([
  ["an unclosed group", "\\frac{a"],
  ["an unknown command", "\\nosuch"],
  ["a long source", "x+".repeat(300)],
  ["a huge output", "\\rule{900em}{900em}"],
])("does not typeset %s", (_name, tex) => {
  expect(typesetFormula(tex)).toBeNull();
});

it("does not let one formula redefine a command for the next", () => {
  const expected = typesetFormula("\\sin x");

  typesetFormula("\\DeclareMathOperator{\\sin}{wrong} x");

  expect(typesetFormula("\\sin x")).toEqual(expected);
});

it("positions a stretched symbol with a transform instead of x and y", () => {
  const svg = typesetFormula("\\overrightarrow{AB}")?.svg;

  expect(svg).toMatch(/<g transform="translate\([^"]+\)"><svg /);
  expect(svg).not.toMatch(/<svg[^>]* [xy]=/);
});

it("draws a table's frame as an outline", () => {
  const tex = "\\begin{array}{|c|} \\hline x \\\\ \\hline \\end{array}";

  expect(typesetFormula(tex)?.svg).toMatch(/<rect[^>]* fill="none" stroke-width="70"/);
});
