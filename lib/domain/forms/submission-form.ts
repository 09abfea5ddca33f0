import * as z from "zod";

import { buildOptionalText } from "@/lib/domain/forms/text-rules";
import { LIMITS } from "@/lib/domain/limits";
import { localImageSchema } from "@/lib/domain/local-media";

export const submissionDraftSchema = z.object({
  text: z.string(),
  images: z.array(localImageSchema),
});

export const submissionFormSchema = submissionDraftSchema
  .extend({ text: buildOptionalText(LIMITS.submissionLength) })
  .refine(({ text, images }) => text !== "" || images.length > 0, {
    path: ["text"],
    error: "Type your answer or add a photo.",
  });
