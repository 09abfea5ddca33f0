import { setNotificationChannelAsync } from "expo-notifications";

import { pushSender } from "@/lib/device/expo/push-sender";
import { buildNotification } from "@/tests/support/builders";

const mockPhone = {
  permission: "undetermined",
  hasChannel: false,
  lastResponse: {},
  schedule: jest.fn(),
};

jest.mock("expo-notifications", () => ({
  AndroidImportance: { HIGH: 6 },
  getPermissionsAsync: () => ({
    status: mockPhone.permission,
    granted: mockPhone.permission === "granted",
    canAskAgain: mockPhone.permission !== "denied",
  }),
  // Android 13 shows no prompt before a channel exists.
  requestPermissionsAsync: () => mockPhone.hasChannel && (mockPhone.permission = "granted"),
  setNotificationChannelAsync: jest.fn(() => Promise.resolve((mockPhone.hasChannel = true))),
  setNotificationHandler: jest.fn(),
  scheduleNotificationAsync: (request: unknown) => void mockPhone.schedule(request),
  getLastNotificationResponse: () =>
    "notification" in mockPhone.lastResponse ? mockPhone.lastResponse : null,
  clearLastNotificationResponse: () => (mockPhone.lastResponse = {}),
  addNotificationResponseReceivedListener: () => ({ remove: jest.fn() }),
}));

beforeEach(() => {
  Object.assign(mockPhone, { permission: "undetermined", hasChannel: false, lastResponse: {} });
});

it("creates the channel before asking for the permission", async () => {
  expect(await pushSender.register()).toBe("granted");
});

it("does not ask again after a denial", async () => {
  mockPhone.permission = "denied";

  expect(await pushSender.register()).toBe("denied");
});

it("displays at once on its channel, replacing the same notification", async () => {
  await pushSender.register();

  await pushSender.send(buildNotification({ id: "one-per-chat" }));

  expect(mockPhone.schedule).toHaveBeenCalledWith(
    expect.objectContaining({ identifier: "one-per-chat", trigger: { channelId: "updates" } }),
  );
});

it("displays a notification although its channel cannot be created", async () => {
  mockPhone.permission = "granted";
  jest.mocked(setNotificationChannelAsync).mockRejectedValueOnce(new Error("No channel provider"));
  jest.spyOn(console, "warn").mockImplementation();

  await pushSender.send(buildNotification());

  expect(mockPhone.schedule).toHaveBeenCalledTimes(1);
});

it("displays nothing without the permission", async () => {
  await pushSender.send(buildNotification());

  expect(mockPhone.schedule).not.toHaveBeenCalled();
});

it("reports the press that started the app once", () => {
  mockPhone.lastResponse = {
    notification: { request: { content: { data: buildNotification() } } },
  };
  const listener = jest.fn();

  pushSender.subscribeToPresses(listener);
  pushSender.subscribeToPresses(listener);

  expect(listener.mock.calls).toEqual([[buildNotification()]]);
});
