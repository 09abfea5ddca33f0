import { useState } from "react";

import { DrawingReplay } from "@/components/drawing/drawing-replay";
import { ImageList } from "@/components/media/image-list";
import { OverlayButton } from "@/components/ui/overlay-button";
import { useAction } from "@/hooks/use-action";
import { type Drawing, drawingSchema } from "@/lib/domain/drawing/drawing";
import { type Failure, FailureError } from "@/lib/domain/failure";
import { parseJson } from "@/lib/domain/json";
import type { ImageResponse } from "@/lib/generated/types.gen";
import { api } from "@/lib/store/api/api";

const UNKNOWN_FORMAT_FAILURE: Failure = {
  kind: "refusal",
  code: "unknown_drawing_format",
  message: "Update Samjho to replay this drawing.",
};

/** A published drawing, which opens in the viewer or replays in place. */
export function DrawingBlock({ blockId, image }: { blockId: string; image: ImageResponse }) {
  const [fetchStrokes] = api.useLazyGetStrokesQuery();
  const [replayedDrawing, setReplayedDrawing] = useState<Drawing | null>(null);

  const replay = useAction(async () => {
    const { strokesJson } = await fetchStrokes({ blockId }, true).unwrap();
    const drawing = parseJson(strokesJson, drawingSchema);
    if (!drawing) throw new FailureError(UNKNOWN_FORMAT_FAILURE);
    setReplayedDrawing(drawing);
  });

  if (replayedDrawing) {
    return (
      <DrawingReplay
        drawing={replayedDrawing}
        photoId={image.sourceMediaId}
        onFinish={() => setReplayedDrawing(null)}
      />
    );
  }
  return (
    <ImageList
      images={[image]}
      label="Drawing"
      controls={
        image.isAvailable && (
          <OverlayButton
            icon="play"
            label={replay.isBusy ? "Loading…" : "Replay"}
            onPress={replay.run}
          />
        )
      }
    />
  );
}
