import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { View } from "react-native";

import { GradeText } from "@/components/homework/grade";
import { HomeworkStatusPill } from "@/components/homework/homework-status-pill";
import { SubjectTile } from "@/components/subjects/subject-tile";
import { Card } from "@/components/ui/card";
import { CardHeading } from "@/components/ui/card-heading";
import { IconCaption } from "@/components/ui/icon-caption";
import { useCurrentUser } from "@/hooks/use-current-user";
import { useNow } from "@/hooks/use-now";
import { describeTiming } from "@/lib/domain/homework-labels";
import { formatCount, joinDetails } from "@/lib/domain/text";
import type { HomeworkSummary } from "@/lib/generated/types.gen";

export const HomeworkCard = memo(function HomeworkCard({
  homework,
}: {
  homework: HomeworkSummary;
}) {
  const navigation = useNavigation();
  const now = useNow();
  const caption =
    useCurrentUser().role === "student"
      ? `From ${homework.expertName}`
      : joinDetails(homework.studentName, formatCount(homework.submissionCount, "submission"));
  return (
    <Card onPress={() => navigation.navigate("HomeworkDetail", { homeworkId: homework.id })}>
      <CardHeading
        title={homework.title}
        caption={caption}
        leading={<SubjectTile subjectId={homework.subjectId} />}
      />
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <HomeworkStatusPill homework={homework} />
        {homework.grade === null ? (
          <IconCaption icon="calendar-outline" text={describeTiming(homework, now)} />
        ) : (
          <GradeText grade={homework.grade} />
        )}
      </View>
    </Card>
  );
});
