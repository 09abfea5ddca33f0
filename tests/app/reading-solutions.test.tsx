import { screen } from "@testing-library/react-native";
import { Path } from "react-native-svg";

import type { BlockResponse } from "@/lib/generated/types.gen";
import { buildDoubt, EXPERT, PHOTO } from "@/tests/support/builders";
import { advanceTime, pressControls, renderApp, simulateLayout } from "@/tests/support/render-app";
import { createSignedInDevice } from "@/tests/support/test-device";

const DRAWING_BLOCK: BlockResponse = {
  id: "block",
  type: "drawing",
  text: null,
  mediaId: PHOTO.id,
  media: PHOTO,
};
const STROKE = {
  tool: "line",
  color: "#111827",
  width: 8,
  points: [
    [0, 0],
    [90, 90],
  ],
};

beforeEach(async () => {
  const device = await createSignedInDevice();
  const solution = {
    id: "solution",
    doubtId: "doubt",
    expertId: EXPERT.id,
    expertName: EXPERT.displayName,
    blocks: [DRAWING_BLOCK],
    publishedAt: new Date().toISOString(),
  };
  const strokesJson = JSON.stringify({
    version: 1,
    width: 1000,
    height: 667,
    strokes: Array(20).fill(STROKE),
  });
  device.server.responses["GET /doubts/doubt"] = buildDoubt({ status: "solved", solution });
  device.server.responses["GET /solution-blocks/block/strokes"] = { strokesJson };
  await renderApp(device);
  await pressControls("Block on a slope");
});

const countStrokes = () => screen.UNSAFE_queryAllByType(Path).length;

it("opens a drawing in the viewer", async () => {
  await pressControls("Drawing");
  await simulateLayout();

  expect(screen.getByText("Pinch or double-tap to zoom")).toBeOnTheScreen();
});

describe("two seconds into a replay", () => {
  beforeEach(async () => {
    await pressControls("Replay");
    for (let step = 0; step < 20; step++) await advanceTime(0);
  });

  it("shows some of the strokes", () => {
    expect(countStrokes()).toBeGreaterThan(1);
    expect(countStrokes()).toBeLessThan(20);
  });

  it("adds no stroke while paused", async () => {
    await pressControls("Pause");
    const expectedCount = countStrokes();

    for (let step = 0; step < 20; step++) await advanceTime(0);

    expect(countStrokes()).toBe(expectedCount);
  });

  it("restarts from the first stroke", async () => {
    await pressControls("Restart");

    expect(countStrokes()).toBe(1);
  });
});
