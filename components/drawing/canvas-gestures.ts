import { Gesture } from "react-native-gesture-handler";

import { type Brush, extendStroke, startStroke, type Stroke } from "@/lib/domain/drawing/drawing";
import {
  panViewport,
  toPagePoint,
  type Viewport,
  zoomViewport,
} from "@/lib/domain/drawing/viewport";
import type { Size } from "@/lib/domain/geometry";

interface CanvasGestureOptions {
  brush: Brush;
  frame: Size;
  viewport: Viewport;
  onViewportChange: (update: (viewport: Viewport) => Viewport) => void;
  onLiveStrokeChange: (stroke: Stroke | null) => void;
  onStroke: (stroke: Stroke) => void;
}

/** One finger draws. A second finger drops that stroke, and the two zoom and pan. */
export function createCanvasGesture(options: CanvasGestureOptions) {
  const { frame, onViewportChange } = options;
  const zoom = Gesture.Pinch()
    .runOnJS(true)
    .onChange(({ scaleChange, focalX, focalY }) =>
      onViewportChange((viewport) => zoomViewport(viewport, scaleChange, [focalX, focalY], frame)),
    );
  const pan = Gesture.Pan()
    .minPointers(2)
    .averageTouches(true)
    .runOnJS(true)
    .onChange(({ changeX, changeY }) =>
      onViewportChange((viewport) => panViewport(viewport, [changeX, changeY], frame)),
    );
  return Gesture.Simultaneous(createDrawGesture(options), zoom, pan);
}

function createDrawGesture({
  brush,
  frame,
  viewport,
  onLiveStrokeChange,
  onStroke,
}: CanvasGestureOptions) {
  // An object, because the Worklets Babel plugin copies the variables that these callbacks capture.
  const live: { stroke: Stroke | null } = { stroke: null };
  const setLiveStroke = (stroke: Stroke | null) => {
    live.stroke = stroke;
    onLiveStrokeChange(stroke);
  };
  // `onBegin` and `onFinalize` fire for a tap too, which never activates the pan.
  return Gesture.Pan()
    .withTestId("draw")
    .minDistance(0)
    .maxPointers(1)
    .runOnJS(true)
    .onBegin(({ x, y }) => setLiveStroke(startStroke(brush, toPagePoint([x, y], viewport, frame))))
    .onUpdate(({ x, y }) =>
      setLiveStroke(live.stroke && extendStroke(live.stroke, toPagePoint([x, y], viewport, frame))),
    )
    .onTouchesDown(({ numberOfTouches }) => {
      if (numberOfTouches > 1) setLiveStroke(null);
    })
    .onFinalize(({ numberOfPointers }) => {
      if (live.stroke && numberOfPointers <= 1) onStroke(live.stroke);
      setLiveStroke(null);
    });
}
