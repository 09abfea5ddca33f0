import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

interface Toast {
  tone: "success" | "error";
  message: string;
}

const initialState: { current: Toast | null } = { current: null };

export const toastSlice = createSlice({
  name: "toast",
  initialState,
  reducers: {
    successToastShown(state, { payload: message }: PayloadAction<string>) {
      state.current = { tone: "success", message };
    },
    errorToastShown(state, { payload: message }: PayloadAction<string>) {
      state.current = { tone: "error", message };
    },
    toastHidden: () => initialState,
  },
});

export const { successToastShown, errorToastShown, toastHidden } = toastSlice.actions;
