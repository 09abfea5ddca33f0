import { View } from "react-native";

import { useTheme } from "@/hooks/use-theme";
import { clamp } from "@/lib/domain/geometry";
import type { ColorName } from "@/theme.config";

export function ProgressBar({
  fraction,
  color = "primary",
}: {
  fraction: number;
  color?: ColorName;
}) {
  const { colors } = useTheme();
  return (
    <View className="h-1.5 overflow-hidden rounded-full bg-border">
      <View
        className="h-full rounded-full"
        style={{ width: `${clamp(fraction, 0, 1) * 100}%`, backgroundColor: colors[color] }}
      />
    </View>
  );
}
