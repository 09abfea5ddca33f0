import { View } from "react-native";

import { AttachmentPreview } from "@/components/media/attachment-preview";
import { OutboxActions } from "@/components/outbox/outbox-actions";
import { OutboxStatusPill } from "@/components/outbox/outbox-status-pill";
import { Card } from "@/components/ui/card";
import { Text } from "@/components/ui/text";
import { LocalVoicePlayer } from "@/components/voice/voice-player";
import type { OutboxItem } from "@/lib/domain/outbox-item";

/** An unsent doubt or submission in full, with the state of each file. */
export function OutboxItemDetail({ item }: { item: OutboxItem }) {
  const { content, lastFailure } = item;
  return (
    <>
      <Card>
        <View className="flex-row">
          <OutboxStatusPill item={item} />
        </View>
        <Text variant="caption" color={lastFailure ? "error" : undefined}>
          {lastFailure?.message ?? "Saved on your phone, even if you close the app."}
        </Text>
        <OutboxActions item={item} />
      </Card>
      {content.kind === "doubt" && (
        <Text role="heading" variant="title">
          {content.title}
        </Text>
      )}
      {content.text !== "" && (
        <Card>
          <Text selectable>{content.text}</Text>
        </Card>
      )}
      {content.images.map((image) => (
        <AttachmentPreview key={image.clientId} image={image} />
      ))}
      {content.kind === "doubt" && content.voiceNote && (
        <LocalVoicePlayer voiceNote={content.voiceNote} />
      )}
    </>
  );
}
