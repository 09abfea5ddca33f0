import type { Stroke } from "@/lib/domain/drawing/drawing";
import { eraseStrokes } from "@/lib/domain/drawing/eraser";

interface DrawingHistory {
  undoStack: Stroke[][];
  strokes: Stroke[];
  redoStack: Stroke[][];
}

export type DrawingAction =
  { type: "stroke"; stroke: Stroke } | { type: "undo" | "redo" | "clear" };

export function createHistory(strokes: Stroke[]): DrawingHistory {
  return { undoStack: [], strokes, redoStack: [] };
}

export function reduceHistory(history: DrawingHistory, action: DrawingAction): DrawingHistory {
  const { undoStack, strokes, redoStack } = history;
  switch (action.type) {
    case "stroke":
      return commitStrokes(
        history,
        action.stroke.tool === "eraser"
          ? eraseStrokes(strokes, action.stroke)
          : [...strokes, action.stroke],
      );
    case "clear":
      return commitStrokes(history, []);
    case "undo": {
      const [previous, ...rest] = undoStack;
      return previous
        ? { undoStack: rest, strokes: previous, redoStack: [strokes, ...redoStack] }
        : history;
    }
    case "redo": {
      const [next, ...rest] = redoStack;
      return next
        ? { undoStack: [strokes, ...undoStack], strokes: next, redoStack: rest }
        : history;
    }
  }
}

function commitStrokes(history: DrawingHistory, strokes: Stroke[]): DrawingHistory {
  if (strokes.length === history.strokes.length) return history;
  return { undoStack: [history.strokes, ...history.undoStack], strokes, redoStack: [] };
}
