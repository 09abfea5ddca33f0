import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import { sessionEnded, sessionStarted } from "@/lib/store/session/session-slice";

/** Serialised form values, by one of `draftKeys`. */
const initialState: Record<string, string> = {};

export const draftsSlice = createSlice({
  name: "drafts",
  initialState,
  reducers: {
    draftSaved(state, { payload }: PayloadAction<{ key: string; content: string }>) {
      state[payload.key] = payload.content;
    },
    draftCleared(state, { payload: key }: PayloadAction<string>) {
      delete state[key];
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(sessionStarted, (_state, { payload }) => payload.userData.drafts)
      .addCase(sessionEnded, () => initialState),
});

export const { draftSaved, draftCleared } = draftsSlice.actions;
