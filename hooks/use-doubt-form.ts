import { zodResolver } from "@hookform/resolvers/zod";
import { randomUUID } from "expo-crypto";

import { useDraftForm } from "@/hooks/use-draft-form";
import { useFormSubmit } from "@/hooks/use-form-submit";
import { useOutboxSubmit } from "@/hooks/use-outbox-submit";
import { useServices } from "@/hooks/use-services";
import { useAppSelector } from "@/hooks/use-store";
import { useSuccessToast } from "@/hooks/use-success-toast";
import { draftKeys } from "@/lib/domain/draft-keys";
import { doubtDraftSchema, doubtFormSchema } from "@/lib/domain/forms/doubt-form";

/**
 * The form for a new doubt, or for the queued doubt `outboxClientId`.
 * `onSubmitted` gets no `doubtId` while the doubt is still in the outbox.
 */
export function useDoubtForm(
  outboxClientId: string | undefined,
  onSubmitted: (ids: { clientId: string; doubtId: string | undefined }) => void,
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
      clientId: randomUUID(),
      subjectId: "",
      title: "",
      text: "",
      images: [],
      voiceNote: null,
    },
  });
  const submitToOutbox = useOutboxSubmit(draft);
  const submit = useFormSubmit(form, async (values) => {
    const doubtId = await submitToOutbox({ ...values, kind: "doubt" });
    showSuccess(doubtId ? "Doubt submitted." : "Saved. We’ll send it as soon as we can.");
    onSubmitted({ clientId: values.clientId, doubtId });
    await pushSender.register();
  });
  return { form, isDraftSaved: draft.isSaved, submit };
}
