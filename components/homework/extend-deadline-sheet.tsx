import { zodResolver } from "@hookform/resolvers/zod";
import { max } from "date-fns/max";
import { useController, useForm } from "react-hook-form";

import { DeadlineField } from "@/components/homework/deadline-field";
import { OnlineButton } from "@/components/ui/online-button";
import { Sheet } from "@/components/ui/sheet";
import { Text } from "@/components/ui/text";
import { useFormSubmit } from "@/hooks/use-form-submit";
import { useNow } from "@/hooks/use-now";
import { useSuccessToast } from "@/hooks/use-success-toast";
import { getPresetDeadline } from "@/lib/domain/deadlines";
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
  const form = useForm({
    defaultValues: { dueAt: getPresetDeadline(max([now, homework.dueAt]), 1) },
    resolver: zodResolver(deadlineFormSchema),
  });
  const { field, fieldState } = useController({ control: form.control, name: "dueAt" });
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
      <DeadlineField
        value={field.value}
        error={fieldState.error?.message}
        onChange={field.onChange}
      />
      <OnlineButton
        label="Save deadline"
        action="extend it"
        isBusy={submit.isBusy}
        onPress={submit.run}
      />
    </Sheet>
  );
}
