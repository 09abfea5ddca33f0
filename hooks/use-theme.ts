import { createContext, use } from "react";

import { type ColorName, type ColorScheme, themeColors } from "@/theme.config";

export const ColorSchemeContext = createContext<ColorScheme>("light");

export function useTheme(): { scheme: ColorScheme; colors: Record<ColorName, string> } {
  const scheme = use(ColorSchemeContext);
  return { scheme, colors: themeColors[scheme] };
}
