import type { Phone } from "@/e2e/support/phone";

export type AccountName =
  | "student"
  | "expert"
  | "newStudent"
  | "newExpert"
  | "pendingExpert"
  | "suspended"
  | "withoutProfile"
  | "blocker";

/** A string or pattern is the name of a button to press. */
export type Step = string | RegExp | ((phone: Phone) => Promise<unknown>);

export interface Scene {
  screen: string;
  state?: "full" | "empty" | "error" | "offline" | "denied";
  account?: AccountName;
  steps?: Step[];
  /** The screen's request. It is delayed, failed and cut off for three more states. */
  request?: RegExp;
}
