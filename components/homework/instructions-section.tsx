import { ImageList } from "@/components/media/image-list";
import { Card } from "@/components/ui/card";
import { IconCaption } from "@/components/ui/icon-caption";
import { Section } from "@/components/ui/section";
import { Text } from "@/components/ui/text";
import { useNow } from "@/hooks/use-now";
import { describeDeadline } from "@/lib/domain/homework-labels";
import type { HomeworkResponse } from "@/lib/generated/types.gen";

export function InstructionsSection({ homework }: { homework: HomeworkResponse }) {
  const now = useNow();
  return (
    <Section title="Instructions">
      <Card>
        <Text variant="heading">{homework.title}</Text>
        <Text selectable>{homework.instructions}</Text>
        <ImageList images={homework.images} label="Homework photo" />
        <IconCaption icon="calendar-outline" text={describeDeadline(homework.dueAt, now)} />
      </Card>
    </Section>
  );
}
