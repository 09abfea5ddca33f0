import { SubjectChip } from "@/components/subjects/subject-chip";
import { Chip, ChipRow } from "@/components/ui/chip";
import { useSubjects } from "@/hooks/use-subjects";

interface SubjectFilterProps {
  subjectIds: string[];
  value: string | undefined;
  onChange: (subjectId: string | undefined) => void;
}

export function SubjectFilter({ subjectIds, value, onChange }: SubjectFilterProps) {
  const subjects = useSubjects(subjectIds);
  return (
    <ChipRow>
      <Chip label="All" isSelected={value === undefined} onPress={() => onChange(undefined)} />
      {subjects.map((subject) => (
        <SubjectChip
          key={subject.id}
          subject={subject}
          isSelected={subject.id === value}
          onSelect={onChange}
        />
      ))}
    </ChipRow>
  );
}
