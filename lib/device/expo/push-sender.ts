import * as Notifications from "expo-notifications";

import type { PushPermission, PushSender } from "@/lib/device/device-services";
import { zNotificationResponse } from "@/lib/generated/zod.gen";

const CHANNEL_ID = "updates";

/** Displays local notifications. It is bound to no push vendor, so a closed app shows none. */
export const pushSender: PushSender = {
  getPermission,

  async register() {
    // Android 13 shows the prompt only after a channel exists.
    await createChannel();
    if ((await getPermission()) === "undetermined") await Notifications.requestPermissionsAsync();
    return getPermission();
  },

  async send(notification) {
    if ((await getPermission()) !== "granted") return;
    await createChannel();
    // Without a handler, nothing is shown while the app is in the foreground.
    Notifications.setNotificationHandler({
      handleNotification: () =>
        Promise.resolve({
          shouldShowBanner: true,
          shouldShowList: true,
          shouldPlaySound: true,
          shouldSetBadge: false,
        }),
    });
    await Notifications.scheduleNotificationAsync({
      identifier: notification.id,
      content: { title: notification.title, body: notification.body, data: notification },
      trigger: { channelId: CHANNEL_ID },
    });
  },

  dismissAll: () => Notifications.dismissAllNotificationsAsync(),

  subscribeToPresses(listener) {
    const handleResponse = (response: Notifications.NotificationResponse | null) => {
      if (!response) return;
      Notifications.clearLastNotificationResponse();
      const result = zNotificationResponse.safeParse(response.notification.request.content.data);
      if (result.success) listener(result.data);
    };
    handleResponse(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },
};

async function getPermission(): Promise<PushPermission> {
  // Android's `status` is "denied" even before the first prompt.
  const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (granted) return "granted";
  return canAskAgain ? "undetermined" : "denied";
}

/** Expo Go on Android cannot create one. Notifications then use the library's default channel. */
async function createChannel(): Promise<void> {
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: "Doubts, chat and homework",
    importance: Notifications.AndroidImportance.HIGH,
  }).catch((error: unknown) => console.warn(`Channel "${CHANNEL_ID}" was not created.`, error));
}
