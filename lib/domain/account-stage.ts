import type { UserResponse } from "@/lib/generated/types.gen";

type AccountStage = "signed_out" | "needs_profile" | "pending" | "suspended" | "active";

/** Decides which screens `user` can reach. */
export function getAccountStage(user: UserResponse | null): AccountStage {
  if (!user) return "signed_out";
  if (user.expertStatus === "suspended" || user.expertStatus === "pending") {
    return user.expertStatus;
  }
  return user.role ? "active" : "needs_profile";
}
