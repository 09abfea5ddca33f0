import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";

import { DeadlinePicker } from "@/components/homework/deadline-picker";
import { ChoiceField } from "@/components/ui/choice-field";
import { OnlineButton } from "@/components/ui/online-button";
import { Sheet } from "@/components/ui/sheet";
import { Text } from "@/components/ui/text";
import { useFormSubmit } from "@/hooks/use-form-submit";
import { useNow } from "@/hooks/use-now";
import { useSuccessToast } from "@/hooks/use-success-toast";
import { listExtensionPresets } from "@/lib/domain/deadlines";
import { deadlineFormSchema } from "@/lib/domain/forms/homework-form";
import { describeDeadline } from "@/lib/domain/homework-labels";
import type { HomeworkResponse } from "@/lib/generated/types.gen";
import { api } from "@/lib/store/api/api";

export function ExtendDeadlineSheet({
  homework,
  onClose,
}: {
  homework: HomeworkResponse;
  onClose: () => void;
}) {
  const now = useNow();
  const showSuccess = useSuccessToast();
  const [extendDeadline] = api.useExtendDeadlineMutation();
  const presets = listExtensionPresets(homework.dueAt, now);
  const form = useForm<{ dueAt: string }>({
    defaultValues: { dueAt: presets[0]?.dueAt },
    resolver: zodResolver(deadlineFormSchema),
  });
  const submit = useFormSubmit(form, async (deadlineRequest) => {
    await extendDeadline({ homeworkId: homework.id, deadlineRequest }).unwrap();
    showSuccess("Deadline extended.");
    onClose();
  });

  return (
    <Sheet label="Extend the deadline" onClose={onClose}>
      <Text role="heading" variant="title">
        Extend the deadline
      </Text>
      <Text color="muted">
        {describeDeadline(homework.dueAt, now)}. Work handed in before the new deadline counts as on
        time.
      </Text>
      <ChoiceField control={form.control} name="dueAt" label="New deadline">
        {(choice) => <DeadlinePicker presets={presets} {...choice} />}
      </ChoiceField>
      <OnlineButton
        label="Save deadline"
        action="extend it"
        isBusy={submit.isBusy}
        onPress={submit.run}
      />
    </Sheet>
  );
}
