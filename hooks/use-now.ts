import { useEffect, useState } from "react";

import { useAppStateListener } from "@/hooks/use-app-state-listener";

/** Returns the current time, renewed every `intervalMs` and on return from the background. */
export function useNow(intervalMs = 30_000): Date {
  const [now, setNow] = useState(() => new Date());
  useAppStateListener(() => setNow(new Date()));
  useEffect(() => {
    const timer = setInterval(() => setNow(new Date()), intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);
  return now;
}
