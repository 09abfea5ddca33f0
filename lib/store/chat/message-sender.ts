import { getBackoffDelayMs, MAX_RETRY_COUNT } from "@/lib/domain/backoff";
import { type Failure, FailureError, toFailure } from "@/lib/domain/failure";
import type { PendingMessage } from "@/lib/domain/pending-message";
import { api } from "@/lib/store/api/api";
import {
  messageDiscarded,
  messageFailed,
  selectPendingMessages,
  socketEventReceived,
} from "@/lib/store/chat/chat-slice";
import { deleteAttachments } from "@/lib/store/media/attachment-thunks";
import { retryOnExpiredUpload, uploadFile } from "@/lib/store/media/upload-thunks";
import { startSessionWorker } from "@/lib/store/session/session-worker";
import { errorToastShown } from "@/lib/store/toast-slice";
import type { AppThunk, Listener, RootState, StartListening } from "@/lib/store/types";

const ACK_TIMEOUT_MS = 10_000;

/** Sends pending messages in order. Each waits for the `ack` of the one before it. */
export function startMessageSender(startListening: StartListening): void {
  startSessionWorker(startListening, selectNextMessage, sendWithRetries);
}

function selectNextMessage(state: RootState): PendingMessage | undefined {
  return state.chat.isConnected
    ? selectPendingMessages(state).find((message) => message.error === null)
    : undefined;
}

async function sendWithRetries(message: PendingMessage, listener: Listener): Promise<void> {
  const files = message.image ? [message.image] : [];
  for (let failureCount = 1; listener.getState().chat.isConnected; failureCount++) {
    try {
      await listener.dispatch(retryOnExpiredUpload(files, () => sendOnce(message, listener)));
      return;
    } catch (error) {
      listener.throwIfCancelled();
      const failure = toFailure(error);
      if (failure.kind === "refusal" || failureCount > MAX_RETRY_COUNT) {
        listener.dispatch(reportFailure(message, failure));
        return;
      }
      await listener.delay(getBackoffDelayMs(failureCount));
    }
  }
}

function reportFailure({ clientId, chatId }: PendingMessage, failure: Failure): AppThunk {
  return (dispatch, getState) => {
    if (failure.code === "chat_closed") dispatch(api.util.invalidateTags(["chat"]));
    // No screen can show a message of a chat that the user has lost.
    const isChatLost = failure.code === "chat_not_found";
    dispatch(
      isChatLost ? messageDiscarded(clientId) : messageFailed({ clientId, error: failure.message }),
    );
    if (isChatLost || getState().chat.focusedChatId !== chatId) {
      dispatch(errorToastShown(`A chat message wasn’t sent. ${failure.message}`));
    }
  };
}

/** Throws if the upload or the server fails. Without an answer the message just stays pending. */
async function sendOnce(
  { clientId, chatId, body, image }: PendingMessage,
  listener: Listener,
): Promise<void> {
  const mediaId = image && (await listener.dispatch(uploadFile(image)));
  listener.extra.socketClient.sendFrame({ type: "message", clientId, chatId, body, mediaId });
  const [action] =
    (await listener.take(
      (action, state) =>
        !state.chat.isConnected ||
        (socketEventReceived.match(action) &&
          "clientId" in action.payload &&
          action.payload.clientId === clientId),
      ACK_TIMEOUT_MS,
    )) ?? [];
  if (!socketEventReceived.match(action)) return;
  if (action.payload.type === "error") {
    const { code, message, isRetryable } = action.payload;
    throw new FailureError({ kind: isRetryable ? "transient" : "refusal", code, message });
  }
  if (image) listener.dispatch(deleteAttachments([image]));
}
