import { memo } from "react";
import { View } from "react-native";

import { MessageBubble } from "@/components/chat/message-bubble";
import { AttachmentPreview } from "@/components/media/attachment-preview";
import { Button } from "@/components/ui/button";
import { Text } from "@/components/ui/text";
import { useAppDispatch } from "@/hooks/use-store";
import type { PendingMessage } from "@/lib/domain/pending-message";
import { messageDiscarded, messageQueued } from "@/lib/store/chat/chat-slice";

export const UnsentMessage = memo(function UnsentMessage({ message }: { message: PendingMessage }) {
  const dispatch = useAppDispatch();
  const { body, image, error } = message;
  return (
    <>
      <MessageBubble
        body={body}
        image={image && <AttachmentPreview image={image} />}
        time={message.createdAt}
        delivery={error === null ? "pending" : "failed"}
      />
      {error !== null && (
        <View className="items-end">
          <Text role="alert" variant="caption" color="error" className="text-right">
            {error}
          </Text>
          <View className="flex-row gap-3">
            <Button
              label="Retry"
              variant="link"
              size="small"
              onPress={() => dispatch(messageQueued(message))}
            />
            <Button
              label="Remove"
              variant="link"
              size="small"
              onPress={() => dispatch(messageDiscarded(message.clientId))}
            />
          </View>
        </View>
      )}
    </>
  );
});
