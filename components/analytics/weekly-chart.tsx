import { format } from "date-fns/format";
import { View } from "react-native";
import { BarChart } from "react-native-chart-kit/v2";
import { Rect } from "react-native-svg";

import { Card } from "@/components/ui/card";
import { Pill } from "@/components/ui/pill";
import { Text } from "@/components/ui/text";
import { useLayoutSize } from "@/hooks/use-layout-size";
import { useTheme } from "@/hooks/use-theme";
import { fontFamilies } from "@/theme.config";

const CHART_HEIGHT = 200;
const PAST_WEEK_OPACITY = 0.4;
/** Leaves room for the number above the tallest bar. */
const HEADROOM_FACTOR = 1.15;

export function WeeklyChart({ weekStarts, counts }: { weekStarts: string[]; counts: number[] }) {
  const { colors } = useTheme();
  const [size, handleLayout] = useLayoutSize();
  const weeks = weekStarts.map((weekStart, index) => ({
    label: format(weekStart, "d MMM"),
    count: counts[index] ?? 0,
  }));
  const increase = (counts.at(-1) ?? 0) - (counts.at(-2) ?? 0);
  const description = weeks.map(({ label, count }) => `week of ${label}: ${count}`).join("; ");

  return (
    <Card>
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Text role="heading" variant="heading">
          Solved per week
        </Text>
        {increase > 0 && (
          <Pill label={`${increase} more this week`} tone="success" icon="trending-up" />
        )}
      </View>
      {/* The margin takes back the space that the chart reserves for its hidden axis. */}
      <View className="-ml-7 -mr-3" onLayout={handleLayout} style={{ height: CHART_HEIGHT }}>
        {size && (
          <BarChart
            accessibilityLabel={`Doubts solved, ${description}`}
            data={weeks}
            xKey="label"
            yKey="count"
            width={size.width}
            height={CHART_HEIGHT}
            yDomain={[0, Math.max(...counts) * HEADROOM_FACTOR]}
            theme={{
              background: "transparent",
              plotBackground: "transparent",
              text: colors.foreground,
              mutedText: colors.muted,
              typography: { fontFamily: fontFamilies.semibold },
            }}
            showValuesOnTopOfBars
            showHorizontalGridLines={false}
            showYAxisLabels={false}
            barWidthRatio={0.9}
            renderBar={({ bar }) => (
              <Rect
                transform={`translate(${bar.x} ${bar.y})`}
                width={bar.width}
                height={bar.height}
                rx={8}
                fill={colors.primary}
                fillOpacity={bar.dataIndex === weeks.length - 1 ? 1 : PAST_WEEK_OPACITY}
              />
            )}
          />
        )}
      </View>
    </Card>
  );
}
