import { extendStroke, type Stroke } from "@/lib/domain/drawing/drawing";
import { eraseStrokes } from "@/lib/domain/drawing/eraser";
import { createHistory, type DrawingAction, reduceHistory } from "@/lib/domain/drawing/history";
import { getPartialStroke } from "@/lib/domain/drawing/replay";
import {
  INITIAL_VIEWPORT,
  panViewport,
  toPagePoint,
  zoomViewport,
} from "@/lib/domain/drawing/viewport";
import type { Point } from "@/lib/domain/geometry";

function buildStroke(tool: Stroke["tool"], ...points: Point[]): Stroke {
  return { tool, color: "#111827", width: 10, points };
}

const LINE = buildStroke("line", [0, 100], [400, 100]);
const DOT = buildStroke("pen", [50, 500]);

describe("history", () => {
  const ADD_DOT: DrawingAction = { type: "stroke", stroke: DOT };

  it.each<[string, DrawingAction[], Stroke[]]>([
    ["undo removes the last stroke", [ADD_DOT, { type: "undo" }], [LINE]],
    ["redo restores it", [ADD_DOT, { type: "undo" }, { type: "redo" }], [LINE, DOT]],
    ["clear can be undone", [{ type: "clear" }, { type: "undo" }], [LINE]],
    [
      "a new stroke ends redo",
      [{ type: "clear" }, { type: "undo" }, ADD_DOT, { type: "redo" }],
      [LINE, DOT],
    ],
    [
      "an eraser that touches nothing is no undo step",
      [ADD_DOT, { type: "stroke", stroke: buildStroke("eraser", [900, 900]) }, { type: "undo" }],
      [LINE],
    ],
  ])("%s", (_name, actions, expected) => {
    expect(actions.reduce(reduceHistory, createHistory([LINE])).strokes).toEqual(expected);
  });
});

describe("eraser", () => {
  it("removes a line that a fast swipe crosses between two points", () => {
    expect(eraseStrokes([LINE, DOT], buildStroke("eraser", [200, 0], [200, 200]))).toEqual([DOT]);
  });

  it("removes a dot that it taps", () => {
    expect(eraseStrokes([LINE, DOT], buildStroke("eraser", [55, 505]))).toEqual([LINE]);
  });
});

describe("viewport", () => {
  const frame = { width: 300, height: 400 };

  it("keeps the spot under the fingers while zooming", () => {
    const zoomed = zoomViewport(INITIAL_VIEWPORT, 3, [90, 120], frame);

    expect(toPagePoint([90, 120], zoomed, frame)).toEqual([300, 400]);
  });

  it("does not pan past the page's edges", () => {
    expect(panViewport({ zoom: 2, x: 0, y: 0 }, [50, -999], frame)).toEqual({
      zoom: 2,
      x: 0,
      y: -400,
    });
  });
});

it("keeps only the two ends of an arrow", () => {
  const arrow = extendStroke(buildStroke("arrow", [0, 0], [10, 40]), [90, 90]);

  expect(arrow).toEqual(buildStroke("arrow", [0, 0], [90, 90]));
});

it("replays a straight line gradually", () => {
  expect(getPartialStroke(LINE, 0.25).points.at(-1)).toEqual([100, 100]);
});
