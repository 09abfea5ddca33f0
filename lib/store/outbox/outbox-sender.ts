import { getBackoffDelayMs } from "@/lib/domain/backoff";
import { toFailure } from "@/lib/domain/failure";
import { listContentMedia, type OutboxItem } from "@/lib/domain/outbox-item";
import { retryOnExpiredUpload } from "@/lib/store/media/upload-thunks";
import { uploadFinished } from "@/lib/store/media/uploads-slice";
import { createRecord } from "@/lib/store/outbox/outbox-requests";
import {
  attemptEnded,
  attemptFailed,
  attemptStarted,
  selectOutboxItems,
} from "@/lib/store/outbox/outbox-slice";
import { completeOutboxItem } from "@/lib/store/outbox/outbox-thunks";
import { startSessionWorker } from "@/lib/store/session/session-worker";
import type { Listener, RootState, StartListening } from "@/lib/store/types";

/** Sends the queued items in order. An item in backoff holds back later ones; a failed one does not. */
export function startOutboxSender(startListening: StartListening): void {
  startSessionWorker(startListening, selectNextOutboxItem, async (item, listener) => {
    await attemptSend(item, listener);
    await waitForBackoff(item.content.clientId, listener);
  });
}

export function selectNextOutboxItem(state: RootState): OutboxItem | undefined {
  return state.device.isOnline
    ? selectOutboxItems(state).find((item) => item.status === "queued")
    : undefined;
}

async function attemptSend({ content }: OutboxItem, listener: Listener): Promise<void> {
  const { dispatch } = listener;
  const { clientId } = content;
  dispatch(attemptStarted(clientId));
  try {
    const recordId = await dispatch(
      retryOnExpiredUpload(listContentMedia(content), () => dispatch(createRecord(content))),
    );
    await dispatch(completeOutboxItem(content, recordId));
  } catch (error) {
    const failure = toFailure(error);
    if (failure.kind === "session_ended") return;
    if (listener.getState().device.isOnline) dispatch(attemptFailed({ clientId, failure }));
  }
  dispatch(attemptEnded());
}

/** Ends early when the user acts on the item or a file, the network changes or the app is reopened. */
async function waitForBackoff(clientId: string, listener: Listener): Promise<void> {
  const item = listener.getState().outbox.items[clientId];
  if (item?.status !== "queued" || item.failureCount === 0) return;
  await listener.condition(
    (action, state, previous) =>
      uploadFinished.match(action) ||
      state.outbox.items[clientId] !== item ||
      !state.device.isOnline ||
      (state.device.isForeground && !previous.device.isForeground),
    getBackoffDelayMs(item.failureCount),
  );
}
