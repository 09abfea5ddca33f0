import { act, screen } from "@testing-library/react-native";
import { State } from "react-native-gesture-handler";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";

import { drawingSchema } from "@/lib/domain/drawing/drawing";
import { zDrawingBlockRequest, zSolutionRequest } from "@/lib/generated/zod.gen";
import { buildNotification, EXPERT } from "@/tests/support/builders";
import {
  advanceTime,
  pressControls,
  pressHardwareBack,
  renderApp,
  restartApp,
  setAppState,
  simulateLayout,
} from "@/tests/support/render-app";
import { createSignedInDevice, type TestDevice } from "@/tests/support/test-device";

const PUBLISH_ROUTE = "POST /doubts/doubt/solution";

let device: TestDevice;

beforeEach(async () => {
  device = await createSignedInDevice(EXPERT);
  await renderApp(device);
  await pressControls("Assigned tab", "Solve", "Add drawing");
  await simulateLayout();
});

/** A tap begins the pan and fails it without activation. */
function tapPage(x: number, y: number) {
  act(() =>
    fireGestureHandler(getByGestureTestId("draw"), [
      { state: State.BEGAN, x, y },
      { state: State.FAILED, x, y },
    ]),
  );
}

async function publishStrokes() {
  await pressControls("Save", "Publish");
  const { blocks } = zSolutionRequest.parse(device.server.listBodies(PUBLISH_ROUTE)[0]);
  return drawingSchema.parse(JSON.parse(zDrawingBlockRequest.parse(blocks[0]).strokesJson)).strokes;
}

it("stores a tap as a dot in page units", async () => {
  tapPage(150, 30);

  expect(await publishStrokes()).toMatchObject([{ points: [[500, 100]] }]);
});

it("reopens a saved drawing with its strokes", async () => {
  tapPage(150, 30);
  await pressControls("Save", "Edit");
  await simulateLayout();

  tapPage(30, 30);

  expect(await publishStrokes()).toHaveLength(2);
});

it("compresses iOS's bare capture path as a PNG file URI", async () => {
  tapPage(150, 30);

  await pressControls("Save");

  expect(device.imageEditor.editImage).toHaveBeenCalledWith("file:///tmp/capture.png", {
    format: "png",
  });
});

it("asks before discarding unsaved ink", async () => {
  tapPage(150, 30);

  await pressControls("Close");

  expect(screen.getByText("Leave without saving?")).toBeOnTheScreen();
});

it("asks on Android's Back too", async () => {
  tapPage(150, 30);

  await pressHardwareBack();

  expect(screen.getByText("Leave without saving?")).toBeOnTheScreen();
});

it("restores unsaved ink after the app was ended in the background", async () => {
  tapPage(150, 30);
  await setAppState("background");
  await restartApp(device);

  await pressControls("Assigned tab", "Solve", "Add drawing");

  expect(await publishStrokes()).toMatchObject([{ points: [[500, 100]] }]);
});

it("does not restore ink that was discarded", async () => {
  tapPage(150, 30);
  await setAppState("background");
  await setAppState("active");

  await pressControls("Close", "Discard changes", "Add drawing");

  expect(screen.getByLabelText("Save")).toBeDisabled();
});

it("is hidden while a pressed notification shows another screen", async () => {
  act(() => device.pushSender.pressNotification(buildNotification({ userId: EXPERT.id })));
  await advanceTime();

  expect(screen.queryByText("Highlighter", { includeHiddenElements: true })).toBeNull();
});
