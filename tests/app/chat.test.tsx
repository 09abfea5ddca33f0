import { screen } from "@testing-library/react-native";
import { setStringAsync } from "expo-clipboard";

import { buildMessage, buildNotification, buildPage } from "@/tests/support/builders";
import {
  advanceTime,
  pressControls,
  renderApp,
  restartApp,
  setAppState,
  setOnline,
  typeText,
} from "@/tests/support/render-app";
import { createSignedInDevice, type TestDevice } from "@/tests/support/test-device";

jest.mock("expo-clipboard", () => ({ setStringAsync: jest.fn() }));

let device: TestDevice;

beforeEach(async () => {
  device = await createSignedInDevice();
  await renderApp(device);
  await pressControls("Block on a slope", "Chat with Meera");
});

async function sendText(text: string) {
  await typeText("Message", text);
  await pressControls("Send");
}

async function receiveMessage() {
  device.socketServer.emitEvent({ type: "message", message: buildMessage() });
  await advanceTime();
}

const sendPhoto = () => pressControls("Add a photo", "Gallery", "Send");
const listStoredMessages = () =>
  [...device.socketServer.messages.values()].map(({ body }) => body ?? "photo");
const countReadFrames = () =>
  device.socketServer.frames.filter(({ type }) => type === "read").length;

describe("order", () => {
  it("sends a slow photo before the text that followed it", async () => {
    device.server.delayMs = 5_000;
    await sendPhoto();
    await sendText("see line 2");

    await advanceTime(6_000);

    expect(listStoredMessages()).toEqual(["photo", "see line 2"]);
  });

  it("sends the text after a photo has exhausted its retries", async () => {
    device.server.injectFault("POST /media", "unreachable");
    await sendPhoto();
    await sendText("see line 2");

    await advanceTime(90_000);

    expect(listStoredMessages()).toEqual(["see line 2"]);
  });

  it("sends unsent messages in order and once after a restart", async () => {
    await setOnline(false);
    for (const text of ["first", "second", "third"]) await sendText(text);

    await restartApp(device);

    expect(
      device.socketServer.frames.flatMap((frame) => (frame.type === "message" ? frame.body : [])),
    ).toEqual(["first", "second", "third"]);
  });
});

describe("a refused photo", () => {
  beforeEach(async () => {
    device.server.injectFault(
      "POST /media",
      [415, { code: "damaged_image", message: "Damaged.", fieldErrors: null }],
      1,
    );
    await sendPhoto();
  });

  it.each(["Retry", "Retry upload"])("is sent after %s", async (label) => {
    await pressControls(label);

    expect(listStoredMessages()).toEqual(["photo"]);
  });

  it("can be removed", async () => {
    await pressControls("Remove");

    expect(screen.queryByLabelText("Not sent")).toBeNull();
  });
});

it("shows an error toast when a message fails after the student has left the chat", async () => {
  device.server.injectFault("POST /media", "unreachable");
  await sendPhoto();
  await pressControls("Back");

  await advanceTime(61_000);

  expect(screen.getByText(/^A chat message wasn’t sent/)).toBeOnTheScreen();
});

it("replaces a message for an inaccessible chat with an error toast", async () => {
  const { socketServer } = device;
  socketServer.frameLoss = "responses";
  await sendText("Hello");
  const [clientId = ""] = socketServer.messages.keys();
  socketServer.frameLoss = "none";

  socketServer.emitEvent({
    type: "error",
    clientId,
    code: "chat_not_found",
    message: "Gone.",
    isRetryable: false,
  });
  await advanceTime();

  expect(screen.getByText("A chat message wasn’t sent. Gone.")).toBeOnTheScreen();
  expect(screen.queryByText("Hello")).toBeNull();
});

describe("delivery marks", () => {
  it("keeps the clock and reconnects while an open socket drops its frames", async () => {
    const { socketServer } = device;
    const connectionCount = socketServer.connectionCount;
    socketServer.frameLoss = "both";
    await sendText("Hello");

    await advanceTime(35_000);

    expect(screen.getByLabelText("Waiting to send")).toBeOnTheScreen();
    expect(socketServer.connectionCount).toBeGreaterThan(connectionCount);
  });

  it("shows the tick after the ack", async () => {
    await sendText("Hello");

    expect(screen.getByLabelText("Sent")).toBeOnTheScreen();
  });

  it("shows one message and no error after a lost ack", async () => {
    device.socketServer.frameLoss = "responses";
    await sendText("Hello");
    device.socketServer.frameLoss = "none";

    await advanceTime(11_000);

    expect(listStoredMessages()).toEqual(["Hello"]);
    expect(screen.getByLabelText(/^(Sent|Not sent|Waiting to send)$/)).toHaveAccessibleName("Sent");
  });
});

describe("read receipts", () => {
  it("sends none from the background", async () => {
    await setAppState("background");

    await receiveMessage();

    expect(countReadFrames()).toBe(0);
  });

  it("sends one when the student returns", async () => {
    await setAppState("background");
    await receiveMessage();
    device.server.responses["GET /chats/chat/messages"] = buildPage(buildMessage());

    await setAppState("active");

    expect(countReadFrames()).toBe(1);
  });

  it("sends none after leaving the chat", async () => {
    await pressControls("Back");

    await receiveMessage();

    expect(countReadFrames()).toBe(0);
  });
});

it("shows no system notification for the open chat", async () => {
  const notification = buildNotification({
    type: "new_message",
    targetType: "chat",
    targetId: "chat",
  });

  device.socketServer.emitEvent({ type: "notification", notification, shouldAlert: true });
  await advanceTime();

  expect(device.pushSender.displayed).toEqual([]);
});

it("names the limit of an overlong message", async () => {
  await typeText("Message", "a".repeat(2001));

  expect(screen.getByText("Use at most 2,000 characters.")).toBeOnTheScreen();
  expect(screen.getByLabelText("Send")).toBeDisabled();
});

it("copies a message", async () => {
  await receiveMessage();

  await pressControls("Try step 2", "Copy text");

  expect(setStringAsync).toHaveBeenCalledWith("Try step 2");
});
