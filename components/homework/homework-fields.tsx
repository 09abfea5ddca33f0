import { Controller, useController, type UseFormReturn, useWatch } from "react-hook-form";

import { DeadlineField } from "@/components/homework/deadline-field";
import { StudentField } from "@/components/homework/student-field";
import { PhotoField } from "@/components/media/photo-field";
import { SubjectField } from "@/components/subjects/subject-field";
import { TextField } from "@/components/ui/text-field";
import { SYMBOL_GROUPS } from "@/constants/symbols";
import { useCurrentUser } from "@/hooks/use-current-user";
import type { HomeworkDraft } from "@/lib/domain/forms/homework-form";
import { LIMITS } from "@/lib/domain/limits";
import type { StudentResponse } from "@/lib/generated/types.gen";

export function HomeworkFields({
  form: { control, setValue },
}: {
  form: UseFormReturn<HomeworkDraft>;
}) {
  const user = useCurrentUser();
  const studentId = useController({ control, name: "studentId" });
  const subjectId = useController({ control, name: "subjectId" });
  const dueAt = useController({ control, name: "dueAt" });
  const studentName = useWatch({ control, name: "studentName" });

  function selectStudent(student: StudentResponse) {
    studentId.field.onChange(student.id);
    subjectId.field.onChange(student.lastSubjectId);
    setValue("studentName", student.displayName);
  }

  return (
    <>
      <StudentField
        studentName={studentName}
        error={studentId.fieldState.error?.message}
        onSelect={selectStudent}
      />
      <SubjectField
        value={subjectId.field.value}
        suggestedIds={user.subjects}
        error={subjectId.fieldState.error?.message}
        onChange={subjectId.field.onChange}
      />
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
      <DeadlineField
        value={dueAt.field.value}
        error={dueAt.fieldState.error?.message}
        onChange={dueAt.field.onChange}
      />
      <Controller
        control={control}
        name="images"
        render={({ field }) => <PhotoField value={field.value} onChange={field.onChange} />}
      />
    </>
  );
}
