import { fireEvent, screen } from "@testing-library/react-native";

import { buildDoubt, buildPage, EXPERT } from "@/tests/support/builders";
import {
  advanceTime,
  pressControls,
  renderApp,
  restartApp,
  setOnline,
  typeText,
} from "@/tests/support/render-app";
import { createSignedInDevice, type TestDevice } from "@/tests/support/test-device";

const PUBLISH_ROUTE = "POST /doubts/doubt/solution";

let device: TestDevice;

beforeEach(async () => {
  device = await createSignedInDevice(EXPERT);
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
