import { createSelector, createSlice, type PayloadAction } from "@reduxjs/toolkit";

import { MAX_RETRY_COUNT } from "@/lib/domain/backoff";
import type { Failure } from "@/lib/domain/failure";
import type { OutboxItem } from "@/lib/domain/outbox-item";
import { sortBySequence } from "@/lib/domain/sequence";
import { sessionEnded, sessionStarted } from "@/lib/store/session/session-slice";

interface OutboxState {
  items: Record<string, OutboxItem>;
  sendingClientId: string | null;
  /** The server's record id for each client id that was sent since startup. */
  recordIds: Record<string, string>;
}

const initialState: OutboxState = { items: {}, sendingClientId: null, recordIds: {} };

export const outboxSlice = createSlice({
  name: "outbox",
  initialState,
  reducers: {
    itemQueued(state, { payload: item }: PayloadAction<OutboxItem>) {
      state.items[item.content.clientId] = item;
    },
    attemptStarted(state, { payload: clientId }: PayloadAction<string>) {
      state.sendingClientId = clientId;
      updateItem(state, clientId, { wasAttempted: true });
    },
    attemptFailed(
      state,
      { payload: { clientId, failure } }: PayloadAction<{ clientId: string; failure: Failure }>,
    ) {
      const failureCount = (state.items[clientId]?.failureCount ?? 0) + 1;
      const canRetry = failure.kind === "transient" && failureCount <= MAX_RETRY_COUNT;
      updateItem(state, clientId, {
        failureCount,
        lastFailure: failure,
        status: canRetry ? "queued" : "failed",
      });
    },
    attemptEnded(state) {
      state.sendingClientId = null;
    },
    itemSent(state, { payload }: PayloadAction<{ clientId: string; recordId: string }>) {
      state.recordIds[payload.clientId] = payload.recordId;
    },
    itemPaused(state, { payload: clientId }: PayloadAction<string>) {
      updateItem(state, clientId, { status: "paused" });
    },
    itemRetried(state, { payload: clientId }: PayloadAction<string>) {
      updateItem(state, clientId, { status: "queued", failureCount: 0, lastFailure: null });
    },
    itemRemoved(state, { payload: clientId }: PayloadAction<string>) {
      delete state.items[clientId];
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(sessionStarted, (_state, { payload }) => ({
        ...initialState,
        items: payload.userData.outbox,
      }))
      .addCase(sessionEnded, () => initialState),
  selectors: {
    selectOutboxItems: createSelector(
      (state: OutboxState) => state.items,
      (items) => sortBySequence(items),
    ),
  },
});

export const {
  itemQueued,
  attemptStarted,
  attemptFailed,
  attemptEnded,
  itemSent,
  itemPaused,
  itemRetried,
  itemRemoved,
} = outboxSlice.actions;
export const { selectOutboxItems } = outboxSlice.selectors;

function updateItem(state: OutboxState, clientId: string, changes: Partial<OutboxItem>): void {
  const item = state.items[clientId];
  if (item) Object.assign(item, changes);
}
