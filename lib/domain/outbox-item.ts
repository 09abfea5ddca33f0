import * as z from "zod";

import { failureSchema } from "@/lib/domain/failure";
import { doubtDraftSchema } from "@/lib/domain/forms/doubt-form";
import { submissionDraftSchema } from "@/lib/domain/forms/submission-form";
import type { LocalMedia } from "@/lib/domain/local-media";

const outboxFormSchema = z.discriminatedUnion("kind", [
  doubtDraftSchema.extend({ kind: z.literal("doubt") }),
  submissionDraftSchema.extend({
    kind: z.literal("submission"),
    homeworkId: z.string(),
    title: z.string(),
    subjectId: z.string(),
  }),
]);

export const outboxItemSchema = z.object({
  content: outboxFormSchema.and(z.object({ clientId: z.string() })),
  /** Items are sent in ascending order. A counter is used because the phone's clock can change. */
  sequenceNumber: z.number(),
  /** Only a `queued` item is sent. A `paused` one is being edited. */
  status: z.enum(["queued", "paused", "failed"]),
  /** Whether a request may have reached the server. */
  wasAttempted: z.boolean(),
  failureCount: z.number(),
  lastFailure: failureSchema.nullable(),
});

export type OutboxForm = z.infer<typeof outboxFormSchema>;
export type OutboxItem = z.infer<typeof outboxItemSchema>;
export type OutboxContent = OutboxItem["content"];

/** Returns the images, followed by the voice note if there is one. */
export function listContentMedia(content: OutboxContent): LocalMedia[] {
  return content.kind === "doubt" && content.voiceNote
    ? [...content.images, content.voiceNote]
    : content.images;
}
