export interface CacheEntry {
  key: string;
  byteCount: number;
  savedAt: number;
  /** Belongs to a bookmarked doubt. */
  isPinned: boolean;
}

/** Returns the keys to drop to fit `maxBytes`: the oldest first, and pinned entries last. */
export function listEvictedKeys(entries: CacheEntry[], maxBytes: number): string[] {
  const byPriority = [...entries].sort(
    (first, second) =>
      Number(second.isPinned) - Number(first.isPinned) || second.savedAt - first.savedAt,
  );
  const evictedKeys = [];
  let keptBytes = 0;
  for (const entry of byPriority) {
    if (keptBytes + entry.byteCount > maxBytes) evictedKeys.push(entry.key);
    else keptBytes += entry.byteCount;
  }
  return evictedKeys;
}
