import { createAction, type ThunkAction, type UnknownAction } from "@reduxjs/toolkit";
import type { AxiosRequestConfig } from "axios";

import type { ApiClients } from "@/lib/api/api-clients";
import { buildAuthHeaders, toHttpFailure } from "@/lib/api/http-client";
import { type Failure, SESSION_FAILURE } from "@/lib/domain/failure";
import type { SessionState } from "@/lib/store/session/session-slice";

export type ApiRequest = Omit<AxiosRequestConfig, "data" | "headers"> & { body?: unknown };
export type ApiResult<Data = unknown> = { data: Data } | { error: Failure };

/** The server refused a request of the current session. The payload is the refusal's code. */
export const requestRefused = createAction<string>("api/requestRefused");

/**
 * Sends `request` as the current user. If that user's session ends first, the result is
 * `SESSION_FAILURE`, so that no response reaches the next user and no flow continues as them.
 */
export function sendRequest({
  body,
  ...request
}: ApiRequest): ThunkAction<
  Promise<ApiResult>,
  { session: SessionState },
  ApiClients,
  UnknownAction
> {
  return async (dispatch, getState, { httpClient }) => {
    const { token } = getState().session;
    const isSessionCurrent = () => getState().session.token === token;
    try {
      const { data } = await httpClient.request<unknown>({
        ...request,
        data: body,
        headers: buildAuthHeaders(token),
      });
      return isSessionCurrent() ? { data } : { error: SESSION_FAILURE };
    } catch (error) {
      const failure = toHttpFailure(error);
      if (token && isSessionCurrent() && failure.kind === "refusal") {
        dispatch(requestRefused(failure.code));
      }
      return { error: isSessionCurrent() ? failure : SESSION_FAILURE };
    }
  };
}
