import { type Failure, FailureError, toFailure, UNEXPECTED_FAILURE } from "@/lib/domain/failure";
import type { LocalMedia } from "@/lib/domain/local-media";
import { zUploadResponse } from "@/lib/generated/zod.gen";
import { sendRequest } from "@/lib/store/api/send-request";
import {
  uploadCleared,
  uploadFailed,
  uploadFinished,
  uploadProgressed,
} from "@/lib/store/media/uploads-slice";
import type { AppThunk } from "@/lib/store/types";

const UPLOAD_TIMEOUT_MS = 120_000;

const MISSING_FILE_FAILURE: Failure = {
  kind: "refusal",
  code: "missing_file",
  message: "An attachment is no longer on this phone. Remove it and add it again.",
};

/**
 * Runs `send`, which uploads `files` and creates a record with them. The server deletes an upload
 * that stays unattached for 7 days, so if it no longer knows one, `send` runs once more.
 */
export function retryOnExpiredUpload<Result>(
  files: LocalMedia[],
  send: () => Promise<Result>,
): AppThunk<Promise<Result>> {
  return async (dispatch) => {
    try {
      return await send();
    } catch (error) {
      if (toFailure(error).code !== "unknown_media") throw error;
      for (const file of files) dispatch(uploadCleared(file.clientId));
      return send();
    }
  };
}

/** Uploads one file at a time and returns the media ids in the order of `files`. */
export function uploadFiles(files: LocalMedia[]): AppThunk<Promise<string[]>> {
  return async (dispatch) => {
    const mediaIds = [];
    for (const file of files) mediaIds.push(await dispatch(uploadFile(file)));
    return mediaIds;
  };
}

/** Returns the media id of `file`. A finished upload is not repeated. */
export function uploadFile(file: LocalMedia): AppThunk<Promise<string>> {
  return async (dispatch, getState) => {
    const { clientId } = file;
    const uploadedId = getState().uploads.mediaIds[clientId];
    if (uploadedId) return uploadedId;
    dispatch(uploadProgressed({ clientId, fraction: 0 }));
    try {
      const mediaId = await dispatch(postFile(file));
      dispatch(uploadFinished({ clientId, mediaId }));
      return mediaId;
    } catch (error) {
      dispatch(uploadFailed(clientId));
      throw error;
    }
  };
}

function postFile(file: LocalMedia): AppThunk<Promise<string>> {
  return async (dispatch, _getState, { fileStore }) => {
    // React Native would report a missing file as a network error.
    if (fileStore.getByteCount(file.path) === null) throw new FailureError(MISSING_FILE_FAILURE);
    const body = new FormData();
    body.append("kind", file.kind);
    body.append("clientId", file.clientId);
    if (file.kind === "drawing" && file.sourceMediaId) {
      body.append("sourceMediaId", file.sourceMediaId);
    }
    fileStore.appendFilePart(body, "file", file.path, file.mime);

    const result = await dispatch(
      sendRequest({
        url: "/media",
        method: "POST",
        body,
        timeout: UPLOAD_TIMEOUT_MS,
        onUploadProgress: ({ progress = 0 }) =>
          dispatch(uploadProgressed({ clientId: file.clientId, fraction: progress })),
      }),
    );
    if ("error" in result) throw new FailureError(result.error);
    const upload = zUploadResponse.safeParse(result.data);
    if (!upload.success) throw new FailureError(UNEXPECTED_FAILURE, { cause: upload.error });
    return upload.data.id;
  };
}
