import { zodResolver } from "@hookform/resolvers/zod";
import { randomUUID } from "expo-crypto";
import { useState } from "react";

import { Chip, ChipGroup } from "@/components/ui/chip";
import { ChoiceField } from "@/components/ui/choice-field";
import { OnlineButton } from "@/components/ui/online-button";
import { Text } from "@/components/ui/text";
import { TextField } from "@/components/ui/text-field";
import { useDraftForm } from "@/hooks/use-draft-form";
import { useFormSubmit } from "@/hooks/use-form-submit";
import { useSuccessToast } from "@/hooks/use-success-toast";
import { draftKeys } from "@/lib/domain/draft-keys";
import { reportDraftSchema, reportFormSchema } from "@/lib/domain/forms/report-form";
import { LIMITS } from "@/lib/domain/limits";
import type { ReportReason, ReportTargetType } from "@/lib/generated/types.gen";
import { zReportReason } from "@/lib/generated/zod.gen";
import { api } from "@/lib/store/api/api";

const REASON_LABELS: Record<ReportReason, string> = {
  bullying: "Rude or bullying",
  inappropriate: "Not right for school",
  contact_details: "Wants to talk outside Samjho",
  spam: "Spam",
  other: "Something else",
};

interface ReportPanelProps {
  title: string;
  targetType: ReportTargetType;
  targetId: string;
  onClose: () => void;
}

export function ReportPanel({ title, targetType, targetId, onClose }: ReportPanelProps) {
  const showSuccess = useSuccessToast();
  const [createReport] = api.useCreateReportMutation();
  const [clientId] = useState(randomUUID);
  const { form, draft } = useDraftForm({
    draftKey: draftKeys.forReport(targetId),
    draftSchema: reportDraftSchema,
    defaultValues: { note: "" },
    resolver: zodResolver(reportFormSchema),
  });
  const submit = useFormSubmit(form, async (values) => {
    await createReport({ reportRequest: { ...values, clientId, targetType, targetId } }).unwrap();
    draft.clear();
    showSuccess("Thanks for telling us. We’ll look into it.");
    onClose();
  });

  return (
    <>
      <Text role="heading" variant="title">
        {title}
      </Text>
      <Text color="muted">Only the Samjho team sees this. The other person isn’t told.</Text>
      <ChoiceField control={form.control} name="reason" label="What’s wrong?">
        {({ value, onChange }) => (
          <ChipGroup>
            {zReportReason.options.map((reason) => (
              <Chip
                key={reason}
                label={REASON_LABELS[reason]}
                isSelected={reason === value}
                onPress={() => onChange(reason)}
              />
            ))}
          </ChipGroup>
        )}
      </ChoiceField>
      <TextField
        control={form.control}
        name="note"
        label="Tell us more (optional)"
        placeholder="What happened?"
        multiline
        characterLimit={LIMITS.reportNoteLength}
      />
      <OnlineButton
        label="Send report"
        action="send a report"
        isBusy={submit.isBusy}
        onPress={submit.run}
      />
    </>
  );
}
