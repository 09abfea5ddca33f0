import { formatDateTime, formatInterval } from "@/lib/domain/time-format";
import type { HomeworkStatus, HomeworkSummary } from "@/lib/generated/types.gen";

export const HOMEWORK_STATUS_LABELS: Record<HomeworkStatus, string> = {
  pending: "Pending",
  submitted: "Submitted",
  late: "Late",
  reviewed: "Reviewed",
};

export function describeDeadline(dueAt: string, now: Date): string {
  return `${new Date(dueAt) < now ? "Was due" : "Due"} ${formatDateTime(dueAt, now)}`;
}

/** The caption beside a homework's status. */
export function describeTiming(homework: HomeworkSummary, now: Date): string {
  if (homework.status !== "late") return describeDeadline(homework.dueAt, now);
  if (!homework.lastSubmittedAt) return "Not handed in";
  return `Handed in late, by ${formatInterval(homework.dueAt, homework.lastSubmittedAt)}`;
}
