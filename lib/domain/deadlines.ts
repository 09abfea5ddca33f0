import { addDays } from "date-fns/addDays";
import { addHours } from "date-fns/addHours";
import { set } from "date-fns/set";
import * as z from "zod";

const PRESET_HOUR = 18;

export interface DeadlinePreset {
  label: string;
  dueAt: string;
}
export const DEFAULT_DEADLINE_DAY_COUNT = 3;

export const deadlineSchema = z
  .string()
  .refine(
    (dueAt) => new Date(dueAt) >= addHours(new Date(), 1),
    "Pick a deadline at least 1 hour from now.",
  );

export function listDeadlinePresets(now: Date): DeadlinePreset[] {
  return [
    { label: "Tomorrow", dueAt: getPresetDeadline(now, 1) },
    { label: "In 3 days", dueAt: getPresetDeadline(now, 3) },
    { label: "Next week", dueAt: getPresetDeadline(now, 7) },
  ];
}

/** Every preset is later than both `dueAt` and `now`. */
export function listExtensionPresets(dueAt: string, now: Date): DeadlinePreset[] {
  if (new Date(dueAt) < now) return listDeadlinePresets(now);
  return [
    { label: "+1 day", dueAt: addDays(dueAt, 1).toISOString() },
    { label: "+3 days", dueAt: addDays(dueAt, 3).toISOString() },
    { label: "+1 week", dueAt: addDays(dueAt, 7).toISOString() },
  ];
}

export function getPresetDeadline(start: Date, dayCount: number): string {
  return set(addDays(start, dayCount), {
    hours: PRESET_HOUR,
    minutes: 0,
    seconds: 0,
    milliseconds: 0,
  }).toISOString();
}
