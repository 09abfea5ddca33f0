import { View } from "react-native";

import { Card } from "@/components/ui/card";
import { IconTile } from "@/components/ui/icon-tile";
import { Text } from "@/components/ui/text";
import type { IconStyle } from "@/constants/icons";
import { formatCount } from "@/lib/domain/text";
import { formatDuration } from "@/lib/domain/time-format";
import type { AnalyticsResponse } from "@/lib/generated/types.gen";

export function StatGrid({ analytics }: { analytics: AnalyticsResponse }) {
  const { solvedCount, medianSolveSeconds, averageRating, ratingCount, reviewedHomeworkCount } =
    analytics;
  return (
    <View className="flex-row flex-wrap gap-2.5">
      <MetricCard
        icon="checkmark-circle"
        color="success"
        label="Doubts solved"
        value={solvedCount || undefined}
      />
      <MetricCard
        icon="timer"
        color="sky"
        label="Median to solve"
        value={medianSolveSeconds === null ? undefined : formatDuration(medianSolveSeconds)}
      />
      <MetricCard
        icon="star"
        color="warning"
        label={ratingCount > 0 ? `From ${formatCount(ratingCount, "rating")}` : "Average rating"}
        value={averageRating?.toFixed(1)}
      />
      <MetricCard
        icon="document-text"
        color="accent"
        label="Work reviewed"
        value={reviewedHomeworkCount || undefined}
      />
    </View>
  );
}

interface MetricCardProps extends IconStyle {
  label: string;
  /** Undefined where there is no data. */
  value: string | number | undefined;
}

function MetricCard({ label, value, ...iconStyle }: MetricCardProps) {
  return (
    <View
      accessible
      role="img"
      aria-label={`${label}: ${value ?? "no data"}`}
      className="grow basis-36"
    >
      <Card className="grow flex-row items-center gap-2 p-2.5">
        <IconTile {...iconStyle} />
        <View className="flex-1">
          <Text variant="title">{value ?? "–"}</Text>
          <Text variant="badge" color="muted" className="font-regular">
            {label}
          </Text>
        </View>
      </Card>
    </View>
  );
}
