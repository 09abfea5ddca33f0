import type { PushPermission, PushSender } from "@/lib/device/device-services";
import type { NotificationResponse } from "@/lib/generated/types.gen";

interface FakePushSender extends PushSender {
  permission: PushPermission;
  displayed: NotificationResponse[];
  pressNotification: (notification: NotificationResponse) => void;
}

/** Records notifications instead of showing them, for the browser preview and for tests. */
export function createFakePushSender(permission: PushPermission = "undetermined"): FakePushSender {
  const listeners = new Set<(notification: NotificationResponse) => void>();
  const fake: FakePushSender = {
    permission,
    displayed: [],
    getPermission: () => Promise.resolve(fake.permission),
    register: () => {
      if (fake.permission === "undetermined") fake.permission = "granted";
      return fake.getPermission();
    },
    send: (notification) => {
      fake.displayed.push(notification);
      return Promise.resolve();
    },
    dismissAll: () => {
      fake.displayed = [];
      return Promise.resolve();
    },
    subscribeToPresses: (listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    pressNotification: (notification) => listeners.forEach((listener) => listener(notification)),
  };
  return fake;
}
