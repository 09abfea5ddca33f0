import { formatOrdinal, getShortName, joinDetails } from "@/lib/domain/text";
import type {
  DoubtEventResponse,
  DoubtStatus,
  DoubtSummary,
  UserResponse,
} from "@/lib/generated/types.gen";

export const DOUBT_STATUS_LABELS: Record<DoubtStatus, string> = {
  submitted: "Submitted",
  assigned: "Assigned",
  solved: "Solved",
  cancelled: "Cancelled",
};

export function formatClassAndBoard({
  classLevel,
  board,
}: Pick<UserResponse, "classLevel" | "board">): string {
  return joinDetails(classLevel !== null && `Class ${classLevel}`, board);
}

/** The short line beside the status on a student's card. */
export function describeProgress(doubt: DoubtSummary): string {
  const expertName = getShortName(doubt.expertName ?? "");
  switch (doubt.status) {
    case "submitted":
      return doubt.queuePosition
        ? `${formatOrdinal(doubt.queuePosition)} in line`
        : "No expert yet";
    case "assigned":
      return `${expertName} is on it`;
    case "solved":
      return `by ${expertName}`;
    case "cancelled":
      return "";
  }
}

export function describeEvent(event: DoubtEventResponse): string {
  const expertName = event.expertName ?? "The expert";
  return {
    submitted: "Doubt submitted",
    assigned: `${expertName} picked it up`,
    released: `${expertName} put it back in the queue`,
    claim_expired: "Back in the queue after 24 h without a solution",
    expert_removed: "Back in the queue, as the expert is no longer available",
    solved: `${expertName} solved it`,
    reopened: "Reopened",
    rated: "Solution rated",
    cancelled: "Doubt cancelled",
  }[event.type];
}
