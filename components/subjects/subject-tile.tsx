import { IconTile } from "@/components/ui/icon-tile";
import { getSubjectStyle } from "@/constants/subject-styles";

export function SubjectTile({ subjectId }: { subjectId: string }) {
  return <IconTile {...getSubjectStyle(subjectId)} />;
}
