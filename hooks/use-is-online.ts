import { useAppSelector } from "@/hooks/use-store";

export function useIsOnline(): boolean {
  return useAppSelector((state) => state.device.isOnline);
}
