import { api } from "@/lib/store/api/api";
import {
  socketDisconnected,
  socketEventReceived,
  typingTimedOut,
} from "@/lib/store/chat/chat-slice";
import { applyServerEvent } from "@/lib/store/chat/server-events";
import type { StartListening } from "@/lib/store/types";

const TYPING_TIMEOUT_MS = 5_000;

export function startSocketListeners(startListening: StartListening): void {
  startListening({
    // The system suspends sockets and timers in the background, so a return reconnects.
    predicate: (_action, { session, device }, previous) =>
      session.token !== previous.session.token ||
      device.isOnline !== previous.device.isOnline ||
      (device.isForeground && !previous.device.isForeground),
    effect: (_action, listener) => {
      const { dispatch, extra } = listener;
      const { session, device } = listener.getState();
      extra.socketClient.disconnect();
      dispatch(socketDisconnected());
      if (!session.token || !device.isOnline) return;
      extra.socketClient.connect({
        token: session.token,
        onEvent: (event) => {
          dispatch(applyServerEvent(event));
          dispatch(socketEventReceived(event));
        },
        onDisconnect: () => dispatch(socketDisconnected()),
        // A slow first frame gets the same close code, so only an HTTP 401 signs the user out.
        onUnauthorized: () => dispatch(api.util.invalidateTags(["account"])),
      });
    },
  });

  startListening({
    actionCreator: socketEventReceived,
    effect: async ({ payload: event }, listener) => {
      if (event.type !== "typing" || event.chatId !== listener.getState().chat.focusedChatId) {
        return;
      }
      listener.cancelActiveListeners();
      await listener.delay(TYPING_TIMEOUT_MS);
      listener.dispatch(typingTimedOut());
    },
  });
}
