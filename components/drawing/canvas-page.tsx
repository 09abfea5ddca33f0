import { type Ref, useMemo, useState } from "react";
import { View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";

import { createCanvasGesture } from "@/components/drawing/canvas-gestures";
import { InkLayer } from "@/components/drawing/ink-layer";
import { FillImage } from "@/components/media/image";
import type { Brush, Stroke } from "@/lib/domain/drawing/drawing";
import type { Viewport } from "@/lib/domain/drawing/viewport";
import type { Size } from "@/lib/domain/geometry";

interface CanvasPageProps {
  /** Refers to the view that is exported. */
  pageRef: Ref<View>;
  frame: Size;
  pageHeight: number;
  photoUri: string | undefined;
  strokes: Stroke[];
  brush: Brush;
  viewport: Viewport;
  onViewportChange: (update: (viewport: Viewport) => Viewport) => void;
  onStroke: (stroke: Stroke) => void;
}

export function CanvasPage({
  pageRef,
  frame,
  pageHeight,
  photoUri,
  strokes,
  brush,
  viewport,
  onViewportChange,
  onStroke,
}: CanvasPageProps) {
  const [liveStroke, setLiveStroke] = useState<Stroke | null>(null);
  const { width, height } = frame;
  const gesture = useMemo(
    () =>
      createCanvasGesture({
        brush,
        frame: { width, height },
        viewport,
        onViewportChange,
        onLiveStrokeChange: setLiveStroke,
        onStroke,
      }),
    [brush, width, height, viewport, onViewportChange, onStroke],
  );
  const photo = useMemo(() => photoUri !== undefined && <FillImage uri={photoUri} />, [photoUri]);
  const transform = [
    { translateX: viewport.x },
    { translateY: viewport.y },
    { scale: viewport.zoom },
  ];

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="img"
        aria-label="Drawing page"
        collapsable={false}
        className="overflow-hidden rounded-xl"
        style={frame}
      >
        <View
          className="pointer-events-none flex-1"
          style={{ transformOrigin: "0px 0px", transform }}
        >
          <View ref={pageRef} collapsable={false} className="flex-1 bg-white">
            {photo}
            <InkLayer strokes={strokes} pageHeight={pageHeight} />
            {liveStroke && <InkLayer strokes={[liveStroke]} pageHeight={pageHeight} />}
          </View>
        </View>
      </View>
    </GestureDetector>
  );
}
