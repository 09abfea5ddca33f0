import * as z from "zod";

import { buildRequiredText } from "@/lib/domain/forms/text-rules";
import { LIMITS } from "@/lib/domain/limits";
import { localImageSchema } from "@/lib/domain/local-media";

const textBlockSchema = z.object({ type: z.literal("text"), text: z.string() });
const mediaBlockSchema = z.object({ type: z.enum(["image", "drawing"]), image: localImageSchema });

export const solutionDraftSchema = z.object({
  draftId: z.string(),
  blocks: z.array(z.discriminatedUnion("type", [textBlockSchema, mediaBlockSchema])),
});

export type SolutionDraft = z.infer<typeof solutionDraftSchema>;
export type BlockDraft = SolutionDraft["blocks"][number];

const filledTextBlockSchema = textBlockSchema.extend({
  text: buildRequiredText(LIMITS.blockTextLength, "Write this step, or delete the block."),
});

export const solutionFormSchema = solutionDraftSchema.extend({
  blocks: z.array(z.discriminatedUnion("type", [filledTextBlockSchema, mediaBlockSchema])),
});
