import { createSelector, createSlice, type PayloadAction } from "@reduxjs/toolkit";

import type { PendingMessage } from "@/lib/domain/pending-message";
import { getNextSequenceNumber, sortBySequence } from "@/lib/domain/sequence";
import type { ServerEvent } from "@/lib/generated/types.gen";
import { uploadFinished } from "@/lib/store/media/uploads-slice";
import { sessionEnded, sessionStarted } from "@/lib/store/session/session-slice";

interface ChatState {
  isConnected: boolean;
  pendingMessages: Record<string, PendingMessage>;
  focusedChatId: string | null;
  /** Refers to the focused chat. */
  isPartnerTyping: boolean;
}

const initialState: ChatState = {
  isConnected: false,
  pendingMessages: {},
  focusedChatId: null,
  isPartnerTyping: false,
};

export const chatSlice = createSlice({
  name: "chat",
  initialState,
  reducers: {
    socketEventReceived(state, { payload: event }: PayloadAction<ServerEvent>) {
      if (event.type === "authenticated") state.isConnected = true;
      if (event.type === "ack") delete state.pendingMessages[event.clientId];
      if (event.type === "typing" && event.chatId === state.focusedChatId) {
        state.isPartnerTyping = true;
      }
      if (event.type === "message" && event.message.chatId === state.focusedChatId) {
        state.isPartnerTyping = false;
      }
    },
    socketDisconnected(state) {
      state.isConnected = false;
    },
    typingTimedOut(state) {
      state.isPartnerTyping = false;
    },
    chatFocusChanged(state, { payload: chatId }: PayloadAction<string | null>) {
      state.focusedChatId = chatId;
      state.isPartnerTyping = false;
    },
    /** Also retries a failed message, which moves to the end of the queue. */
    messageQueued(
      state,
      { payload }: PayloadAction<Omit<PendingMessage, "sequenceNumber" | "error">>,
    ) {
      const sequenceNumber = getNextSequenceNumber(state.pendingMessages);
      state.pendingMessages[payload.clientId] = { ...payload, sequenceNumber, error: null };
    },
    messageFailed(state, { payload }: PayloadAction<{ clientId: string; error: string }>) {
      const message = state.pendingMessages[payload.clientId];
      if (message) message.error = payload.error;
    },
    messageDiscarded(state, { payload: clientId }: PayloadAction<string>) {
      delete state.pendingMessages[clientId];
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(sessionStarted, (_state, { payload }) => ({
        ...initialState,
        pendingMessages: payload.userData.pendingMessages,
      }))
      .addCase(sessionEnded, () => initialState)
      // Retrying a photo retries its message.
      .addCase(uploadFinished, (state, { payload }) => {
        for (const message of Object.values(state.pendingMessages)) {
          if (message.image?.clientId === payload.clientId) message.error = null;
        }
      }),
  selectors: {
    selectPendingMessages: createSelector(
      (state: ChatState) => state.pendingMessages,
      (messages) => sortBySequence(messages),
    ),
  },
});

export const {
  socketEventReceived,
  socketDisconnected,
  typingTimedOut,
  chatFocusChanged,
  messageQueued,
  messageFailed,
  messageDiscarded,
} = chatSlice.actions;
export const { selectPendingMessages } = chatSlice.selectors;
