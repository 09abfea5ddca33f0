import type { SignInResponse, UserResponse } from "@/lib/generated/types.gen";
import { zUserResponse } from "@/lib/generated/zod.gen";
import { api } from "@/lib/store/api/api";
import { sendRequest } from "@/lib/store/api/send-request";
import { downloadsApi } from "@/lib/store/media/downloads-api";
import { deleteUnusedFiles } from "@/lib/store/media/file-cleanup";
import {
  getUserId,
  restorationFinished,
  sessionEnded,
  sessionStarted,
  userUpdated,
} from "@/lib/store/session/session-slice";
import {
  deleteRecord,
  deleteUserRecords,
  readRecord,
  writeRecord,
} from "@/lib/store/storage/records";
import { readUserData } from "@/lib/store/storage/user-data";
import type { AppThunk } from "@/lib/store/types";

// Also the install marker: the iOS keychain can keep a token after the app is uninstalled.
const CURRENT_USER_KEY = "device/current-user";

/** Resumes the stored session, if there is one. Needs no network. */
export function restoreSession(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { tokenStore }) => {
    try {
      const user = await readRecord(CURRENT_USER_KEY, zUserResponse);
      const token = await tokenStore.readToken();
      if (user && token) await dispatch(openSession({ token, user }));
    } catch (error) {
      // A locked keychain rejects. Nothing is erased, and the next foreground tries again.
      console.warn("Session restoration failed", error);
    }
    dispatch(restorationFinished());
  };
}

export function signIn(response: SignInResponse): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { tokenStore }) => {
    // Removed first, so that a crash cannot pair the last user's data with this token.
    await deleteRecord(CURRENT_USER_KEY);
    await tokenStore.saveToken(response.token);
    await writeRecord(CURRENT_USER_KEY, response.user);
    await dispatch(openSession(response));
  };
}

export function saveCurrentUser(user: UserResponse): AppThunk<Promise<void>> {
  return async (dispatch) => {
    dispatch(userUpdated(user));
    await writeRecord(CURRENT_USER_KEY, user);
  };
}

/** Returns to Welcome and keeps the user's outbox, drafts and cache for the next sign-in. */
export function closeSession(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { tokenStore, pushSender }) => {
    dispatch(sessionEnded());
    dispatch(api.util.resetApiState());
    dispatch(downloadsApi.util.resetApiState());
    await Promise.all([
      deleteRecord(CURRENT_USER_KEY),
      tokenStore.deleteToken(),
      pushSender.dismissAll(),
    ]);
  };
}

/** Works offline too; the unrevoked token is then deleted from the phone only. */
export function signOut(): AppThunk<Promise<void>> {
  return async (dispatch) => {
    // The generated mutation would read the token only after it is erased.
    void dispatch(sendRequest({ url: "/auth/sign-out", method: "POST" }));
    await dispatch(eraseSession());
  };
}

export function deleteAccount(): AppThunk<Promise<void>> {
  return async (dispatch) => {
    await dispatch(api.endpoints.deleteAccount.initiate()).unwrap();
    await dispatch(eraseSession());
  };
}

function openSession(response: SignInResponse): AppThunk<Promise<void>> {
  return async (dispatch) => {
    dispatch(sessionStarted({ ...response, userData: await readUserData(response.user.id) }));
    dispatch(deleteUnusedFiles());
  };
}

function eraseSession(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { fileStore }) => {
    const userId = getUserId(getState());
    await dispatch(closeSession());
    await deleteUserRecords(userId);
    fileStore.deleteDirectory(userId);
    fileStore.clearMediaCache();
  };
}
