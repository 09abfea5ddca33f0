import { SubjectChip } from "@/components/subjects/subject-chip";
import { SubjectSheet } from "@/components/subjects/subject-sheet";
import { Chip, ChipGroup } from "@/components/ui/chip";
import { useDisclosure } from "@/hooks/use-disclosure";
import { useSubjects } from "@/hooks/use-subjects";

const SHORTCUT_COUNT = 2;

interface SubjectPickerProps {
  value: string;
  /** The first of these get a chip of their own. */
  suggestedIds: string[];
  onChange: (subjectId: string) => void;
}

export function SubjectPicker({ value, suggestedIds, onChange }: SubjectPickerProps) {
  const sheet = useDisclosure();
  const shortcutIds = [...new Set(suggestedIds)].slice(0, SHORTCUT_COUNT);
  const subjects = useSubjects(
    shortcutIds.includes(value) ? shortcutIds : [value, ...shortcutIds],
  ).slice(0, SHORTCUT_COUNT);

  function selectSubject(subjectId: string) {
    onChange(subjectId);
    sheet.close();
  }

  return (
    <>
      <ChipGroup>
        {subjects.map((subject) => (
          <SubjectChip
            key={subject.id}
            subject={subject}
            isSelected={subject.id === value}
            onSelect={onChange}
          />
        ))}
        <Chip role="button" label="All subjects" trailingIcon="chevron-down" onPress={sheet.open} />
      </ChipGroup>
      {sheet.isOpen && (
        <SubjectSheet
          role="radio"
          selectedIds={[value]}
          suggestedIds={suggestedIds}
          onSelect={selectSubject}
          onClose={sheet.close}
        />
      )}
    </>
  );
}
