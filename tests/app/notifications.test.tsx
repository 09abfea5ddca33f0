import { act, screen } from "@testing-library/react-native";

import { buildNotification, STUDENT } from "@/tests/support/builders";
import { advanceTime, pressControls, renderApp } from "@/tests/support/render-app";
import { createSignedInDevice, type TestDevice } from "@/tests/support/test-device";

let device: TestDevice;

beforeEach(async () => {
  device = await createSignedInDevice();
  await renderApp(device);
});

it.each([
  [true, 1],
  [false, 0],
])("with shouldAlert %s displays %i system notifications", async (shouldAlert, expectedCount) => {
  device.socketServer.emitEvent({
    type: "notification",
    notification: buildNotification(),
    shouldAlert,
  });
  await advanceTime();

  expect(device.pushSender.displayed).toHaveLength(expectedCount);
});

it("opens the target of a pressed system notification", async () => {
  act(() => device.pushSender.pressNotification(buildNotification()));
  await advanceTime();

  expect(screen.getByText("Is it sin or cos?")).toBeOnTheScreen();
});

it("ignores a pressed notification of another account", async () => {
  act(() => device.pushSender.pressNotification(buildNotification({ userId: "sibling" })));
  await advanceTime();

  expect(screen.getByText("Hi, Aarav")).toBeOnTheScreen();
});

it("explains a target that is gone", async () => {
  device.server.injectFault("GET /doubts/doubt", [
    404,
    { code: "doubt_not_found", message: "This doubt is no longer available.", fieldErrors: null },
  ]);

  await pressControls(/^Notifications/, "Meera Iyer picked up your doubt");

  expect(screen.getByText("This doubt is no longer available.")).toBeOnTheScreen();
});

it("marks all read", async () => {
  await pressControls(/^Notifications/, "Mark all read");

  expect(device.server.listBodies("POST /notifications/read-all")).toHaveLength(1);
});

it("saves a toggle", async () => {
  device.server.responses["PUT /me/notification-settings"] = STUDENT;

  await pressControls("Settings tab", "Chat messages");

  expect(device.server.listBodies("PUT /me/notification-settings")).toMatchObject([
    { chatNotificationsEnabled: false, pushEnabled: true },
  ]);
});

it("links to the phone's settings when the permission is denied", async () => {
  device.pushSender.permission = "denied";

  await pressControls("Settings tab", "Open Settings");

  expect(device.system.openSettings).toHaveBeenCalled();
});
