import { useState } from "react";

import { useAction } from "@/hooks/use-action";
import { useServices } from "@/hooks/use-services";
import { drawingSchema, type Stroke } from "@/lib/domain/drawing/drawing";
import { getStrokesPath, type LocalImage } from "@/lib/domain/local-media";

/** Opens the canvas on the strokes of a saved `drawing`, or empty. `strokes` is null while closed. */
export function useDrawingEditor(drawing: LocalImage | undefined) {
  const { fileStore } = useServices();
  const [strokes, setStrokes] = useState<Stroke[] | null>(null);
  const open = useAction(async () => {
    const json = drawing && (await fileStore.readText(getStrokesPath(drawing)));
    setStrokes(json ? drawingSchema.parse(JSON.parse(json)).strokes : []);
  });
  return { strokes, open: open.run, close: () => setStrokes(null) };
}
