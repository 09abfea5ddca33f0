import { ActivityIndicator } from "react-native";

import { useTheme } from "@/hooks/use-theme";
import type { ColorName } from "@/theme.config";

export function Spinner({ color = "accent" }: { color?: ColorName }) {
  const { colors } = useTheme();
  return <ActivityIndicator aria-label="Loading" color={colors[color]} />;
}
