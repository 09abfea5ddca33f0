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
import type { ReasonRequest } from "@/lib/generated/types.gen";

interface ReasonSheetProps {
  doubtId: string;
  title: string;
  message: string;
  confirmLabel: string;
  successMessage: string;
  onConfirm: (request: ReasonRequest) => Promise<unknown>;
  onClose: () => void;
}

export function ReasonSheet({
  doubtId,
  title,
  message,
  confirmLabel,
  successMessage,
  onConfirm,
  onClose,
}: ReasonSheetProps) {
  const showSuccess = useSuccessToast();
  const { form, draft } = useDraftForm({
    draftKey: draftKeys.forReason(doubtId),
    draftSchema: reasonDraftSchema,
    defaultValues: { reason: "" },
    resolver: zodResolver(reasonFormSchema),
  });
  const submit = useFormSubmit(form, async (request) => {
    await onConfirm(request);
    draft.clear();
    showSuccess(successMessage);
    onClose();
  });
  return (
    <Sheet label={title} onClose={onClose}>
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
