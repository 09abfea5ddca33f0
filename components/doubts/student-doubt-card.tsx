import { memo } from "react";

import { DoubtCard } from "@/components/doubts/doubt-card";
import { DoubtStatusPill } from "@/components/doubts/doubt-status-pill";
import { RatingStars } from "@/components/doubts/rating-stars";
import { IconCaption } from "@/components/ui/icon-caption";
import { Text } from "@/components/ui/text";
import { useNow } from "@/hooks/use-now";
import { describeProgress } from "@/lib/domain/doubt-labels";
import { joinDetails } from "@/lib/domain/text";
import { formatAge, formatTimer } from "@/lib/domain/time-format";
import type { DoubtSummary } from "@/lib/generated/types.gen";

export const StudentDoubtCard = memo(function StudentDoubtCard({ doubt }: { doubt: DoubtSummary }) {
  const now = useNow();
  const { rating, voiceSeconds } = doubt;
  return (
    <DoubtCard
      doubt={doubt}
      caption={joinDetails(doubt.subjectName, formatAge(doubt.createdAt, now))}
      trailing={
        rating === null ? (
          voiceSeconds !== null && (
            <IconCaption icon="mic-outline" text={formatTimer(voiceSeconds)} label="Voice note" />
          )
        ) : (
          <RatingStars rating={rating} />
        )
      }
    >
      <DoubtStatusPill status={doubt.status} />
      <Text variant="caption" numberOfLines={1} className="flex-1">
        {describeProgress(doubt)}
      </Text>
    </DoubtCard>
  );
});
