import { useAppSelector } from "@/hooks/use-store";
import type { UserResponse } from "@/lib/generated/types.gen";

export function useCurrentUser(): UserResponse {
  const user = useAppSelector((state) => state.session.user);
  if (!user) throw new Error("useCurrentUser requires a signed-in user.");
  return user;
}
