import * as z from "zod";

import { localImageSchema } from "@/lib/domain/local-media";

export const pendingMessageSchema = z.object({
  clientId: z.string(),
  chatId: z.string(),
  body: z.string().nullable(),
  image: localImageSchema.nullable(),
  createdAt: z.string(),
  sequenceNumber: z.number(),
  /** Set when the message will not be sent without the user's retry. */
  error: z.string().nullable(),
});

/** A chat message that the server has not acknowledged. */
export type PendingMessage = z.infer<typeof pendingMessageSchema>;
