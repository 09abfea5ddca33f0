import { randomUUID } from "expo-crypto";

import type { ImageEdits } from "@/lib/device/device-services";
import type { Drawing } from "@/lib/domain/drawing/drawing";
import { type Failure, FailureError, STORAGE_FAILURE } from "@/lib/domain/failure";
import { clamp } from "@/lib/domain/geometry";
import { LIMITS } from "@/lib/domain/limits";
import {
  getStrokesPath,
  type LocalAudio,
  type LocalFile,
  type LocalImage,
} from "@/lib/domain/local-media";
import { uploadCleared } from "@/lib/store/media/uploads-slice";
import { getUserId } from "@/lib/store/session/session-slice";
import type { AppThunk } from "@/lib/store/types";

const MAX_IMAGE_BYTES = 5 * 1024 * 1024;
const MIME_TYPES = { jpeg: "image/jpeg", png: "image/png", m4a: "audio/mp4" };

const UNREADABLE_IMAGE_FAILURE: Failure = {
  kind: "refusal",
  code: "unreadable_image",
  message: "We couldn’t open that photo. Try another, or free up some space.",
};
const OVERSIZED_DRAWING_FAILURE: Failure = {
  kind: "refusal",
  code: "drawing_too_large",
  message: "This drawing has too much ink. Erase some, and continue in a new drawing.",
};
export const RECORDING_FAILURE: Failure = {
  kind: "refusal",
  code: "recording_failed",
  message: "That didn’t record. Please try again.",
};

export function getAttachmentDirectory(userId: string): string {
  return `${userId}/attachments`;
}

/** Compresses `uri` into the user's attachments. A PNG stays one, because JPEG has no transparency. */
export function saveImage(
  uri: string,
  edits: Partial<ImageEdits> = {},
): AppThunk<Promise<LocalImage>> {
  return async (dispatch, _getState, { imageEditor, fileStore }) => {
    const format = edits.format ?? (/\.(jpe?g|hei[cf])$/i.test(uri) ? "jpeg" : "png");
    const edited = await imageEditor
      .editImage(uri, { ...edits, format })
      .catch((cause: unknown) => {
        throw new FailureError(UNREADABLE_IMAGE_FAILURE, { cause });
      });
    const file = await dispatch(copyToAttachments(edited.uri, format));
    if (format === "png" && (fileStore.getByteCount(file.path) ?? 0) > MAX_IMAGE_BYTES) {
      fileStore.deleteFile(file.path);
      return dispatch(saveImage(edited.uri, { format: "jpeg" }));
    }
    return { ...file, kind: "image", width: edited.width, height: edited.height };
  };
}

/** Saves the exported PNG at `uri`, with the strokes in a file beside it. */
export function saveDrawing(
  uri: string,
  drawing: Drawing,
  sourceMediaId: string | undefined,
): AppThunk<Promise<LocalImage>> {
  return async (dispatch, _getState, { fileStore }) => {
    const strokesJson = JSON.stringify(drawing);
    if (strokesJson.length > LIMITS.strokesLength) {
      throw new FailureError(OVERSIZED_DRAWING_FAILURE);
    }
    const image = await dispatch(saveImage(uri, { format: "png" }));
    try {
      fileStore.writeText(getStrokesPath(image), strokesJson);
    } catch (cause) {
      throw new FailureError(STORAGE_FAILURE, { cause });
    }
    return { ...image, kind: "drawing", sourceMediaId };
  };
}

export function saveVoiceNote(uri: string, seconds: number): AppThunk<Promise<LocalAudio>> {
  return async (dispatch, _getState, { fileStore }) => {
    const file = await dispatch(copyToAttachments(uri, "m4a"));
    if (!fileStore.getByteCount(file.path)) throw new FailureError(RECORDING_FAILURE);
    return {
      ...file,
      kind: "audio",
      durationSeconds: clamp(Math.round(seconds), 1, LIMITS.voiceSeconds),
    };
  };
}

export function deleteAttachments(files: LocalFile[]): AppThunk {
  return (dispatch, _getState, { fileStore }) => {
    for (const file of files) {
      fileStore.deleteFile(file.path);
      fileStore.deleteFile(getStrokesPath(file));
      dispatch(uploadCleared(file.clientId));
    }
  };
}

/** Pickers and recorders write to the cache directory, which the system may empty at any time. */
function copyToAttachments(
  uri: string,
  extension: keyof typeof MIME_TYPES,
): AppThunk<Promise<LocalFile>> {
  return async (_dispatch, getState, { fileStore }) => {
    const clientId = randomUUID();
    const path = `${getAttachmentDirectory(getUserId(getState()))}/${clientId}.${extension}`;
    try {
      await fileStore.copyFile(uri, path);
    } catch (cause) {
      throw new FailureError(STORAGE_FAILURE, { cause });
    }
    return { clientId, path, mime: MIME_TYPES[extension] };
  };
}
