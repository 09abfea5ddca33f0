import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import { FailureError, SESSION_FAILURE } from "@/lib/domain/failure";
import type { SignInResponse, UserResponse } from "@/lib/generated/types.gen";
import type { UserData } from "@/lib/store/storage/user-data";

export interface SessionState {
  isRestored: boolean;
  token: string | null;
  user: UserResponse | null;
}

const initialState: SessionState = { isRestored: false, token: null, user: null };

export const sessionSlice = createSlice({
  name: "session",
  initialState,
  reducers: {
    sessionStarted: (
      _state,
      { payload }: PayloadAction<SignInResponse & { userData: UserData }>,
    ) => ({ isRestored: true, token: payload.token, user: payload.user }),
    sessionEnded: () => ({ ...initialState, isRestored: true }),
    restorationFinished(state) {
      state.isRestored = true;
    },
    userUpdated(state, { payload }: PayloadAction<UserResponse>) {
      state.user = payload;
    },
  },
});

export const { sessionStarted, sessionEnded, restorationFinished, userUpdated } =
  sessionSlice.actions;

/** Throws `SESSION_FAILURE` if nobody is signed in. */
export function getUserId({ session }: { session: SessionState }): string {
  if (!session.user) throw new FailureError(SESSION_FAILURE);
  return session.user.id;
}
