import { Notice } from "@/components/ui/notice";
import { formatOrdinal } from "@/lib/domain/text";
import type { DoubtResponse } from "@/lib/generated/types.gen";

/** Explains a wait, a cancellation or a reopening. */
export function StatusNotice({ doubt }: { doubt: DoubtResponse }) {
  const { status, queuePosition } = doubt;
  const queueName = `${doubt.board} ${doubt.subjectName}`;
  const lastEvent = doubt.timeline.at(-1);

  if (status === "cancelled") {
    return <Notice icon="close-circle-outline" message="This doubt was cancelled." />;
  }
  if (lastEvent?.type === "reopened") {
    return (
      <Notice
        icon="refresh-circle-outline"
        tone="warning"
        message={lastEvent.reason ? `Reopened: ${lastEvent.reason}` : "This doubt was reopened."}
      />
    );
  }
  if (!doubt.allowedActions.includes("cancel")) return null;
  if (queuePosition === null) {
    return (
      <Notice
        icon="hourglass-outline"
        tone="warning"
        message={`No expert covers ${queueName} yet. Your doubt stays in the queue until one joins.`}
      />
    );
  }
  return (
    <Notice
      icon="people-outline"
      tone="accent"
      message={`You’re ${formatOrdinal(queuePosition)} in line for ${queueName}. We’ll tell you when an expert picks it up.`}
    />
  );
}
