import { useEffect, useEffectEvent } from "react";

import { useCurrentUser } from "@/hooks/use-current-user";
import { useOpenNotification } from "@/hooks/use-open-notification";
import { useServices } from "@/hooks/use-services";
import type { NotificationResponse } from "@/lib/generated/types.gen";

/** Opens the target of a pressed system notification, if it was meant for the current user. */
export function useNotificationPresses(): void {
  const { pushSender } = useServices();
  const user = useCurrentUser();
  const openNotification = useOpenNotification();
  const handlePress = useEffectEvent((notification: NotificationResponse) => {
    if (notification.userId === user.id) openNotification(notification);
  });
  useEffect(
    () => pushSender.subscribeToPresses((notification) => handlePress(notification)),
    [pushSender],
  );
}
