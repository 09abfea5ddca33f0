import { Pill, type PillProps } from "@/components/ui/pill";
import { DOUBT_STATUS_LABELS } from "@/lib/domain/doubt-labels";
import type { DoubtStatus } from "@/lib/generated/types.gen";

const STATUS_STYLES: Record<DoubtStatus, Omit<PillProps, "label">> = {
  submitted: { tone: "warning", icon: "time" },
  assigned: { tone: "accent", icon: "person" },
  solved: { tone: "success", icon: "checkmark-circle" },
  cancelled: { tone: "neutral", icon: "close-circle" },
};

export function DoubtStatusPill({ status }: { status: DoubtStatus }) {
  return <Pill label={DOUBT_STATUS_LABELS[status]} {...STATUS_STYLES[status]} />;
}
