import { View } from "react-native";
import { Circle, Svg } from "react-native-svg";

import { Text } from "@/components/ui/text";
import { useTheme } from "@/hooks/use-theme";
import { LIMITS } from "@/lib/domain/limits";

const RING = { cx: 42, cy: 42, r: 38, strokeWidth: 8, fill: "none" };
const CIRCUMFERENCE = 2 * Math.PI * RING.r;

export function GradeText({ grade }: { grade: number }) {
  return (
    <Text variant="title" maxFontSizeMultiplier={1.2}>
      {grade}
      <Text variant="badge" color="muted">
        /{LIMITS.grade}
      </Text>
    </Text>
  );
}

export function GradeRing({ grade }: { grade: number }) {
  const { colors } = useTheme();
  return (
    <View className="h-[84px] w-[84px] items-center justify-center">
      <View className="absolute inset-0 -rotate-90">
        <Svg width="100%" height="100%">
          <Circle {...RING} stroke={colors.border} />
          <Circle
            {...RING}
            stroke={colors.success}
            strokeDasharray={[(CIRCUMFERENCE * grade) / LIMITS.grade, CIRCUMFERENCE]}
          />
        </Svg>
      </View>
      <GradeText grade={grade} />
    </View>
  );
}
