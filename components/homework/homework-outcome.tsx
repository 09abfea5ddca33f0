import { View } from "react-native";

import { GradeRing } from "@/components/homework/grade";
import { HomeworkStatusPill } from "@/components/homework/homework-status-pill";
import { Card } from "@/components/ui/card";
import { IconCaption } from "@/components/ui/icon-caption";
import { Notice } from "@/components/ui/notice";
import { Text } from "@/components/ui/text";
import { useNow } from "@/hooks/use-now";
import { describeTiming } from "@/lib/domain/homework-labels";
import type { HomeworkResponse } from "@/lib/generated/types.gen";

/** Longer feedback gets the full width instead of the space beside the ring. */
const MAX_INLINE_FEEDBACK_LENGTH = 120;

/** The grade and feedback, or the status while there are none. */
export function HomeworkOutcome({ homework }: { homework: HomeworkResponse }) {
  const now = useNow();
  if (homework.closedAt) {
    return (
      <Notice
        icon="lock-closed-outline"
        message="This homework is closed, as you two are no longer working together."
      />
    );
  }
  if (homework.grade === null) {
    return (
      <Card className="flex-row flex-wrap items-center justify-between">
        <HomeworkStatusPill homework={homework} />
        <IconCaption icon="calendar-outline" text={describeTiming(homework, now)} />
      </Card>
    );
  }
  const feedback = homework.submissions[0]?.feedback ?? "";
  const feedbackText = feedback !== "" && <Text selectable>{feedback}</Text>;
  const isInline = feedback.length <= MAX_INLINE_FEEDBACK_LENGTH;
  return (
    <Card>
      <View className="flex-row gap-4">
        <GradeRing grade={homework.grade} />
        <View className="flex-1 justify-center gap-1.5">
          <View className="flex-row">
            <HomeworkStatusPill homework={homework} />
          </View>
          {isInline && feedbackText}
        </View>
      </View>
      {!isInline && feedbackText}
    </Card>
  );
}
