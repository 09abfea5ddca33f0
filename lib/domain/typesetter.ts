import "mathjax-full/js/input/tex/ams/AmsConfiguration.js";
import "mathjax-full/js/input/tex/mhchem/MhchemConfiguration.js";

import { LiteElement } from "mathjax-full/js/adaptors/lite/Element.js";
import { liteAdaptor } from "mathjax-full/js/adaptors/liteAdaptor.js";
import { HTMLDocument } from "mathjax-full/js/handlers/html/HTMLDocument.js";
import { TeX } from "mathjax-full/js/input/tex.js";
import { SVG } from "mathjax-full/js/output/svg.js";

const MAX_TEX_LENGTH = 500;
const MAX_HEIGHT_EX = 60;
const MAX_WIDTH_EX = 200;
/** In thousandths of an em. */
const TABLE_RULE_WIDTH = 70;

export interface TypesetFormula {
  svg: string;
  widthEx: number;
  heightEx: number;
}

const adaptor = liteAdaptor();
const svgOutput = new SVG({ fontCache: "none" });

/** Returns null if `tex` is invalid, or too large as source or as output. */
export function typesetFormula(tex: string): TypesetFormula | null {
  const svgElement = tex.length <= MAX_TEX_LENGTH ? convertToSvg(tex) : null;
  if (!svgElement) return null;
  const widthEx = parseFloat(String(adaptor.getAttribute(svgElement, "width")));
  const heightEx = parseFloat(String(adaptor.getAttribute(svgElement, "height")));
  if (!(widthEx > 0 && widthEx <= MAX_WIDTH_EX && heightEx <= MAX_HEIGHT_EX)) return null;
  return { svg: serializeForNative(svgElement), widthEx, heightEx };
}

function convertToSvg(tex: string): LiteElement | null {
  // A new parser each time, because a formula can define operators and labels.
  const texInput = new TeX({
    packages: ["base", "ams", "mhchem"],
    formatError: (_parser: unknown, error: Error) => {
      throw error;
    },
  });
  try {
    const container: unknown = new HTMLDocument(adaptor.createDocument(), adaptor, {
      InputJax: texInput,
      OutputJax: svgOutput,
    }).convert(tex);
    const svgElement = container instanceof LiteElement ? adaptor.firstChild(container) : null;
    return svgElement instanceof LiteElement ? svgElement : null;
  } catch {
    return null;
  }
}

/** Rewrites the parts of MathJax's output that only a browser draws correctly. */
function serializeForNative(root: LiteElement): string {
  // Stretched bars, braces and arrows are nested `svg` elements, whose `x` and `y` a phone ignores.
  for (const nested of adaptor.tags(root, "svg").filter((element) => element !== root)) {
    const { x = 0, y = 0, ...attributes } = nested.attributes;
    const group = adaptor.node("g", { transform: `translate(${String(x)},${String(y)})` });
    nested.attributes = attributes;
    adaptor.replace(group, nested);
    adaptor.append(group, nested);
  }
  // A browser takes these two properties from MathJax's style sheet.
  const frames = adaptor
    .tags(root, "rect")
    .filter((rect) => adaptor.hasAttribute(rect, "data-frame"));
  for (const rule of [...frames, ...adaptor.tags(root, "line")]) {
    adaptor.setAttributes(rule, { fill: "none", "stroke-width": TABLE_RULE_WIDTH });
  }
  return adaptor.outerHTML(root).replace(/ (data-[\w-]+|class|role|focusable|style)="[^"]*"/g, "");
}
