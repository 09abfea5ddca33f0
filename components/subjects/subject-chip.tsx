import { Chip } from "@/components/ui/chip";
import { getSubjectStyle } from "@/constants/subject-styles";
import type { SubjectResponse } from "@/lib/generated/types.gen";

interface SubjectChipProps {
  subject: SubjectResponse;
  role?: "radio" | "checkbox";
  isSelected: boolean;
  onSelect: (subjectId: string) => void;
}

export function SubjectChip({ subject, onSelect, ...props }: SubjectChipProps) {
  return (
    <Chip
      label={subject.name}
      iconStyle={getSubjectStyle(subject.id)}
      onPress={() => onSelect(subject.id)}
      {...props}
    />
  );
}
