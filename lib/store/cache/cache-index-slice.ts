import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import { sessionEnded, sessionStarted } from "@/lib/store/session/session-slice";
import type { CacheIndexEntry } from "@/lib/store/storage/user-data";

/** The size and age of each stored query, by RTK Query's cache key. */
const initialState: Record<string, CacheIndexEntry> = {};

export const cacheIndexSlice = createSlice({
  name: "cacheIndex",
  initialState,
  reducers: {
    cacheEntrySaved(state, { payload }: PayloadAction<CacheIndexEntry>) {
      state[payload.key] = payload;
    },
    cacheEntryRemoved(state, { payload: key }: PayloadAction<string>) {
      delete state[key];
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(sessionStarted, (_state, { payload }) => payload.userData.cacheIndex)
      .addCase(sessionEnded, () => initialState),
});

export const { cacheEntrySaved, cacheEntryRemoved } = cacheIndexSlice.actions;
