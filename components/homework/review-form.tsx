import { zodResolver } from "@hookform/resolvers/zod";
import { useController } from "react-hook-form";

import { InstructionsSection } from "@/components/homework/instructions-section";
import { MarkablePage } from "@/components/homework/markable-page";
import { Card } from "@/components/ui/card";
import { ChoiceField } from "@/components/ui/choice-field";
import { Notice } from "@/components/ui/notice";
import { NumberGrid } from "@/components/ui/number-grid";
import { OnlineButton } from "@/components/ui/online-button";
import { ScrollBody } from "@/components/ui/scroll-body";
import { Text } from "@/components/ui/text";
import { TextField } from "@/components/ui/text-field";
import { SYMBOL_GROUPS } from "@/constants/symbols";
import { useDraftForm } from "@/hooks/use-draft-form";
import { useFormSubmit } from "@/hooks/use-form-submit";
import { useAppDispatch } from "@/hooks/use-store";
import { draftKeys } from "@/lib/domain/draft-keys";
import { type Failure, FailureError } from "@/lib/domain/failure";
import { reviewDraftSchema, reviewFormSchema } from "@/lib/domain/forms/review-form";
import { LIMITS } from "@/lib/domain/limits";
import type { HomeworkResponse, SubmissionResponse } from "@/lib/generated/types.gen";
import { reviewSubmission } from "@/lib/store/expert-thunks";

const NEW_VERSION_FAILURE: Failure = {
  kind: "transient",
  code: "new_version",
  message: "A new version came in while you were grading. Check it, then press again.",
};

interface ReviewFormProps {
  homework: HomeworkResponse;
  submission: SubmissionResponse;
  onReviewed: () => void;
}

export function ReviewForm({ homework, submission, onReviewed }: ReviewFormProps) {
  const dispatch = useAppDispatch();
  const { form, draft } = useDraftForm({
    draftKey: draftKeys.forReview(homework.id),
    draftSchema: reviewDraftSchema,
    resolver: zodResolver(reviewFormSchema),
    defaultValues: { submissionId: submission.id, feedback: "", markedImages: [] },
  });
  const { field: marks } = useController({ control: form.control, name: "markedImages" });
  const submit = useFormSubmit(form, async (values) => {
    if (values.submissionId !== submission.id) {
      form.setValue("submissionId", submission.id);
      throw new FailureError(NEW_VERSION_FAILURE);
    }
    // The draft may hold marks on pages that the student has since replaced.
    const markedImages = values.markedImages.filter(({ sourceMediaId = "" }) =>
      submission.imageIds.includes(sourceMediaId),
    );
    await dispatch(reviewSubmission(submission.id, { ...values, markedImages }));
    draft.clear();
    onReviewed();
  });

  return (
    <ScrollBody
      footer={
        <OnlineButton
          label="Mark reviewed"
          icon="checkmark-circle"
          action="send your review"
          isBusy={submit.isBusy}
          onPress={submit.run}
        />
      }
    >
      {homework.submissionCount > 1 && (
        <Notice
          icon="layers-outline"
          message={`This is the newest of ${homework.submissionCount} versions.`}
        />
      )}
      {submission.images.map((image) => (
        <MarkablePage
          key={image.id}
          image={image}
          markedImage={marks.value.find((marked) => marked.sourceMediaId === image.id)}
          onMark={(markedImage) =>
            marks.onChange([
              ...marks.value.filter((marked) => marked.sourceMediaId !== image.id),
              markedImage,
            ])
          }
        />
      ))}
      {submission.text !== "" && (
        <Card>
          <Text selectable>{submission.text}</Text>
        </Card>
      )}
      <ChoiceField
        control={form.control}
        name="grade"
        label="Grade"
        annotation={`out of ${LIMITS.grade}`}
      >
        {(choice) => <NumberGrid label="Grade" min={0} max={LIMITS.grade} {...choice} />}
      </ChoiceField>
      <TextField
        control={form.control}
        name="feedback"
        label="Feedback"
        placeholder="What went well, and what to fix"
        multiline
        characterLimit={LIMITS.textLength}
        symbolGroups={SYMBOL_GROUPS}
      />
      <InstructionsSection homework={homework} />
    </ScrollBody>
  );
}
