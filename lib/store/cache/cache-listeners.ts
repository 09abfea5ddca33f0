import { listEvictedKeys } from "@/lib/domain/cache-eviction";
import { listDoubtMedia } from "@/lib/domain/doubt-media";
import { isRefusal } from "@/lib/domain/failure";
import { api } from "@/lib/store/api/api";
import { cacheEntryRemoved, cacheEntrySaved } from "@/lib/store/cache/cache-index-slice";
import { isPagedQuery, type StoredQuery, storedQuerySchema } from "@/lib/store/cache/stored-query";
import { getUserId } from "@/lib/store/session/session-slice";
import { buildRecordKey, deleteRecord, readRecord, writeRecord } from "@/lib/store/storage/records";
import type { AppThunk, RootState, StartListening } from "@/lib/store/types";

// Android's AsyncStorage holds 6 MB in total and cannot read back a value above about 2 MB.
const MAX_CACHE_BYTES = 3_000_000;
const MAX_ENTRY_BYTES = 1_000_000;

/** Stores query results, and shows the stored result while a query has no answer. */
export function startCacheListeners(startListening: StartListening): void {
  startListening({
    predicate: (_action, state, previous) =>
      state.session.token !== null && state.api.queries !== previous.api.queries,
    effect: async (_action, listener) => {
      const previousQueries = listener.getOriginalState().api.queries;
      const tasks = Object.entries(listener.getState().api.queries).map(async ([key, query]) => {
        const previous = previousQueries[key];
        if (!query || query === previous) return;
        if (isRefusal(query.error)) {
          await listener.dispatch(deleteStoredQuery(key));
        } else if (query.data === undefined) {
          if (!previous) await listener.dispatch(restoreStoredQuery(key));
        } else if (query.data !== previous?.data) {
          const stored = storedQuerySchema.safeParse({
            endpointName: query.endpointName,
            arg: query.originalArgs,
            value: query.data,
          });
          if (stored.success) await listener.dispatch(saveStoredQuery(key, stored.data));
        }
      });
      await Promise.all(tasks);
    },
  });
}

function restoreStoredQuery(key: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const { token } = getState().session;
    const stored = await readRecord(getStorageKey(getState(), key), storedQuerySchema);
    const query = getState().api.queries[key];
    const isStillNeeded = query && query.data === undefined && !isRefusal(query.error);
    if (stored && isStillNeeded && getState().session.token === token) {
      const { upsertQueryEntries } = api.util;
      // RTK's types accept a union of infinite queries or of plain ones, but not a mix.
      dispatch(isPagedQuery(stored) ? upsertQueryEntries([stored]) : upsertQueryEntries([stored]));
    }
  };
}

function saveStoredQuery(key: string, query: StoredQuery): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const byteCount = new TextEncoder().encode(JSON.stringify(query)).length;
    if (byteCount > MAX_ENTRY_BYTES) return;
    const bookmarkedDoubt =
      query.endpointName === "getDoubt" && query.value.isBookmarked ? query.value : null;
    const pinnedMediaIds = bookmarkedDoubt
      ? listDoubtMedia(bookmarkedDoubt).map((media) => media.mediaId)
      : [];
    const isPinned = bookmarkedDoubt !== null || query.endpointName === "listDoubtPages";
    dispatch(cacheEntrySaved({ key, byteCount, savedAt: Date.now(), isPinned, pinnedMediaIds }));
    const evictedKeys = listEvictedKeys(Object.values(getState().cacheIndex), MAX_CACHE_BYTES);
    await Promise.all([
      writeRecord(getStorageKey(getState(), key), query),
      ...evictedKeys.map((evictedKey) => dispatch(deleteStoredQuery(evictedKey))),
    ]);
  };
}

function deleteStoredQuery(key: string): AppThunk<Promise<void>> {
  return (dispatch, getState) => {
    dispatch(cacheEntryRemoved(key));
    return deleteRecord(getStorageKey(getState(), key));
  };
}

function getStorageKey(state: RootState, key: string): string {
  return buildRecordKey(getUserId(state), "queries", key);
}
