import { draftKeys } from "@/lib/domain/draft-keys";
import { listContentMedia, type OutboxContent, type OutboxItem } from "@/lib/domain/outbox-item";
import { getNextSequenceNumber } from "@/lib/domain/sequence";
import { api } from "@/lib/store/api/api";
import { draftCleared } from "@/lib/store/drafts-slice";
import { deleteAttachments } from "@/lib/store/media/attachment-thunks";
import { findArrivedRecordId } from "@/lib/store/outbox/outbox-requests";
import {
  itemPaused,
  itemQueued,
  itemRemoved,
  itemRetried,
  itemSent,
  selectOutboxItems,
} from "@/lib/store/outbox/outbox-slice";
import { getUserId } from "@/lib/store/session/session-slice";
import { buildRecordKey, deleteRecord, writeRecord } from "@/lib/store/storage/records";
import type { AppThunk, RootState } from "@/lib/store/types";

/** Resolves once `content` is on disk. It replaces a queued submission for the same homework. */
export function enqueueOutboxItem(content: OutboxContent): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const item: OutboxItem = {
      content,
      sequenceNumber: getNextSequenceNumber(getState().outbox.items),
      status: "queued",
      wasAttempted: false,
      failureCount: 0,
      lastFailure: null,
    };
    await writeRecord(getStorageKey(getState(), content), item);
    const replacedItem =
      content.kind === "submission"
        ? selectQueuedSubmission(getState(), content.homeworkId)
        : undefined;
    if (replacedItem && replacedItem.content.clientId !== content.clientId) {
      await dispatch(discardOutboxItem(replacedItem.content));
    }
    dispatch(itemQueued(item));
  };
}

export function completeOutboxItem(
  content: OutboxContent,
  recordId: string,
): AppThunk<Promise<void>> {
  return (dispatch) => {
    dispatch(itemSent({ clientId: content.clientId, recordId }));
    return dispatch(discardOutboxItem(content));
  };
}

export function discardOutboxItem(content: OutboxContent): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    dispatch(itemRemoved(content.clientId));
    dispatch(draftCleared(draftKeys.forOutboxItem(content.clientId)));
    // Awaited, so that a crash cannot leave a stored item whose files are gone.
    await deleteRecord(getStorageKey(getState(), content));
    dispatch(deleteAttachments(listContentMedia(content)));
  };
}

/** Holds `item` back for editing, unless the server turns out to have it already. */
export function pauseForEditing({
  content,
  status,
  wasAttempted,
}: OutboxItem): AppThunk<Promise<"paused" | "already_sent">> {
  return async (dispatch) => {
    const wasQueued = status === "queued";
    if (wasQueued) dispatch(itemPaused(content.clientId));
    try {
      const recordId = wasAttempted && (await dispatch(findArrivedRecordId(content)));
      if (!recordId) return "paused";
      await dispatch(completeOutboxItem(content, recordId));
      dispatch(api.util.invalidateTags(["doubt", "homework"]));
      return "already_sent";
    } catch (error) {
      if (wasQueued) dispatch(itemRetried(content.clientId));
      throw error;
    }
  };
}

export function selectQueuedSubmission(
  state: RootState,
  homeworkId: string,
): OutboxItem | undefined {
  return selectOutboxItems(state).find(
    ({ content }) => content.kind === "submission" && content.homeworkId === homeworkId,
  );
}

function getStorageKey(state: RootState, content: OutboxContent): string {
  return buildRecordKey(getUserId(state), "outbox", content.clientId);
}
