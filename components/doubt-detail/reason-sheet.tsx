import { zodResolver } from "@hookform/resolvers/zod";

import { Button } from "@/components/ui/button";
import { Sheet } from "@/components/ui/sheet";
import { Text } from "@/components/ui/text";
import { TextField } from "@/components/ui/text-field";
import { useDraftForm } from "@/hooks/use-draft-form";
import { useFormSubmit } from "@/hooks/use-form-submit";
import { useSuccessToast } from "@/hooks/use-success-toast";
import { draftKeys } from "@/lib/domain/draft-keys";
import { reasonDraftSchema, reasonFormSchema } from "@/lib/domain/forms/doubt-form";
import { LIMITS } from "@/lib/domain/limits";
import { api } from "@/lib/store/api/api";

const TEXTS_BY_ACTION = {
  release: {
    title: "Release this doubt?",
    message: "It goes back to the queue and you lose the chat. The student sees your reason.",
    confirmLabel: "Release doubt",
    successMessage: "Released to the queue.",
  },
  reopen: {
    title: "Still stuck?",
    message: "Tell your expert which step doesn’t make sense. You can reopen a doubt twice.",
    confirmLabel: "Reopen doubt",
    successMessage: "Doubt reopened.",
  },
};

interface ReasonSheetProps {
  doubtId: string;
  action: keyof typeof TEXTS_BY_ACTION;
  onClose: () => void;
}

export function ReasonSheet({ doubtId, action, onClose }: ReasonSheetProps) {
  const { title, message, confirmLabel, successMessage } = TEXTS_BY_ACTION[action];
  const [releaseDoubt] = api.useReleaseDoubtMutation();
  const [reopenDoubt] = api.useReopenDoubtMutation();
  const showSuccess = useSuccessToast();
  const { form, draft } = useDraftForm({
    draftKey: draftKeys.forReason(doubtId),
    draftSchema: reasonDraftSchema,
    defaultValues: { reason: "" },
    resolver: zodResolver(reasonFormSchema),
  });
  const submit = useFormSubmit(form, async (body) => {
    await (action === "release" ? releaseDoubt : reopenDoubt)({ doubtId, body }).unwrap();
    draft.clear();
    showSuccess(successMessage);
    onClose();
  });
  return (
    <Sheet label={title} hasInputAtEnd onClose={onClose}>
      <Text role="heading" variant="title">
        {title}
      </Text>
      <Text color="muted">{message}</Text>
      <TextField
        control={form.control}
        name="reason"
        label="Reason (optional)"
        hint="Phone numbers and emails are hidden for safety."
        multiline
        characterLimit={LIMITS.reasonLength}
      />
      <Button label={confirmLabel} isBusy={submit.isBusy} onPress={submit.run} />
    </Sheet>
  );
}
