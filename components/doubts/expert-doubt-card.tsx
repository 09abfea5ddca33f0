import { useNavigation } from "@react-navigation/native";
import { memo } from "react";

import { DoubtCard } from "@/components/doubts/doubt-card";
import { DoubtStatusPill } from "@/components/doubts/doubt-status-pill";
import { RatingStars } from "@/components/doubts/rating-stars";
import { TimeLeftPill } from "@/components/doubts/time-left-pill";
import { Button } from "@/components/ui/button";
import { Pill } from "@/components/ui/pill";
import { useAppSelector } from "@/hooks/use-store";
import { formatClassAndBoard } from "@/lib/domain/doubt-labels";
import { draftKeys } from "@/lib/domain/draft-keys";
import { getShortName, joinDetails } from "@/lib/domain/text";
import type { DoubtSummary } from "@/lib/generated/types.gen";

export const ExpertDoubtCard = memo(function ExpertDoubtCard({ doubt }: { doubt: DoubtSummary }) {
  const { claimExpiresAt, rating } = doubt;
  const caption = joinDetails(getShortName(doubt.studentName), formatClassAndBoard(doubt));
  if (claimExpiresAt === null) {
    return (
      <DoubtCard
        doubt={doubt}
        caption={caption}
        trailing={rating !== null && <RatingStars rating={rating} />}
      >
        <DoubtStatusPill status={doubt.status} />
      </DoubtCard>
    );
  }
  return (
    <DoubtCard doubt={doubt} caption={caption} trailing={<SolveButton doubtId={doubt.id} />}>
      <TimeLeftPill expiresAt={claimExpiresAt} />
      {doubt.reopenCount > 0 && <Pill label="Reopened" tone="warning" />}
    </DoubtCard>
  );
});

function SolveButton({ doubtId }: { doubtId: string }) {
  const navigation = useNavigation();
  const hasDraft = useAppSelector((state) => draftKeys.forSolution(doubtId) in state.drafts);
  return (
    <Button
      label={hasDraft ? "Continue draft" : "Solve"}
      variant={hasDraft ? "soft" : "primary"}
      size="small"
      onPress={() => navigation.navigate("ComposeSolution", { doubtId })}
    />
  );
}
