import { act, render } from "@testing-library/react-native";
import { createRef } from "react";
import { DeviceEventEmitter } from "react-native";
import { State } from "react-native-gesture-handler";
import { getByGestureTestId } from "react-native-gesture-handler/jest-utils";
import { Path, Svg } from "react-native-svg";

import { CanvasPage } from "@/components/drawing/canvas-page";
import type { Brush, Stroke } from "@/lib/domain/drawing/drawing";
import { INITIAL_VIEWPORT } from "@/lib/domain/drawing/viewport";

const BRUSH: Brush = { tool: "pen", color: "#111827", width: 8 };

it("renders only the live layer while drawing over 500 strokes", () => {
  const strokes = Array.from({ length: 500 }, (_, y): Stroke => ({
    ...BRUSH,
    points: [
      [0, y],
      [100, y],
    ],
  }));
  render(
    <CanvasPage
      pageRef={createRef()}
      frame={{ width: 300, height: 400 }}
      pageHeight={1333}
      photoUri={undefined}
      strokes={strokes}
      brush={BRUSH}
      viewport={INITIAL_VIEWPORT}
      onViewportChange={jest.fn()}
      onStroke={jest.fn()}
    />,
  );
  const renderLayer = jest.spyOn(Svg.prototype, "render");
  const renderPath = jest.spyOn(Path.prototype, "render");
  const { handlerTag } = getByGestureTestId("draw");

  // `fireGestureHandler` always lifts the finger, so the events are emitted directly.
  act(() => {
    DeviceEventEmitter.emit("onGestureHandlerStateChange", {
      handlerTag,
      oldState: State.UNDETERMINED,
      state: State.BEGAN,
      x: 10,
      y: 10,
    });
    DeviceEventEmitter.emit("onGestureHandlerEvent", {
      handlerTag,
      state: State.ACTIVE,
      x: 90,
      y: 90,
    });
  });

  expect([renderLayer.mock.calls.length, renderPath.mock.calls.length]).toEqual([1, 1]);
});
