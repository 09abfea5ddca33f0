import * as z from "zod";

import { buildOptionalText } from "@/lib/domain/forms/text-rules";
import { LIMITS } from "@/lib/domain/limits";
import { localImageSchema } from "@/lib/domain/local-media";

export const reviewDraftSchema = z.object({
  /** The version that was on screen when the review was started. */
  submissionId: z.string().optional(),
  grade: z.number().optional(),
  feedback: z.string(),
  markedImages: z.array(localImageSchema),
});

export const reviewFormSchema = reviewDraftSchema.extend({
  grade: z.int(`Pick a grade from 0 to ${LIMITS.grade}.`).min(0).max(LIMITS.grade),
  feedback: buildOptionalText(LIMITS.textLength),
});
