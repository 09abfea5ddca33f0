import { listEvictedKeys } from "@/lib/domain/cache-eviction";
import { getAttachmentDirectory } from "@/lib/store/media/attachment-thunks";
import { getDownloadDirectory } from "@/lib/store/media/downloads-api";
import { uploadCleared } from "@/lib/store/media/uploads-slice";
import { getUserId } from "@/lib/store/session/session-slice";
import type { AppThunk } from "@/lib/store/types";

const MAX_DOWNLOAD_BYTES = 150 * 1024 * 1024;
/** Protects the files of a record that could not be read on this one start. */
const ATTACHMENT_GRACE_PERIOD_MS = 7 * 24 * 60 * 60 * 1000;

/** Deletes attachments that nothing refers to, and the oldest downloads past the size limit. */
export function deleteUnusedFiles(): AppThunk {
  return (dispatch, getState, { fileStore }) => {
    const { drafts, outbox, chat, cacheIndex } = getState();
    const userId = getUserId(getState());

    const references = JSON.stringify([drafts, outbox.items, chat.pendingMessages]);
    for (const { path, modifiedAt } of fileStore.listFiles(getAttachmentDirectory(userId))) {
      const clientId = getFileId(path);
      if (!references.includes(clientId) && Date.now() - modifiedAt > ATTACHMENT_GRACE_PERIOD_MS) {
        fileStore.deleteFile(path);
        dispatch(uploadCleared(clientId));
      }
    }

    const pinnedMediaIds = new Set(
      Object.values(cacheIndex).flatMap((entry) => entry.pinnedMediaIds),
    );
    const downloads = fileStore
      .listFiles(getDownloadDirectory(userId))
      .map(({ path, byteCount, modifiedAt }) => ({
        key: path,
        byteCount,
        savedAt: modifiedAt,
        isPinned: pinnedMediaIds.has(getFileId(path)),
      }));
    for (const path of listEvictedKeys(downloads, MAX_DOWNLOAD_BYTES)) fileStore.deleteFile(path);
  };
}

/** Strips the directory and every extension. */
function getFileId(path: string): string {
  return path.replace(/^.*\//, "").replace(/\..*$/, "");
}
