import { zodResolver } from "@hookform/resolvers/zod";

import { useDraftForm } from "@/hooks/use-draft-form";
import { useFormSubmit } from "@/hooks/use-form-submit";
import { type OutboxSubmitResult, useOutboxSubmit } from "@/hooks/use-outbox-submit";
import { useServices } from "@/hooks/use-services";
import { useAppSelector } from "@/hooks/use-store";
import { useSuccessToast } from "@/hooks/use-success-toast";
import { draftKeys } from "@/lib/domain/draft-keys";
import { doubtDraftSchema, doubtFormSchema } from "@/lib/domain/forms/doubt-form";

/** The form for a new doubt, or for the queued doubt `outboxClientId`. */
export function useDoubtForm(
  outboxClientId: string | undefined,
  onSubmitted: (result: OutboxSubmitResult) => void,
) {
  const { pushSender } = useServices();
  const showSuccess = useSuccessToast();
  const queued = useAppSelector((state) =>
    outboxClientId ? state.outbox.items[outboxClientId]?.content : undefined,
  );
  const { form, draft } = useDraftForm({
    draftKey: outboxClientId ? draftKeys.forOutboxItem(outboxClientId) : draftKeys.doubt,
    draftSchema: doubtDraftSchema,
    resolver: zodResolver(doubtFormSchema),
    defaultValues: queued ?? {
      subjectId: "",
      title: "",
      text: "",
      images: [],
      voiceNote: null,
    },
  });
  const submitToOutbox = useOutboxSubmit(draft, outboxClientId);
  const submit = useFormSubmit(form, async (values) => {
    const result = await submitToOutbox({ ...values, kind: "doubt" });
    showSuccess(result.recordId ? "Doubt submitted." : "Saved. We’ll send it as soon as we can.");
    onSubmitted(result);
    await pushSender.register();
  });
  return { form, draft, submit };
}
