import * as z from "zod";

import { type OutboxItem, outboxItemSchema } from "@/lib/domain/outbox-item";
import { type PendingMessage, pendingMessageSchema } from "@/lib/domain/pending-message";
import { readCollection } from "@/lib/store/storage/records";

const cacheIndexEntrySchema = z.object({
  key: z.string(),
  byteCount: z.number(),
  savedAt: z.number(),
  isPinned: z.boolean(),
  pinnedMediaIds: z.array(z.string()),
});

export type CacheIndexEntry = z.infer<typeof cacheIndexEntrySchema>;

/** The state that survives a restart. Each property is one stored collection. */
export interface UserData {
  outbox: Record<string, OutboxItem>;
  drafts: Record<string, string>;
  pendingMessages: Record<string, PendingMessage>;
  uploadedMediaIds: Record<string, string>;
  cacheIndex: Record<string, CacheIndexEntry>;
}

export async function readUserData(userId: string): Promise<UserData> {
  return {
    outbox: await readCollection(userId, "outbox", outboxItemSchema),
    drafts: await readCollection(userId, "drafts", z.string()),
    pendingMessages: await readCollection(userId, "pendingMessages", pendingMessageSchema),
    uploadedMediaIds: await readCollection(userId, "uploadedMediaIds", z.string()),
    cacheIndex: await readCollection(userId, "cacheIndex", cacheIndexEntrySchema),
  };
}
