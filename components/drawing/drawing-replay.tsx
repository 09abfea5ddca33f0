import { useEffect, useEffectEvent, useMemo, useState } from "react";

import { InkLayer } from "@/components/drawing/ink-layer";
import { ImageFrame } from "@/components/media/image-frame";
import { RemoteImage } from "@/components/media/remote-image";
import { OverlayButton } from "@/components/ui/overlay-button";
import type { Drawing } from "@/lib/domain/drawing/drawing";
import { getPartialStroke } from "@/lib/domain/drawing/replay";

const FRAME_INTERVAL_MS = 33;
const MAX_STROKE_DURATION_MS = 400;
const MAX_REPLAY_DURATION_MS = 30_000;

interface DrawingReplayProps {
  drawing: Drawing;
  photoId: string | null;
  onFinish: () => void;
}

export function DrawingReplay({ drawing, photoId, onFinish }: DrawingReplayProps) {
  const { strokes, height } = drawing;
  // The whole part counts finished strokes; the fraction is the progress of the current one.
  const [position, setPosition] = useState(0);
  const [isPlaying, setIsPlaying] = useState(true);
  const strokeIndex = Math.floor(position);
  const finishedStrokes = useMemo(() => strokes.slice(0, strokeIndex), [strokes, strokeIndex]);
  const currentStroke = strokes[strokeIndex];

  const advanceFrame = useEffectEvent(() => {
    const strokeDurationMs = Math.min(
      MAX_STROKE_DURATION_MS,
      MAX_REPLAY_DURATION_MS / strokes.length,
    );
    if (currentStroke) setPosition(position + FRAME_INTERVAL_MS / strokeDurationMs);
    else onFinish();
  });
  useEffect(() => {
    if (!isPlaying) return;
    const timer = setInterval(() => advanceFrame(), FRAME_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isPlaying]);

  function restartReplay() {
    setPosition(0);
    setIsPlaying(true);
  }

  return (
    <ImageFrame
      size={drawing}
      controls={
        <>
          <OverlayButton icon="refresh" label="Restart" onPress={restartReplay} />
          <OverlayButton
            icon={isPlaying ? "pause" : "play"}
            label={isPlaying ? "Pause" : "Resume"}
            onPress={() => setIsPlaying(!isPlaying)}
          />
        </>
      }
    >
      {photoId !== null && <RemoteImage mediaId={photoId} />}
      <InkLayer strokes={finishedStrokes} pageHeight={height} />
      {currentStroke && (
        <InkLayer
          strokes={[getPartialStroke(currentStroke, position - strokeIndex)]}
          pageHeight={height}
        />
      )}
    </ImageFrame>
  );
}
