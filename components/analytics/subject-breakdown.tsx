import { View } from "react-native";

import { SubjectTile } from "@/components/subjects/subject-tile";
import { Card } from "@/components/ui/card";
import { ProgressBar } from "@/components/ui/progress-bar";
import { Text } from "@/components/ui/text";
import { getSubjectStyle } from "@/constants/subject-styles";
import type { AnalyticsResponse } from "@/lib/generated/types.gen";

export function SubjectBreakdown({ analytics }: { analytics: AnalyticsResponse }) {
  return (
    <Card>
      <Text role="heading" variant="heading">
        By subject
      </Text>
      {analytics.subjectCounts.map(({ subjectId, subjectName, solvedCount }) => (
        <View key={subjectId} className="flex-row items-center gap-3">
          <SubjectTile subjectId={subjectId} />
          <View className="flex-1 gap-1.5">
            <View className="flex-row justify-between">
              <Text variant="label">{subjectName}</Text>
              <Text variant="label">{solvedCount}</Text>
            </View>
            <ProgressBar
              fraction={solvedCount / analytics.solvedCount}
              color={getSubjectStyle(subjectId).color}
            />
          </View>
        </View>
      ))}
    </Card>
  );
}
