import type { ReactNode } from "react";
import { Pressable, View } from "react-native";

import { mergeClasses } from "@/components/ui/class-names";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { formatTime } from "@/lib/domain/time-format";

const DELIVERY_MARKS = {
  pending: { icon: "time-outline", label: "Waiting to send" },
  failed: { icon: "alert-circle", label: "Not sent" },
  sent: { icon: "checkmark", label: "Sent" },
  read: { icon: "checkmark-done", label: "Read" },
} as const;

interface MessageBubbleProps {
  body: string | null;
  image: ReactNode;
  time: string;
  /** Undefined for the other person's message. */
  delivery: keyof typeof DELIVERY_MARKS | undefined;
  onPress?: () => void;
}

export function MessageBubble({ body, image, time, delivery, onPress }: MessageBubbleProps) {
  const mark = delivery && DELIVERY_MARKS[delivery];
  return (
    <View
      className={mergeClasses(
        "max-w-[82%] rounded-card",
        mark
          ? "self-end rounded-br-md bg-primary"
          : "self-start rounded-bl-md border border-border bg-surface",
      )}
    >
      {image && <View className="w-56 p-1 pb-0">{image}</View>}
      <Pressable
        role={onPress && "button"}
        onPress={onPress}
        onLongPress={onPress}
        className="px-stack py-2 active:opacity-70"
      >
        {body !== null && <Text color={mark ? "white" : "foreground"}>{body}</Text>}
        <View className="flex-row items-center justify-end gap-1">
          <Text variant="badge" color={mark ? "white" : "muted"} className="font-regular">
            {formatTime(time)}
          </Text>
          {mark && (
            <View accessible role="img" aria-label={mark.label}>
              <Icon name={mark.icon} size={16} color="white" />
            </View>
          )}
        </View>
      </Pressable>
    </View>
  );
}
