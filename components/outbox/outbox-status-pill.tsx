import { Pill } from "@/components/ui/pill";
import { useIsOnline } from "@/hooks/use-is-online";
import { useAppSelector } from "@/hooks/use-store";
import type { OutboxItem } from "@/lib/domain/outbox-item";

export function OutboxStatusPill({ item }: { item: OutboxItem }) {
  const isOnline = useIsOnline();
  const isSending = useAppSelector(
    (state) => state.outbox.sendingClientId === item.content.clientId,
  );
  if (item.status === "failed") {
    return <Pill label="Not sent, still saved" tone="error" icon="alert-circle" />;
  }
  if (item.status === "paused") {
    return <Pill label="Paused for editing" tone="warning" icon="pause-circle" />;
  }
  if (!isOnline) return <Pill label="Waiting for internet" tone="neutral" icon="time-outline" />;
  if (isSending) return <Pill label="Sending" tone="accent" icon="cloud-upload" />;
  return (
    <Pill
      label={item.failureCount > 0 ? "Trying again soon" : "Waiting to send"}
      tone="neutral"
      icon="time-outline"
    />
  );
}
