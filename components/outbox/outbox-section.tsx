import { OutboxCard } from "@/components/outbox/outbox-card";
import { Section } from "@/components/ui/section";
import { useAppSelector } from "@/hooks/use-store";
import type { OutboxContent } from "@/lib/domain/outbox-item";
import { selectOutboxItems } from "@/lib/store/outbox/outbox-slice";

export function OutboxSection({ kind }: { kind: OutboxContent["kind"] }) {
  const items = useAppSelector(selectOutboxItems).filter(({ content }) => content.kind === kind);
  if (items.length === 0) return null;
  return (
    <Section title="Not sent yet">
      {items.map((item) => (
        <OutboxCard key={item.content.clientId} item={item} />
      ))}
    </Section>
  );
}
