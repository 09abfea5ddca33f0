import { type AxiosInstance, create, isAxiosError } from "axios";

import { type Failure, NETWORK_FAILURE, toFailure, UNEXPECTED_FAILURE } from "@/lib/domain/failure";
import { zErrorResponse } from "@/lib/generated/zod.gen";

const REQUEST_TIMEOUT_MS = 15_000;
const RETRYABLE_CLIENT_STATUSES = [408, 429];

export function createHttpClient(apiUrl: string): AxiosInstance {
  return create({
    baseURL: apiUrl,
    timeout: REQUEST_TIMEOUT_MS,
    // Expo's `fetch` rejects React Native's `{ uri, name, type }` file parts.
    adapter: "xhr",
    // Repeats an array's key without brackets, as FastAPI expects.
    paramsSerializer: { indexes: null },
  });
}

export function buildAuthHeaders(token: string | null): Record<string, string> {
  return token ? { Authorization: `Bearer ${token}` } : {};
}

export function toHttpFailure(error: unknown): Failure {
  if (!isAxiosError(error)) return toFailure(error);
  if (!error.response) return NETWORK_FAILURE;
  const { status } = error.response;
  const isTransient = status >= 500 || RETRYABLE_CLIENT_STATUSES.includes(status);
  // A proxy's error page is not JSON.
  const body = zErrorResponse.safeParse(error.response.data).data ?? UNEXPECTED_FAILURE;
  return { ...body, kind: isTransient ? "transient" : "refusal" };
}
