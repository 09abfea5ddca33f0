const fixedColors = {
  white: "#FFFFFF",
  black: "#000000",
  "gradient-start": "#4F46E5",
  "gradient-end": "#7C3AED",
  danger: "#DC2626",
  star: "#F59E0B",
  "toast-success": "#34D399",
  "toast-error": "#F87171",
};

const light = {
  ...fixedColors,
  primary: "#4F46E5",
  accent: "#4F46E5",
  "accent-soft": "#EEF0FF",
  background: "#FFFFFF",
  surface: "#F8F8FC",
  border: "#E5E7EB",
  foreground: "#0F0F14",
  muted: "#636977",
  success: "#047857",
  "success-soft": "#E3F8EF",
  warning: "#A14A06",
  "warning-soft": "#FEF3DC",
  error: "#C81E1E",
  "error-soft": "#FDECEC",
  sky: "#0369A1",
  pink: "#BE185D",
  toast: "#1A1A24",
};

const dark: typeof light = {
  ...fixedColors,
  primary: "#5B5BEA",
  accent: "#A5B4FC",
  "accent-soft": "#23234A",
  background: "#0F0F14",
  surface: "#1A1A24",
  border: "#2D2D3D",
  foreground: "#F0F0FF",
  muted: "#9CA3AF",
  success: "#34D399",
  "success-soft": "#10302A",
  warning: "#FBBF24",
  "warning-soft": "#352A12",
  error: "#F87171",
  "error-soft": "#3A1B1F",
  sky: "#38BDF8",
  pink: "#F472B6",
  toast: "#2D2D3D",
};

export const themeColors = { light, dark };

export const fontFamilies = {
  regular: "Inter_400Regular",
  semibold: "Inter_600SemiBold",
  bold: "Inter_700Bold",
  extrabold: "Inter_800ExtraBold",
};

export const spacing = { gutter: "18px", stack: "14px", control: "52px", touch: "44px" };

export const borderRadii = { tile: "14px", control: "16px", card: "20px", sheet: "28px" };

/** Ink is stored in drawings and always lies on a white page or a photo, whatever the theme. */
export const inkColors = {
  Black: "#111827",
  Blue: "#2563EB",
  Red: "#DC2626",
  Green: "#059669",
  Yellow: "#FACC15",
  Purple: "#7C3AED",
};

export type ColorScheme = keyof typeof themeColors;
export type ColorName = keyof typeof light;
