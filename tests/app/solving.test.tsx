import { act, fireEvent, screen } from "@testing-library/react-native";
import { State } from "react-native-gesture-handler";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";

import { drawingSchema } from "@/lib/domain/drawing/drawing";
import { zDrawingBlockRequest, zSolutionRequest } from "@/lib/generated/zod.gen";
import { buildDoubt, buildNotification, buildPage, EXPERT } from "@/tests/support/builders";
import {
  advanceTime,
  pressControls,
  pressHardwareBack,
  renderApp,
  restartApp,
  setAppState,
  setOnline,
  simulateLayout,
  typeText,
} from "@/tests/support/render-app";
import { createSignedInDevice, type TestDevice } from "@/tests/support/test-device";

const PUBLISH_ROUTE = "POST /doubts/doubt/solution";

let device: TestDevice;

beforeEach(async () => {
  device = await createSignedInDevice(EXPERT);
  device.server.responses[PUBLISH_ROUTE] = buildDoubt({ status: "solved" });
  await renderApp(device);
});

it("disables Claim offline and says why", async () => {
  await setOnline(false);

  expect(screen.getByLabelText("Claim")).toBeDisabled();
  expect(screen.getByText("Connect to the internet to claim a doubt.")).toBeOnTheScreen();
});

it("asks for the notification permission after a claim", async () => {
  device.server.responses["POST /doubts/open/claim"] = buildDoubt();

  await pressControls("Claim");

  expect(device.pushSender.permission).toBe("granted");
});

it("lists the claim that expires first at the top", async () => {
  device.server.responses["GET /doubts"] = buildPage(
    buildDoubt({ id: "later", title: "Expires later" }),
    buildDoubt({ id: "soon", title: "Expires soon", claimExpiresAt: "2027-01-13T10:00:00Z" }),
  );

  await pressControls("Assigned tab");

  expect(screen.getAllByText(/^Expires/)[0]).toHaveTextContent("Expires soon");
});

describe("a text solution", () => {
  beforeEach(async () => {
    await pressControls("Assigned tab", "Solve", "Text");
    await typeText("Text of block 1", "Split the weight.");
  });

  it("cannot be published offline", async () => {
    await setOnline(false);

    expect(screen.getByLabelText("Publish")).toBeDisabled();
  });

  it("is published once for three presses during a slow response", async () => {
    device.server.delayMs = 2_000;

    for (let count = 0; count < 3; count++) fireEvent.press(screen.getByText("Publish"));
    await advanceTime(10_000);

    expect(device.server.listBodies(PUBLISH_ROUTE)).toHaveLength(1);
  });

  it("points at an empty block", async () => {
    await pressControls("Text", "Publish");

    expect(screen.getByText("Write this step, or delete the block.")).toBeOnTheScreen();
  });

  it("keeps the right block when an earlier one is deleted", async () => {
    await pressControls("Text");
    await typeText("Text of block 2", "Second step");

    await pressControls("Delete block 1", "Delete", "Publish");

    expect(device.server.listBodies(PUBLISH_ROUTE)).toMatchObject([
      { blocks: [{ text: "Second step" }] },
    ]);
  });

  it("keeps the order of its blocks across a restart", async () => {
    await pressControls("Image", "Gallery", "Move block 2 up");

    await restartApp(device);

    await pressControls("Assigned tab", "Continue draft", "Publish");
    expect(device.server.listBodies(PUBLISH_ROUTE)).toMatchObject([
      { blocks: [{ type: "image" }, { type: "text" }] },
    ]);
  });

  it("stays as a draft when publishing is refused", async () => {
    device.server.injectFault(PUBLISH_ROUTE, [
      409,
      { code: "doubt_not_assigned", message: "Not yours.", fieldErrors: null },
    ]);

    await pressControls("Publish", "Back", "Continue draft");

    expect(screen.getByLabelText("Text of block 1")).toHaveDisplayValue("Split the weight.");
  });
});

describe("the canvas", () => {
  beforeEach(async () => {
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
    return drawingSchema.parse(JSON.parse(zDrawingBlockRequest.parse(blocks[0]).strokesJson))
      .strokes;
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
});
