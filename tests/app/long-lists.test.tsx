import { screen } from "@testing-library/react-native";
import { View } from "react-native";

import * as timeFormat from "@/lib/domain/time-format";
import {
  buildDoubt,
  buildMessage,
  buildNotification,
  buildPage,
  EXPERT,
  STUDENT,
} from "@/tests/support/builders";
import { advanceTime, pressControls, renderApp, typeText } from "@/tests/support/render-app";
import { createSignedInDevice, type TestDevice } from "@/tests/support/test-device";

const ROW_COUNT = 1_000;
const MAX_MOUNTED_ROW_COUNT = 50;
const DOUBTS = Array.from({ length: ROW_COUNT }, (_, index) =>
  buildDoubt({ id: `doubt-${index}`, title: `Row ${index}` }),
);
const MESSAGES = Array.from({ length: ROW_COUNT }, (_, index) =>
  buildMessage({
    id: `message-${9999 - index}`,
    body: `Row ${index}`,
    sentAt: new Date(Date.now() - index * 1000).toISOString(),
  }),
);

// Each render of a doubt's card or a message's bubble makes one of these calls.
const formatAge = jest.spyOn(timeFormat, "formatAge");
const formatTime = jest.spyOn(timeFormat, "formatTime");

// FlashList decides how many rows fit by measuring them.
jest
  .spyOn(View.prototype, "measureLayout")
  .mockImplementation((_parent, report) => report(0, 0, 400, 120));

let device: TestDevice;

describe.each([
  ["Home", STUDENT, "GET /doubts"],
  ["Queue", EXPERT, "GET /queue"],
])("%s", (_name, user, route) => {
  beforeEach(async () => {
    device = await createSignedInDevice(user);
    device.server.responses[route] = buildPage(...DOUBTS);
    await renderApp(device);
  });

  it("mounts only the rows near the screen", () => {
    expect(screen.getAllByText(/^Row /).length).toBeLessThan(MAX_MOUNTED_ROW_COUNT);
  });

  it("re-renders only the row that changed", async () => {
    device.server.responses[route] = buildPage(
      ...DOUBTS.map((doubt, index) => (index === 1 ? { ...doubt, unreadMessageCount: 1 } : doubt)),
    );
    formatAge.mockClear();

    device.socketServer.emitEvent({
      type: "notification",
      notification: buildNotification({ type: "new_message" }),
      shouldAlert: false,
    });
    await advanceTime();

    expect(formatAge).toHaveBeenCalledTimes(1);
  });
});

describe("Chat", () => {
  beforeEach(async () => {
    device = await createSignedInDevice();
    device.server.responses["GET /chats/chat/messages"] = buildPage(...MESSAGES);
    await renderApp(device);
    await pressControls("Block on a slope", "Chat with Meera");
    formatTime.mockClear();
  });

  it("mounts only the rows near the screen", () => {
    expect(screen.getAllByText(/^Row /).length).toBeLessThan(MAX_MOUNTED_ROW_COUNT);
  });

  it("re-renders no message on a keystroke", async () => {
    await typeText("Message", "a");

    expect(formatTime).not.toHaveBeenCalled();
  });

  it("renders only an incoming message", async () => {
    device.socketServer.emitEvent({ type: "message", message: buildMessage({ id: "newest" }) });
    await advanceTime();

    expect(formatTime.mock.calls).toEqual([[buildMessage().sentAt]]);
  });
});
