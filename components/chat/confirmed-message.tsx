import { setStringAsync } from "expo-clipboard";
import { memo } from "react";
import { View } from "react-native";

import { MessageBubble } from "@/components/chat/message-bubble";
import { ImageList } from "@/components/media/image-list";
import { buildReportOption } from "@/components/safety/menu-options";
import { IconCaption } from "@/components/ui/icon-caption";
import { OptionsSheet } from "@/components/ui/options-menu";
import { Row } from "@/components/ui/row";
import { useAction } from "@/hooks/use-action";
import { useDisclosure } from "@/hooks/use-disclosure";
import { useSuccessToast } from "@/hooks/use-success-toast";
import type { MessageResponse } from "@/lib/generated/types.gen";

interface ConfirmedMessageProps {
  message: MessageResponse;
  isOwn: boolean;
}

export const ConfirmedMessage = memo(function ConfirmedMessage({
  message,
  isOwn,
}: ConfirmedMessageProps) {
  const { body, media } = message;
  const sheet = useDisclosure();
  const openSheet = body !== null || !isOwn ? sheet.open : undefined;
  const delivery = Object.keys(message.readBy).length > 0 ? "read" : "sent";
  return (
    <>
      <MessageBubble
        body={message.isHidden ? "This message was removed by Samjho." : body}
        image={media && <ImageList images={[media]} label="Chat photo" onLongPress={openSheet} />}
        time={message.sentAt}
        delivery={isOwn ? delivery : undefined}
        onPress={openSheet}
      />
      {message.isMasked && (
        <View className="flex-row justify-center">
          <IconCaption
            icon="shield-checkmark"
            text="Phone numbers and emails are hidden for safety"
          />
        </View>
      )}
      {sheet.isOpen && (
        <OptionsSheet
          firstRow={body !== null && <CopyRow text={body} onCopied={sheet.close} />}
          options={isOwn ? [] : [buildReportOption("this message", "message", message.id)]}
          onClose={sheet.close}
        />
      )}
    </>
  );
});

function CopyRow({ text, onCopied }: { text: string; onCopied: () => void }) {
  const showSuccess = useSuccessToast();
  const copy = useAction(async () => {
    await setStringAsync(text);
    showSuccess("Copied.");
    onCopied();
  });
  return <Row icon="copy-outline" label="Copy text" hasChevron={false} onPress={copy.run} />;
}
