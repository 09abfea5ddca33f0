import { zodResolver } from "@hookform/resolvers/zod";
import { useNavigation } from "@react-navigation/native";
import { Controller } from "react-hook-form";

import { InstructionsSection } from "@/components/homework/instructions-section";
import { PhotoField } from "@/components/media/photo-field";
import { Button } from "@/components/ui/button";
import { Notice } from "@/components/ui/notice";
import { ScrollBody } from "@/components/ui/scroll-body";
import { TextField } from "@/components/ui/text-field";
import { SYMBOL_GROUPS } from "@/constants/symbols";
import { useDraftForm } from "@/hooks/use-draft-form";
import { useFormSubmit } from "@/hooks/use-form-submit";
import { useIsOnline } from "@/hooks/use-is-online";
import { useNow } from "@/hooks/use-now";
import { useOutboxSubmit } from "@/hooks/use-outbox-submit";
import { useAppSelector } from "@/hooks/use-store";
import { useSuccessToast } from "@/hooks/use-success-toast";
import { draftKeys } from "@/lib/domain/draft-keys";
import { submissionDraftSchema, submissionFormSchema } from "@/lib/domain/forms/submission-form";
import { LIMITS } from "@/lib/domain/limits";
import type { HomeworkResponse } from "@/lib/generated/types.gen";

export function SubmissionForm({
  homework,
  outboxClientId,
}: {
  homework: HomeworkResponse;
  outboxClientId: string | undefined;
}) {
  const { id: homeworkId, title, subjectId } = homework;
  const navigation = useNavigation();
  const showSuccess = useSuccessToast();
  const isOnline = useIsOnline();
  const isLate = useNow() > new Date(homework.dueAt);
  const queued = useAppSelector((state) =>
    outboxClientId ? state.outbox.items[outboxClientId]?.content : undefined,
  );
  const { form, draft } = useDraftForm({
    draftKey: outboxClientId
      ? draftKeys.forOutboxItem(outboxClientId)
      : draftKeys.forSubmission(homeworkId),
    draftSchema: submissionDraftSchema,
    resolver: zodResolver(submissionFormSchema),
    defaultValues: queued ?? { text: "", images: [] },
  });
  const submitToOutbox = useOutboxSubmit(draft, outboxClientId);
  const submit = useFormSubmit(form, async (values) => {
    const { recordId } = await submitToOutbox({
      ...values,
      kind: "submission",
      homeworkId,
      title,
      subjectId,
    });
    showSuccess(recordId ? "Handed in." : "Saved. It counts from when it reaches us.");
    if (navigation.isFocused()) navigation.goBack();
  });

  return (
    <ScrollBody
      footer={
        <Button
          label={isLate ? "Hand in late" : "Hand in"}
          icon="paper-plane"
          isBusy={submit.isBusy}
          onPress={submit.run}
        />
      }
    >
      {isLate && (
        <Notice
          icon="alert-circle-outline"
          tone="warning"
          message={
            homework.status === "submitted"
              ? "You handed in on time. Handing in again now will be marked late."
              : "The deadline has passed, so this will be marked late."
          }
        />
      )}
      {!isLate && !isOnline && (
        <Notice
          icon="time-outline"
          message="Your work counts from when it reaches us, so get online before the deadline."
        />
      )}
      {homework.submissionCount > 0 && (
        <Notice
          icon="layers-outline"
          message="This replaces your last version, so include all of your work."
        />
      )}
      <Controller
        control={form.control}
        name="images"
        rules={{ deps: "text" }}
        render={({ field }) => <PhotoField value={field.value} onChange={field.onChange} />}
      />
      <TextField
        control={form.control}
        name="text"
        label="Your answer"
        placeholder="Type your working, or a note for your expert"
        multiline
        characterLimit={LIMITS.submissionLength}
        symbolGroups={SYMBOL_GROUPS}
      />
      <InstructionsSection homework={homework} />
    </ScrollBody>
  );
}
