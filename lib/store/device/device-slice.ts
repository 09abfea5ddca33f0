import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import type { ThemePreference } from "@/lib/device/device-services";

interface DeviceState {
  isOnline: boolean;
  isForeground: boolean;
  themePreference: ThemePreference;
}

const initialState: DeviceState = { isOnline: true, isForeground: true, themePreference: "system" };

export const deviceSlice = createSlice({
  name: "device",
  initialState,
  reducers: {
    connectivityChanged(state, { payload }: PayloadAction<boolean>) {
      state.isOnline = payload;
    },
    foregroundChanged(state, { payload }: PayloadAction<boolean>) {
      state.isForeground = payload;
    },
    themePreferenceChanged(state, { payload }: PayloadAction<ThemePreference>) {
      state.themePreference = payload;
    },
  },
});

export const { connectivityChanged, foregroundChanged, themePreferenceChanged } =
  deviceSlice.actions;
