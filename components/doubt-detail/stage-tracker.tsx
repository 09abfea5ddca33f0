import { isSameDay } from "date-fns/isSameDay";
import { View } from "react-native";

import { Card } from "@/components/ui/card";
import { mergeClasses } from "@/components/ui/class-names";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { useNow } from "@/hooks/use-now";
import { DOUBT_STATUS_LABELS } from "@/lib/domain/doubt-labels";
import { formatDay, formatTime } from "@/lib/domain/time-format";
import type { DoubtResponse } from "@/lib/generated/types.gen";

export function StageTracker({ doubt }: { doubt: DoubtResponse }) {
  const now = useNow();
  const stages = [
    { label: DOUBT_STATUS_LABELS.submitted, reachedAt: doubt.createdAt },
    { label: DOUBT_STATUS_LABELS.assigned, reachedAt: doubt.claimedAt },
    {
      label: DOUBT_STATUS_LABELS.solved,
      reachedAt: doubt.status === "solved" ? doubt.solvedAt : null,
    },
  ];
  return (
    <View accessible role="img" aria-label={`Status: ${DOUBT_STATUS_LABELS[doubt.status]}`}>
      <Card className="flex-row gap-0 px-0">
        {stages.map(({ label, reachedAt }, index) => (
          <View key={label} className="flex-1 items-center">
            {index > 0 && (
              <View className="absolute right-1/2 top-[11px] w-full px-4">
                <View className={mergeClasses("h-0.5", reachedAt ? "bg-primary" : "bg-border")} />
              </View>
            )}
            <View
              className={mergeClasses(
                "mb-1.5 h-6 w-6 items-center justify-center rounded-full border-2",
                reachedAt ? "border-primary bg-primary" : "border-border",
              )}
            >
              {reachedAt !== null && <Icon name="checkmark" size={15} color="white" />}
            </View>
            <Text variant="caption" color="foreground" className="font-bold">
              {label}
            </Text>
            {reachedAt !== null && (
              <Text variant="caption">
                {isSameDay(reachedAt, now) ? formatTime(reachedAt) : formatDay(reachedAt, now)}
              </Text>
            )}
          </View>
        ))}
      </Card>
    </View>
  );
}
