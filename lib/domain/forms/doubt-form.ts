import * as z from "zod";

import { buildOptionalText, buildRequiredText } from "@/lib/domain/forms/text-rules";
import { LIMITS } from "@/lib/domain/limits";
import { localAudioSchema, localImageSchema } from "@/lib/domain/local-media";

export const doubtDraftSchema = z.object({
  subjectId: z.string(),
  title: z.string(),
  text: z.string(),
  images: z.array(localImageSchema),
  voiceNote: localAudioSchema.nullable(),
});

export const doubtFormSchema = doubtDraftSchema
  .extend({
    subjectId: z.string().min(1, "Pick a subject."),
    title: buildRequiredText(LIMITS.titleLength, "Give your doubt a short title."),
    text: buildOptionalText(LIMITS.textLength),
  })
  .refine(({ text, images, voiceNote }) => text !== "" || images.length > 0 || voiceNote !== null, {
    path: ["text"],
    error: "Type your question, or add a photo or a voice note.",
  });

export const reasonDraftSchema = z.object({ reason: z.string() });
export const reasonFormSchema = z.object({ reason: buildOptionalText(LIMITS.reasonLength) });
