import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { differenceInSeconds } from "date-fns/differenceInSeconds";
import { format } from "date-fns/format";
import { isSameYear } from "date-fns/isSameYear";

import { formatCount } from "@/lib/domain/text";

type DateInput = Date | string;

const RELATIVE_DAY_NAMES: Record<number, string> = { [-1]: "Yesterday", 0: "Today", 1: "Tomorrow" };
/** From this many hours, minutes are left out. */
const COARSE_DURATION_HOURS = 10;
const MAX_DURATION_HOURS = 48;

export function formatTime(date: DateInput): string {
  return format(date, "h:mm aaa");
}

export function formatDate(date: DateInput, now: Date): string {
  return format(date, isSameYear(date, now) ? "EEE, d MMM" : "d MMM yyyy");
}

export function formatDay(date: DateInput, now: Date): string {
  return getRelativeDayName(date, now) ?? formatDate(date, now);
}

/** For use inside a sentence: "today, 6:00 pm" or "Tue, 12 Jan, 6:00 pm". */
export function formatDateTime(date: DateInput, now: Date): string {
  const day = getRelativeDayName(date, now)?.toLowerCase() ?? formatDate(date, now);
  return `${day}, ${formatTime(date)}`;
}

export function formatAge(date: DateInput, now: Date): string {
  const minutes = Math.floor(differenceInSeconds(now, date) / 60);
  if (minutes < 1) return "Just now";
  if (minutes < 60) return `${minutes} min ago`;
  if (minutes < 24 * 60) return `${Math.floor(minutes / 60)} h ago`;
  return formatDay(date, now);
}

export function formatDuration(seconds: number): string {
  const totalMinutes = Math.max(1, Math.round(seconds / 60));
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) return `${minutes} min`;
  if (hours > MAX_DURATION_HOURS) return formatCount(Math.floor(hours / 24), "day");
  return minutes === 0 || hours >= COARSE_DURATION_HOURS
    ? `${hours} h`
    : `${hours} h ${minutes} min`;
}

export function formatInterval(start: DateInput, end: DateInput): string {
  return formatDuration(differenceInSeconds(end, start));
}

/** Formats as "m:ss". */
export function formatTimer(seconds: number): string {
  const wholeSeconds = Math.floor(seconds);
  return `${Math.floor(wholeSeconds / 60)}:${String(wholeSeconds % 60).padStart(2, "0")}`;
}

function getRelativeDayName(date: DateInput, now: Date): string | undefined {
  return RELATIVE_DAY_NAMES[differenceInCalendarDays(date, now)];
}
