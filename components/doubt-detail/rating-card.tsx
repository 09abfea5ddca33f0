import { useState } from "react";
import { Pressable, View } from "react-native";

import { RatingStars } from "@/components/doubts/rating-stars";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { OfflineHint } from "@/components/ui/offline-hint";
import { Text } from "@/components/ui/text";
import { useAction } from "@/hooks/use-action";
import { useSuccessToast } from "@/hooks/use-success-toast";
import { LIMITS } from "@/lib/domain/limits";
import { formatCount } from "@/lib/domain/text";
import type { DoubtResponse } from "@/lib/generated/types.gen";
import { api } from "@/lib/store/api/api";

export function RatingCard({ doubt }: { doubt: DoubtResponse }) {
  if (doubt.allowedActions.includes("rate")) return <RatingForm doubtId={doubt.id} />;
  if (doubt.rating === null) return null;
  return (
    <Card className="flex-row items-center justify-between">
      <Text variant="heading">Rating</Text>
      <RatingStars rating={doubt.rating} size={22} />
    </Card>
  );
}

/** A rating is final, so it is sent by a button and not by the tap on a star. */
function RatingForm({ doubtId }: { doubtId: string }) {
  const showSuccess = useSuccessToast();
  const [rateDoubt] = api.useRateDoubtMutation();
  const [rating, setRating] = useState(0);
  const send = useAction(async () => {
    await rateDoubt({ doubtId, ratingRequest: { rating } }).unwrap();
    showSuccess("Thanks for rating.");
  });

  return (
    <Card className="items-center gap-1.5">
      <Text variant="heading">How clear was this?</Text>
      <View role="radiogroup" className="flex-row">
        {Array.from({ length: LIMITS.rating }, (_, index) => index + 1).map((value) => (
          <Pressable
            key={value}
            role="radio"
            aria-label={formatCount(value, "star")}
            aria-checked={value === rating}
            onPress={() => setRating(value)}
            className="h-touch w-touch items-center justify-center active:opacity-70"
          >
            <Icon name={value <= rating ? "star" : "star-outline"} size={32} color="star" />
          </Pressable>
        ))}
      </View>
      <OfflineHint action="rate" />
      {rating > 0 && (
        <Button
          label="Send rating"
          size="small"
          needsConnection
          isBusy={send.isBusy}
          onPress={send.run}
        />
      )}
    </Card>
  );
}
