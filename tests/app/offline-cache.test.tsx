import { screen } from "@testing-library/react-native";

import { buildDoubt, buildMessage, buildPage, PHOTO } from "@/tests/support/builders";
import {
  advanceTime,
  pressControls,
  renderApp,
  restartApp,
  setOnline,
} from "@/tests/support/render-app";
import { createSignedInDevice, type TestDevice } from "@/tests/support/test-device";

let device: TestDevice;

beforeEach(async () => {
  device = await createSignedInDevice();
});

async function restartOffline() {
  device.isOnline = false;
  device.server.getFault = () => "unreachable";
  device.fileStore.downloadFile = () => Promise.reject(new Error("Network unreachable"));
  await restartApp(device);
}

it.each([
  ["Meera is on it", []],
  ["Is it sin or cos?", ["Block on a slope"]],
  ["Try step 2", ["Block on a slope", "Chat with Meera"]],
  ["Solve Q1 to Q5.", ["Homework tab", "Friction problems"]],
  ["Meera Iyer picked up your doubt", [/^Notifications/]],
])("shows “%s” after a cold start without a network", async (expectedText, path) => {
  device.server.responses["GET /chats/chat/messages"] = buildPage(buildMessage());
  await renderApp(device);
  await pressControls(...path);

  await restartOffline();

  await pressControls(...path);
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it("shows cached doubts before any request answers", async () => {
  await renderApp(device);
  device.server.delayMs = 10_000;

  await restartApp(device);

  expect(screen.getByText("Block on a slope")).toBeOnTheScreen();
});

it("replaces cached doubts with the server's answer", async () => {
  await renderApp(device);
  device.server.delayMs = 1_000;
  device.server.responses["GET /doubts"] = buildPage(buildDoubt({ title: "Newer title" }));

  await restartApp(device);
  await advanceTime(1_000);

  expect(screen.getByText("Newer title")).toBeOnTheScreen();
});

it("shows a bookmarked doubt's photo offline although it was never opened", async () => {
  const doubt = buildDoubt({
    id: "bookmarked",
    title: "For revision",
    isBookmarked: true,
    images: [PHOTO],
  });
  device.server.responses["GET /doubts?isBookmarked"] = buildPage(doubt);
  device.server.responses["GET /doubts/bookmarked"] = doubt;
  await renderApp(device);

  await restartOffline();

  await pressControls("Saved tab", "For revision");
  expect(screen.getByLabelText("Question photo")).toBeOnTheScreen();
});

it("drops the cached copy of a record that the server now refuses", async () => {
  await renderApp(device);
  await pressControls("Block on a slope", "Back");
  device.server.injectFault("GET /doubts/doubt", [
    404,
    { code: "doubt_not_found", message: "Gone.", fieldErrors: null },
  ]);
  await pressControls("Block on a slope");

  await restartOffline();

  await pressControls("Block on a slope");
  expect(screen.getByText("We couldn’t load this doubt")).toBeOnTheScreen();
});

it("downloads only thumbnails for a list", async () => {
  device.server.responses["GET /doubts"] = buildPage(buildDoubt({ imageIds: [PHOTO.id] }));

  await renderApp(device);

  expect([...device.fileStore.files.values()].map(({ content }) => content)).toEqual([
    "https://api.example.com/media/photo/thumbnail",
  ]);
});

it("loads a photo that failed offline once the network returns", async () => {
  device.server.responses["GET /doubts/doubt"] = buildDoubt({ images: [PHOTO] });
  jest
    .spyOn(device.fileStore, "downloadFile")
    .mockRejectedValueOnce(new Error("Network unreachable"));
  await renderApp(device);
  await pressControls("Block on a slope");
  await setOnline(false);

  await setOnline(true);

  expect(screen.getByLabelText("Question photo")).toBeOnTheScreen();
});
