import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";

import { ExtendDeadlineSheet } from "@/components/homework/extend-deadline-sheet";
import { Button } from "@/components/ui/button";
import { useDisclosure } from "@/hooks/use-disclosure";
import type { HomeworkResponse } from "@/lib/generated/types.gen";

export function HomeworkFooter({ homework }: { homework: HomeworkResponse }) {
  const { id: homeworkId, allowedActions } = homework;
  const navigation = useNavigation();
  const sheet = useDisclosure();
  return (
    <View className="flex-row gap-2.5">
      {allowedActions.includes("submit") && (
        <Button
          label={homework.submissionCount > 0 ? "Hand in again" : "Add your work"}
          icon="create"
          className="grow"
          onPress={() => navigation.navigate("SubmitHomework", { homeworkId })}
        />
      )}
      {allowedActions.includes("extend") && (
        <Button
          label="Extend deadline"
          variant="secondary"
          className="shrink grow"
          onPress={sheet.open}
        />
      )}
      {allowedActions.includes("review") && (
        <Button
          label="Review"
          icon="ribbon"
          className="grow"
          onPress={() => navigation.navigate("ReviewSubmission", { homeworkId })}
        />
      )}
      {sheet.isOpen && <ExtendDeadlineSheet homework={homework} onClose={sheet.close} />}
    </View>
  );
}
