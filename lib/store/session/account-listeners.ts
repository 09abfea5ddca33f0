import { isAnyOf } from "@reduxjs/toolkit";

import { SESSION_FAILURE } from "@/lib/domain/failure";
import { api } from "@/lib/store/api/api";
import { requestRefused } from "@/lib/store/api/send-request";
import { foregroundChanged } from "@/lib/store/device/device-slice";
import { closeSession, restoreSession, saveCurrentUser } from "@/lib/store/session/session-thunks";
import { errorToastShown } from "@/lib/store/toast-slice";
import type { StartListening } from "@/lib/store/types";

const ACCOUNT_STATUS_CODES = ["account_suspended", "approval_pending"];

/** Keeps the session in step with what the server says about the account. */
export function startAccountListeners(startListening: StartListening): void {
  const { getCurrentUser, saveProfile, saveNotificationSettings } = api.endpoints;
  const hasCurrentUser = isAnyOf(
    getCurrentUser.matchFulfilled,
    saveProfile.matchFulfilled,
    saveNotificationSettings.matchFulfilled,
  );

  startListening({
    predicate: hasCurrentUser,
    effect: ({ payload: user }, { dispatch }) => dispatch(saveCurrentUser(user)),
  });

  startListening({
    actionCreator: requestRefused,
    effect: async ({ payload: code }, { dispatch }) => {
      if (ACCOUNT_STATUS_CODES.includes(code)) {
        await dispatch(
          getCurrentUser.initiate(undefined, { forceRefetch: true, subscribe: false }),
        );
      } else if (code === "invalid_token") {
        dispatch(errorToastShown(SESSION_FAILURE.message));
        await dispatch(closeSession());
      }
    },
  });

  startListening({
    actionCreator: foregroundChanged,
    effect: async ({ payload: isForeground }, listener) => {
      const { isRestored, token } = listener.getState().session;
      if (isForeground && isRestored && !token) await listener.dispatch(restoreSession());
    },
  });
}
