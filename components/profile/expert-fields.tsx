import { type Control, useController } from "react-hook-form";

import { SubjectChip } from "@/components/subjects/subject-chip";
import { SubjectSheet } from "@/components/subjects/subject-sheet";
import { Button } from "@/components/ui/button";
import { Chip, ChipGroup } from "@/components/ui/chip";
import { Field } from "@/components/ui/field";
import { Notice } from "@/components/ui/notice";
import { useCurrentUser } from "@/hooks/use-current-user";
import { useDisclosure } from "@/hooks/use-disclosure";
import { useSubjects } from "@/hooks/use-subjects";
import {
  type ProfileValues,
  SCIENCE_SUBJECT_ID,
  shouldOfferScience,
} from "@/lib/domain/forms/profile-form";
import { LIMITS } from "@/lib/domain/limits";
import { zBoard } from "@/lib/generated/zod.gen";

export function ExpertFields({ control }: { control: Control<ProfileValues> }) {
  const { field, fieldState } = useController({ control, name: "boardsServed" });
  return (
    <>
      <SubjectsField control={control} />
      <Field label="Boards you teach" error={fieldState.error?.message}>
        <ChipGroup>
          {zBoard.options.map((board) => (
            <Chip
              key={board}
              role="checkbox"
              label={board}
              isSelected={field.value.includes(board)}
              onPress={() => field.onChange(toggleItem(field.value, board))}
            />
          ))}
        </ChipGroup>
      </Field>
    </>
  );
}

function SubjectsField({ control }: { control: Control<ProfileValues> }) {
  const user = useCurrentUser();
  const sheet = useDisclosure();
  const { field, fieldState } = useController({ control, name: "subjects" });
  const subjects = useSubjects(field.value);
  const waitingNames = subjects
    .filter(({ id }) => user.unapprovedSubjects.includes(id))
    .map(({ name }) => name);
  const toggleSubject = (subjectId: string) => field.onChange(toggleItem(field.value, subjectId));

  return (
    <Field
      label="Subjects"
      annotation={`${field.value.length}/${LIMITS.subjectCount}`}
      hint={user.expertStatus === "approved" ? "We check each subject that you add." : undefined}
      error={fieldState.error?.message}
    >
      <ChipGroup>
        {subjects.map((subject) => (
          <SubjectChip
            key={subject.id}
            role="checkbox"
            subject={subject}
            isSelected
            onSelect={toggleSubject}
          />
        ))}
        <Chip role="button" label="Add subjects" trailingIcon="add" onPress={sheet.open} />
      </ChipGroup>
      {waitingNames.length > 0 && (
        <Notice
          icon="hourglass-outline"
          tone="warning"
          message={`Waiting for approval: ${waitingNames.join(", ")}`}
        />
      )}
      {shouldOfferScience(field.value) && (
        <Notice
          icon="bulb-outline"
          tone="accent"
          message="Up to class 10, CBSE students ask under Science."
        >
          <Button
            label="Add Science"
            variant="link"
            size="small"
            onPress={() => toggleSubject(SCIENCE_SUBJECT_ID)}
          />
        </Notice>
      )}
      {sheet.isOpen && (
        <SubjectSheet
          role="checkbox"
          selectedIds={field.value}
          onSelect={toggleSubject}
          onClose={sheet.close}
        >
          <Button label="Done" onPress={sheet.close} />
        </SubjectSheet>
      )}
    </Field>
  );
}

function toggleItem<T>(items: T[], item: T): T[] {
  return items.includes(item) ? items.filter((other) => other !== item) : [...items, item];
}
