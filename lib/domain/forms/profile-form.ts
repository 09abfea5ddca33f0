import * as z from "zod";

import { buildRequiredText } from "@/lib/domain/forms/text-rules";
import { LIMITS } from "@/lib/domain/limits";
import { zBoard } from "@/lib/generated/zod.gen";

const SCIENCE_BRANCH_IDS = ["physics", "chemistry", "biology"];
export const SCIENCE_SUBJECT_ID = "science";

const displayName = buildRequiredText(LIMITS.displayNameLength, "Enter your name.");

export const profileFormSchema = z.discriminatedUnion("role", [
  z.object({
    role: z.literal("student"),
    displayName,
    board: z.enum(zBoard.options, "Pick your board."),
    classLevel: z.number("Pick your class."),
  }),
  z.object({
    role: z.literal("expert"),
    displayName,
    subjects: z
      .array(z.string())
      .min(1, "Pick at least one subject.")
      .max(LIMITS.subjectCount, `Pick at most ${LIMITS.subjectCount} subjects.`),
    boardsServed: z.array(zBoard).min(1, "Pick at least one board."),
  }),
]);

export type ProfileValues = z.infer<typeof profileFormSchema>;

/** CBSE teaches the three sciences as one subject up to class 10. */
export function shouldOfferScience(subjectIds: string[]): boolean {
  return (
    subjectIds.length < LIMITS.subjectCount &&
    !subjectIds.includes(SCIENCE_SUBJECT_ID) &&
    subjectIds.some((id) => SCIENCE_BRANCH_IDS.includes(id))
  );
}
