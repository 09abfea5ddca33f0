import { toFailure } from "@/lib/domain/failure";
import { getUserId } from "@/lib/store/session/session-slice";
import { buildRecordKey, deleteRecord, writeRecord } from "@/lib/store/storage/records";
import type { UserData } from "@/lib/store/storage/user-data";
import { errorToastShown } from "@/lib/store/toast-slice";
import type { RootState, StartListening } from "@/lib/store/types";

type Collection = Record<string, unknown>;

const COLLECTION_SELECTORS: Record<keyof UserData, (state: RootState) => Collection> = {
  outbox: (state) => state.outbox.items,
  drafts: (state) => state.drafts,
  pendingMessages: (state) => state.chat.pendingMessages,
  uploadedMediaIds: (state) => state.uploads.mediaIds,
  cacheIndex: (state) => state.cacheIndex,
};

/** Writes each change of the signed-in user's `UserData` to storage. */
export function startPersistence(startListening: StartListening): void {
  for (const [name, selectCollection] of Object.entries(COLLECTION_SELECTORS)) {
    startListening({
      // The start or end of a session replaces the state without changing what is stored.
      predicate: (_action, state, previous) =>
        state.session.token !== null &&
        state.session.token === previous.session.token &&
        selectCollection(state) !== selectCollection(previous),
      effect: async (_action, listener) => {
        const state = listener.getState();
        try {
          await writeChanges(
            getUserId(state),
            name,
            selectCollection(listener.getOriginalState()),
            selectCollection(state),
          );
        } catch (error) {
          listener.dispatch(errorToastShown(toFailure(error).message));
        }
      },
    });
  }
}

async function writeChanges(
  userId: string,
  name: string,
  previous: Collection,
  current: Collection,
): Promise<void> {
  const changedIds = Object.keys({ ...previous, ...current }).filter(
    (id) => previous[id] !== current[id],
  );
  await Promise.all(
    changedIds.map((id) => {
      const key = buildRecordKey(userId, name, id);
      return id in current ? writeRecord(key, current[id]) : deleteRecord(key);
    }),
  );
}
