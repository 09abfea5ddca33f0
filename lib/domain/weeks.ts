import { startOfWeek } from "date-fns/startOfWeek";
import { subWeeks } from "date-fns/subWeeks";

export const WEEK_COUNT = 8;

/** Returns Monday midnights in the device's zone, oldest first, up to the week of `now`. */
export function listWeekStarts(now: Date): string[] {
  const currentMonday = startOfWeek(now, { weekStartsOn: 1 });
  return Array.from({ length: WEEK_COUNT }, (_, index) =>
    subWeeks(currentMonday, WEEK_COUNT - 1 - index).toISOString(),
  );
}
