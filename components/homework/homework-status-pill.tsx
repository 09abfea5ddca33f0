import { Pill, type PillProps } from "@/components/ui/pill";
import { HOMEWORK_STATUS_LABELS } from "@/lib/domain/homework-labels";
import type { HomeworkStatus, HomeworkSummary } from "@/lib/generated/types.gen";

const STATUS_STYLES: Record<HomeworkStatus, Omit<PillProps, "label">> = {
  pending: { tone: "warning", icon: "time" },
  submitted: { tone: "accent", icon: "paper-plane" },
  late: { tone: "error", icon: "alert-circle" },
  reviewed: { tone: "success", icon: "checkmark-circle" },
};

export function HomeworkStatusPill({
  homework: { status, closedAt },
}: {
  homework: HomeworkSummary;
}) {
  if (closedAt) return <Pill label="Closed" tone="neutral" icon="lock-closed" />;
  return <Pill label={HOMEWORK_STATUS_LABELS[status]} {...STATUS_STYLES[status]} />;
}
