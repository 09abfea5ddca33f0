import { Controller, type UseFormReturn, useWatch } from "react-hook-form";

import { DeadlinePicker } from "@/components/homework/deadline-picker";
import { StudentPicker } from "@/components/homework/student-picker";
import { PhotoField } from "@/components/media/photo-field";
import { SubjectPicker } from "@/components/subjects/subject-picker";
import { ChoiceField } from "@/components/ui/choice-field";
import { TextField } from "@/components/ui/text-field";
import { SYMBOL_GROUPS } from "@/constants/symbols";
import { useCurrentUser } from "@/hooks/use-current-user";
import { useNow } from "@/hooks/use-now";
import { listDeadlinePresets } from "@/lib/domain/deadlines";
import type { HomeworkDraft } from "@/lib/domain/forms/homework-form";
import { LIMITS } from "@/lib/domain/limits";
import type { StudentResponse } from "@/lib/generated/types.gen";

export function HomeworkFields({
  form: { control, setValue },
}: {
  form: UseFormReturn<HomeworkDraft>;
}) {
  const user = useCurrentUser();
  const now = useNow();
  const studentName = useWatch({ control, name: "studentName" });

  function selectStudent(student: StudentResponse) {
    setValue("studentId", student.id, { shouldValidate: true });
    setValue("subjectId", student.lastSubjectId, { shouldValidate: true });
    setValue("studentName", student.displayName);
  }

  return (
    <>
      <ChoiceField control={control} name="studentId" label="Student">
        {() => <StudentPicker studentName={studentName} onSelect={selectStudent} />}
      </ChoiceField>
      <ChoiceField control={control} name="subjectId" label="Subject">
        {(choice) => <SubjectPicker suggestedIds={user.subjects} {...choice} />}
      </ChoiceField>
      <TextField
        control={control}
        name="title"
        label="Title"
        placeholder="What is it about?"
        characterLimit={LIMITS.titleLength}
      />
      <TextField
        control={control}
        name="instructions"
        label="Instructions"
        placeholder="What should the student do?"
        multiline
        characterLimit={LIMITS.textLength}
        symbolGroups={SYMBOL_GROUPS}
      />
      <ChoiceField control={control} name="dueAt" label="Deadline">
        {(choice) => <DeadlinePicker presets={listDeadlinePresets(now)} {...choice} />}
      </ChoiceField>
      <Controller
        control={control}
        name="images"
        render={({ field }) => <PhotoField value={field.value} onChange={field.onChange} />}
      />
    </>
  );
}
