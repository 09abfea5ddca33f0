import { BlockPanel } from "@/components/safety/block-panel";
import { ReportPanel } from "@/components/safety/report-panel";
import type { MenuOption } from "@/components/ui/options-menu";
import { getShortName } from "@/lib/domain/text";
import type { ReportTargetType } from "@/lib/generated/types.gen";

/** `targetName` completes "Report …". */
export function buildReportOption(
  targetName: string,
  targetType: ReportTargetType,
  targetId: string,
): MenuOption {
  const label = `Report ${targetName}`;
  return {
    icon: "flag-outline",
    label,
    renderPanel: (close) => (
      <ReportPanel title={label} targetType={targetType} targetId={targetId} onClose={close} />
    ),
  };
}

export function buildPersonOptions(userId: string, displayName: string): MenuOption[] {
  const name = getShortName(displayName);
  return [
    buildReportOption(name, "user", userId),
    {
      icon: "ban-outline",
      label: `Block ${name}`,
      isDestructive: true,
      renderPanel: (close) => <BlockPanel userId={userId} name={name} onClose={close} />,
    },
  ];
}
