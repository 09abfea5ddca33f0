import { View } from "react-native";

import { useTheme } from "@/hooks/use-theme";
import type { ColorName } from "@/theme.config";

/** Fills its parent with `color` at low opacity. */
export function Tint({ color }: { color: ColorName }) {
  const { colors } = useTheme();
  return (
    <View className="absolute inset-0 opacity-[0.13]" style={{ backgroundColor: colors[color] }} />
  );
}
