import { useState } from "react";

import { useAction } from "@/hooks/use-action";
import { useCurrentUser } from "@/hooks/use-current-user";
import { useServices } from "@/hooks/use-services";
import { useAppDispatch } from "@/hooks/use-store";
import { useSuccessToast } from "@/hooks/use-success-toast";
import {
  type CanvasContent,
  canvasContentSchema,
  drawingSchema,
} from "@/lib/domain/drawing/drawing";
import { STORAGE_FAILURE } from "@/lib/domain/failure";
import { parseJson } from "@/lib/domain/json";
import { getStrokesPath, type LocalImage } from "@/lib/domain/local-media";
import { getAttachmentDirectory } from "@/lib/store/media/attachment-thunks";
import { errorToastShown } from "@/lib/store/toast-slice";

export interface CanvasSession {
  initialContent: CanvasContent;
  /** `initialContent` comes from a backup, so it is unsaved. */
  isRestored: boolean;
  writeBackup: (content: CanvasContent) => void;
  close: () => void;
}

/**
 * Opens the canvas on the backup named `backupKey` if there is one, or else on the saved `drawing`,
 * or else empty. `session` is null while the canvas is closed.
 */
export function useDrawingEditor(backupKey: string, drawing?: LocalImage) {
  const dispatch = useAppDispatch();
  const showSuccess = useSuccessToast();
  const { fileStore } = useServices();
  const backupPath = `${getAttachmentDirectory(useCurrentUser().id)}/canvas-${backupKey}.json`;
  const [opened, setOpened] = useState<Pick<CanvasSession, "initialContent" | "isRestored"> | null>(
    null,
  );

  async function readBackup(): Promise<CanvasContent | undefined> {
    if (fileStore.getByteCount(backupPath) === null) return undefined;
    return parseJson(await fileStore.readText(backupPath), canvasContentSchema);
  }

  async function readSavedContent(): Promise<CanvasContent> {
    if (!drawing) return { strokes: [] };
    const json = await fileStore.readText(getStrokesPath(drawing));
    return {
      photoId: drawing.sourceMediaId,
      strokes: drawingSchema.parse(JSON.parse(json)).strokes,
    };
  }

  const open = useAction(async () => {
    const backup = await readBackup();
    setOpened({
      initialContent: backup ?? (await readSavedContent()),
      isRestored: Boolean(backup),
    });
    if (backup) showSuccess("We kept what you were drawing.");
  });

  function writeBackup(content: CanvasContent) {
    try {
      fileStore.writeText(backupPath, JSON.stringify(content));
    } catch {
      dispatch(errorToastShown(STORAGE_FAILURE.message));
    }
  }

  function close() {
    fileStore.deleteFile(backupPath);
    setOpened(null);
  }

  const session: CanvasSession | null = opened && { ...opened, writeBackup, close };
  return { session, open: open.run };
}
