import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Section } from "@/components/ui/section";
import { Text } from "@/components/ui/text";
import { useNow } from "@/hooks/use-now";
import { describeEvent } from "@/lib/domain/doubt-labels";
import { formatDay, formatTime } from "@/lib/domain/time-format";
import type { DoubtEventResponse, DoubtResponse } from "@/lib/generated/types.gen";

export function Timeline({ doubt }: { doubt: DoubtResponse }) {
  return (
    <Section title="Timeline">
      <Card className="gap-3">
        {doubt.timeline.map((event) => (
          <TimelineEntry key={event.id} event={event} currentChatId={doubt.chatId} />
        ))}
      </Card>
    </Section>
  );
}

function TimelineEntry({
  event,
  currentChatId,
}: {
  event: DoubtEventResponse;
  currentChatId: string | null;
}) {
  const navigation = useNavigation();
  const now = useNow();
  const { chatId, reason, createdAt } = event;
  return (
    <View className="flex-row gap-3">
      <View className="mt-1.5 h-2 w-2 rounded-full bg-primary" />
      <View className="flex-1 gap-0.5">
        <Text variant="label">{describeEvent(event)}</Text>
        {reason !== null && <Text>“{reason}”</Text>}
        <Text variant="caption">{`${formatDay(createdAt, now)}, ${formatTime(createdAt)}`}</Text>
        {event.type === "assigned" && chatId !== null && chatId !== currentChatId && (
          <Button
            label="Read that chat"
            variant="link"
            size="small"
            className="self-start px-0"
            onPress={() => navigation.navigate("Chat", { chatId })}
          />
        )}
      </View>
    </View>
  );
}
