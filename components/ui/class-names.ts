import { type ClassValue, clsx } from "clsx";
import { extendTailwindMerge } from "tailwind-merge";

import { borderRadii, fontFamilies, spacing } from "@/theme.config";

const mergeTailwindClasses = extendTailwindMerge({
  override: { classGroups: { "font-weight": [{ font: Object.keys(fontFamilies) }] } },
  extend: { theme: { spacing: Object.keys(spacing), borderRadius: Object.keys(borderRadii) } },
});

/** Joins class names. Of two that set the same property, the later one wins. */
export function mergeClasses(...values: ClassValue[]): string {
  return mergeTailwindClasses(clsx(values));
}
