import { Text as NativeText, type TextProps as NativeTextProps } from "react-native";

import { mergeClasses } from "@/components/ui/class-names";
import { useTheme } from "@/hooks/use-theme";
import type { ColorName } from "@/theme.config";

const VARIANT_CLASSES = {
  display: "font-extrabold text-display",
  title: "font-extrabold text-title",
  header: "font-extrabold text-header",
  heading: "font-bold text-heading",
  body: "font-regular text-body",
  label: "font-semibold text-label",
  caption: "font-regular text-caption",
  badge: "font-bold text-overline",
  tab: "font-semibold text-tab",
  overline: "font-bold text-overline uppercase tracking-[0.6px]",
};

/** Screen titles and tab labels ignore the phone's text size, as in the system's own bars. */
const FIXED_SIZE_VARIANTS = ["display", "header", "tab"];
export const MAX_FONT_SCALE = 1.6;

export interface TextProps extends Omit<NativeTextProps, "style"> {
  variant?: keyof typeof VARIANT_CLASSES;
  /** Defaults to `muted` for a caption or overline, and otherwise to `foreground`. */
  color?: ColorName;
}

export function Text({ variant = "body", color, className, ...props }: TextProps) {
  const { colors } = useTheme();
  const defaultColor = variant === "caption" || variant === "overline" ? "muted" : "foreground";
  return (
    <NativeText
      maxFontSizeMultiplier={FIXED_SIZE_VARIANTS.includes(variant) ? 1 : MAX_FONT_SCALE}
      className={mergeClasses(VARIANT_CLASSES[variant], className)}
      style={{ color: colors[color ?? defaultColor] }}
      {...props}
    />
  );
}
