import { isSameDay } from "date-fns/isSameDay";
import { memo } from "react";
import { View } from "react-native";

import { Card } from "@/components/ui/card";
import { mergeClasses } from "@/components/ui/class-names";
import { IconTile } from "@/components/ui/icon-tile";
import { Text } from "@/components/ui/text";
import { NOTIFICATION_STYLES } from "@/constants/notification-styles";
import { useNow } from "@/hooks/use-now";
import { useOpenNotification } from "@/hooks/use-open-notification";
import { formatAge, formatTime } from "@/lib/domain/time-format";
import type { NotificationResponse } from "@/lib/generated/types.gen";

export const NotificationCard = memo(function NotificationCard({
  notification,
}: {
  notification: NotificationResponse;
}) {
  const { type, title, body, read, createdAt } = notification;
  const now = useNow();
  const openNotification = useOpenNotification();
  return (
    <Card
      onPress={() => openNotification(notification)}
      className={mergeClasses(
        "flex-row items-center gap-3",
        read ? "bg-background" : "border-accent-soft bg-accent-soft",
      )}
    >
      <IconTile {...NOTIFICATION_STYLES[type]} />
      <View className="flex-1">
        <Text variant="label" className={read ? undefined : "font-bold"}>
          {title}
        </Text>
        <View className="flex-row">
          <Text variant="caption" numberOfLines={1} className="shrink">
            {body}
          </Text>
          <Text
            variant="caption"
            className="shrink-0"
          >{` · ${isSameDay(createdAt, now) ? formatAge(createdAt, now) : formatTime(createdAt)}`}</Text>
        </View>
      </View>
      {!read && (
        <View
          accessible
          role="img"
          aria-label="Unread"
          className="h-2 w-2 rounded-full bg-primary"
        />
      )}
    </Card>
  );
});
