import { differenceInHours } from "date-fns/differenceInHours";

import { Pill } from "@/components/ui/pill";
import { useNow } from "@/hooks/use-now";
import { formatInterval } from "@/lib/domain/time-format";

const URGENT_HOURS = 2;

export function TimeLeftPill({ expiresAt }: { expiresAt: string }) {
  const now = useNow();
  const isUrgent = differenceInHours(expiresAt, now) < URGENT_HOURS;
  return (
    <Pill
      label={new Date(expiresAt) > now ? `${formatInterval(now, expiresAt)} left` : "Time’s up"}
      tone={isUrgent ? "error" : "neutral"}
      icon={isUrgent ? "alarm" : "time-outline"}
    />
  );
}
