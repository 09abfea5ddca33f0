import { useNavigation } from "@react-navigation/native";
import { differenceInHours } from "date-fns/differenceInHours";
import { memo } from "react";

import { DoubtCard } from "@/components/doubts/doubt-card";
import { Button } from "@/components/ui/button";
import { IconCaption } from "@/components/ui/icon-caption";
import { Pill } from "@/components/ui/pill";
import { useClaimDoubt } from "@/hooks/use-claim-doubt";
import { useNow } from "@/hooks/use-now";
import { formatClassAndBoard } from "@/lib/domain/doubt-labels";
import { formatCount, joinDetails } from "@/lib/domain/text";
import { formatAge, formatTimer } from "@/lib/domain/time-format";
import type { DoubtSummary } from "@/lib/generated/types.gen";

export const QueueCard = memo(function QueueCard({ doubt }: { doubt: DoubtSummary }) {
  const now = useNow();
  const isLongWait = differenceInHours(now, doubt.createdAt) >= 1;
  const imageCount = doubt.imageIds.length;
  return (
    // The key keeps a busy button from being recycled into another row.
    <DoubtCard
      doubt={doubt}
      caption={joinDetails(doubt.subjectName, formatClassAndBoard(doubt))}
      trailing={<ClaimButton key={doubt.id} doubtId={doubt.id} />}
    >
      <Pill
        label={formatAge(doubt.createdAt, now)}
        tone={isLongWait ? "warning" : "neutral"}
        icon={isLongWait ? "time" : "time-outline"}
      />
      {imageCount > 0 && (
        <IconCaption
          icon="image-outline"
          text={String(imageCount)}
          label={formatCount(imageCount, "photo")}
        />
      )}
      {doubt.voiceSeconds !== null && (
        <IconCaption icon="mic-outline" text={formatTimer(doubt.voiceSeconds)} label="Voice note" />
      )}
    </DoubtCard>
  );
});

function ClaimButton({ doubtId }: { doubtId: string }) {
  const navigation = useNavigation();
  const claim = useClaimDoubt(doubtId, () => navigation.navigate("Tabs", { screen: "Assigned" }));
  return (
    <Button label="Claim" size="small" needsConnection isBusy={claim.isBusy} onPress={claim.run} />
  );
}
