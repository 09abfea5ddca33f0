import { buildPersonOptions, buildReportOption } from "@/components/safety/menu-options";
import { type MenuOption, OptionsMenu } from "@/components/ui/options-menu";
import { useCurrentUser } from "@/hooks/use-current-user";
import type { DoubtResponse } from "@/lib/generated/types.gen";

export function DoubtMenu({ doubt }: { doubt: DoubtResponse }) {
  const isExpert = useCurrentUser().role === "expert";
  return <OptionsMenu options={isExpert ? listExpertOptions(doubt) : listStudentOptions(doubt)} />;
}

function listExpertOptions({ id, studentId, studentName }: DoubtResponse): MenuOption[] {
  return [
    buildReportOption("this doubt", "doubt", id),
    ...buildPersonOptions(studentId, studentName),
  ];
}

function listStudentOptions({ solution, expertId, expertName }: DoubtResponse): MenuOption[] {
  const options = solution ? [buildReportOption("this solution", "solution", solution.id)] : [];
  return expertId && expertName
    ? [...options, ...buildPersonOptions(expertId, expertName)]
    : options;
}
