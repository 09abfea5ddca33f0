import { zodResolver } from "@hookform/resolvers/zod";
import { randomUUID } from "expo-crypto";

import type { ScreenProps } from "@/app/navigation/routes";
import { HomeworkFields } from "@/components/homework/homework-fields";
import { Button } from "@/components/ui/button";
import { ClearDraftButton } from "@/components/ui/clear-draft-button";
import { BackHeader } from "@/components/ui/header";
import { OnlineButton } from "@/components/ui/online-button";
import { Screen } from "@/components/ui/screen";
import { ScrollBody } from "@/components/ui/scroll-body";
import { StatusMessage } from "@/components/ui/status-message";
import { useDraftForm } from "@/hooks/use-draft-form";
import { useFormSubmit } from "@/hooks/use-form-submit";
import { useAppDispatch } from "@/hooks/use-store";
import { useSuccessToast } from "@/hooks/use-success-toast";
import { DEFAULT_DEADLINE_DAY_COUNT, getPresetDeadline } from "@/lib/domain/deadlines";
import { draftKeys } from "@/lib/domain/draft-keys";
import { homeworkDraftSchema, homeworkFormSchema } from "@/lib/domain/forms/homework-form";
import { api } from "@/lib/store/api/api";
import { createHomework } from "@/lib/store/expert-thunks";

export function SetHomeworkScreen({ navigation, route }: ScreenProps<"SetHomework">) {
  const dispatch = useAppDispatch();
  const showSuccess = useSuccessToast();
  const { data: students } = api.useListStudentPagesInfiniteQuery({ searchQuery: "" });
  const { form, draft } = useDraftForm({
    draftKey: draftKeys.forHomework(route.params?.studentId),
    draftSchema: homeworkDraftSchema,
    resolver: zodResolver(homeworkFormSchema),
    defaultValues: {
      draftId: randomUUID(),
      studentId: "",
      studentName: "",
      subjectId: "",
      title: "",
      instructions: "",
      images: [],
      dueAt: getPresetDeadline(new Date(), DEFAULT_DEADLINE_DAY_COUNT),
      ...route.params,
    },
  });
  const submit = useFormSubmit(form, async (values) => {
    const homework = await dispatch(createHomework(values));
    draft.clear();
    showSuccess("Homework set.");
    navigation.replace("HomeworkDetail", { homeworkId: homework.id });
  });

  return (
    <Screen
      header={
        <BackHeader
          variant="close"
          title="Set homework"
          caption={draft.isSaved ? "Draft saved" : undefined}
        >
          <ClearDraftButton draft={draft} />
        </BackHeader>
      }
    >
      {students?.pages[0]?.items.length === 0 ? (
        <ScrollBody>
          <StatusMessage
            icon="people"
            title="No students yet"
            message="Solve a doubt first. You can then set homework for the student who asked it."
          >
            <Button
              label="Open the queue"
              onPress={() => navigation.popTo("Tabs", { screen: "Queue" })}
            />
          </StatusMessage>
        </ScrollBody>
      ) : (
        <ScrollBody
          footer={
            <OnlineButton
              label="Set homework"
              action="set homework"
              isBusy={submit.isBusy}
              onPress={submit.run}
            />
          }
        >
          <HomeworkFields form={form} />
        </ScrollBody>
      )}
    </Screen>
  );
}
