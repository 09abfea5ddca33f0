import * as z from "zod";

export const failureSchema = z.object({
  /**
   * - `refusal`: repeating the same action gives the same result.
   * - `transient`: a timeout, network error, 429, 5xx or malformed response.
   * - `session_ended`: the user who started the action is no longer signed in.
   */
  kind: z.enum(["refusal", "transient", "session_ended"]),
  code: z.string(),
  message: z.string(),
  fieldErrors: z.record(z.string(), z.string()).nullish(),
});

/** RTK Query aborts its requests when the end of a session resets it. */
const abortErrorSchema = z.object({ name: z.literal("AbortError") });

/** A serialisable error whose `message` is shown to the user. */
export type Failure = z.infer<typeof failureSchema>;

export class FailureError extends Error {
  constructor(
    readonly failure: Failure,
    options?: ErrorOptions,
  ) {
    super(failure.code, options);
  }
}

export const UNEXPECTED_FAILURE: Failure = {
  kind: "transient",
  code: "unexpected",
  message: "Something went wrong on our side. Try again in a moment.",
};

export const NETWORK_FAILURE: Failure = {
  kind: "transient",
  code: "network",
  message: "Samjho can’t be reached. Check your internet and try again.",
};

export const STORAGE_FAILURE: Failure = {
  kind: "refusal",
  code: "storage",
  message: "We couldn’t save this on your phone. Free up some space and try again.",
};

export const SESSION_FAILURE: Failure = {
  kind: "session_ended",
  code: "session_ended",
  message: "Please sign in again.",
};

/** Converts a caught value: a `FailureError`, a `Failure` thrown by `unwrap`, or a bug. */
export function toFailure(error: unknown): Failure {
  if (error instanceof FailureError) return error.failure;
  if (abortErrorSchema.safeParse(error).success) return SESSION_FAILURE;
  const result = failureSchema.safeParse(error);
  if (result.success) return result.data;
  console.error(error);
  return UNEXPECTED_FAILURE;
}

export function isRefusal(error: unknown): boolean {
  return error !== undefined && toFailure(error).kind === "refusal";
}
