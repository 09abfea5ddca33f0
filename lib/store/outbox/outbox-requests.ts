import { FailureError } from "@/lib/domain/failure";
import type { OutboxContent } from "@/lib/domain/outbox-item";
import { zDoubtPage, zHomeworkResponse } from "@/lib/generated/zod.gen";
import { api } from "@/lib/store/api/api";
import { sendRequest } from "@/lib/store/api/send-request";
import { uploadFile, uploadFiles } from "@/lib/store/media/upload-thunks";
import type { AppThunk } from "@/lib/store/types";

/** Uploads the files of `content`, creates its doubt or submission, and returns the record's id. */
export function createRecord(content: OutboxContent): AppThunk<Promise<string>> {
  return async (dispatch) => {
    const fields = {
      clientId: content.clientId,
      text: content.text,
      imageIds: await dispatch(uploadFiles(content.images)),
    };
    if (content.kind === "submission") {
      const request = api.endpoints.createSubmission.initiate({
        homeworkId: content.homeworkId,
        submissionRequest: fields,
      });
      return (await dispatch(request).unwrap()).id;
    }
    const { subjectId, title, voiceNote } = content;
    const voiceId = voiceNote && (await dispatch(uploadFile(voiceNote)));
    const doubtRequest = {
      ...fields,
      subjectId,
      title,
      voiceId,
      voiceSeconds: voiceNote?.durationSeconds,
    };
    const doubt = await dispatch(api.endpoints.createDoubt.initiate({ doubtRequest })).unwrap();
    dispatch(
      api.util.upsertQueryEntries([
        { endpointName: "getDoubt", arg: { doubtId: doubt.id }, value: doubt },
      ]),
    );
    return doubt.id;
  };
}

/** Returns the record's id if an earlier attempt arrived. Bypasses the cache, which cannot know. */
export function findArrivedRecordId(content: OutboxContent): AppThunk<Promise<string | undefined>> {
  return async (dispatch) => {
    const { clientId } = content;
    const result = await dispatch(
      sendRequest(
        content.kind === "doubt"
          ? { url: "/doubts", params: { clientId } }
          : { url: `/homework/${content.homeworkId}` },
      ),
    );
    if ("error" in result) throw new FailureError(result.error);
    const records =
      content.kind === "doubt"
        ? zDoubtPage.parse(result.data).items
        : zHomeworkResponse.parse(result.data).submissions;
    return records.find((record) => record.clientId === clientId)?.id;
  };
}
