import { type Control, useWatch } from "react-hook-form";

import { SubjectChip } from "@/components/subjects/subject-chip";
import { SubjectSheet } from "@/components/subjects/subject-sheet";
import { Button } from "@/components/ui/button";
import { Chip, ChipGroup } from "@/components/ui/chip";
import { ChoiceField } from "@/components/ui/choice-field";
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
  const isApproved = useCurrentUser().expertStatus === "approved";
  const subjectCount = useWatch({ control, name: "subjects" }).length;
  return (
    <>
      <ChoiceField
        control={control}
        name="subjects"
        label="Subjects"
        annotation={`${subjectCount}/${LIMITS.subjectCount}`}
        hint={isApproved ? "We check each subject that you add." : undefined}
      >
        {(choice) => <ExpertSubjectPicker {...choice} />}
      </ChoiceField>
      <ChoiceField control={control} name="boardsServed" label="Boards you teach">
        {({ value, onChange }) => (
          <ChipGroup>
            {zBoard.options.map((board) => (
              <Chip
                key={board}
                role="checkbox"
                label={board}
                isSelected={value.includes(board)}
                onPress={() => onChange(toggleItem(value, board))}
              />
            ))}
          </ChipGroup>
        )}
      </ChoiceField>
    </>
  );
}

function ExpertSubjectPicker({
  value,
  onChange,
}: {
  value: string[];
  onChange: (subjectIds: string[]) => void;
}) {
  const user = useCurrentUser();
  const sheet = useDisclosure();
  const subjects = useSubjects(value);
  const waitingNames = subjects
    .filter(({ id }) => user.unapprovedSubjects.includes(id))
    .map(({ name }) => name);
  const toggleSubject = (subjectId: string) => onChange(toggleItem(value, subjectId));

  return (
    <>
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
      {shouldOfferScience(value) && (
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
          selectedIds={value}
          onSelect={toggleSubject}
          onClose={sheet.close}
        />
      )}
    </>
  );
}

function toggleItem<T>(items: T[], item: T): T[] {
  return items.includes(item) ? items.filter((other) => other !== item) : [...items, item];
}
