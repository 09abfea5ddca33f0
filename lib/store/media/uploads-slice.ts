import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import { sessionEnded, sessionStarted } from "@/lib/store/session/session-slice";

type Transfer = { status: "uploading"; fraction: number } | { status: "failed" };

/** Both records are keyed by the local file's client id. */
interface UploadsState {
  mediaIds: Record<string, string>;
  transfers: Record<string, Transfer>;
  /** Picked images are being compressed and are in no form yet. */
  isCompressing: boolean;
}

const initialState: UploadsState = { mediaIds: {}, transfers: {}, isCompressing: false };

export const uploadsSlice = createSlice({
  name: "uploads",
  initialState,
  reducers: {
    compressionToggled(state, { payload }: PayloadAction<boolean>) {
      state.isCompressing = payload;
    },
    uploadProgressed(state, { payload }: PayloadAction<{ clientId: string; fraction: number }>) {
      state.transfers[payload.clientId] = { status: "uploading", fraction: payload.fraction };
    },
    uploadFailed(state, { payload: clientId }: PayloadAction<string>) {
      state.transfers[clientId] = { status: "failed" };
    },
    uploadFinished(state, { payload }: PayloadAction<{ clientId: string; mediaId: string }>) {
      state.mediaIds[payload.clientId] = payload.mediaId;
      delete state.transfers[payload.clientId];
    },
    uploadCleared(state, { payload: clientId }: PayloadAction<string>) {
      delete state.mediaIds[clientId];
      delete state.transfers[clientId];
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(sessionStarted, (_state, { payload }) => ({
        ...initialState,
        mediaIds: payload.userData.uploadedMediaIds,
      }))
      .addCase(sessionEnded, () => initialState),
});

export const { compressionToggled, uploadProgressed, uploadFailed, uploadFinished, uploadCleared } =
  uploadsSlice.actions;
