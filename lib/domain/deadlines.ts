import { addDays } from "date-fns/addDays";
import { addHours } from "date-fns/addHours";
import { set } from "date-fns/set";
import * as z from "zod";

const PRESET_HOUR = 18;

export const DEADLINE_PRESETS = [
  { label: "Tomorrow", dayCount: 1 },
  { label: "In 3 days", dayCount: 3 },
  { label: "Next week", dayCount: 7 },
];
export const DEFAULT_DEADLINE_DAY_COUNT = 3;

export const deadlineSchema = z
  .string()
  .refine(
    (dueAt) => new Date(dueAt) >= addHours(new Date(), 1),
    "Pick a deadline at least 1 hour from now.",
  );

export function getPresetDeadline(start: Date, dayCount: number): string {
  return set(addDays(start, dayCount), {
    hours: PRESET_HOUR,
    minutes: 0,
    seconds: 0,
    milliseconds: 0,
  }).toISOString();
}
