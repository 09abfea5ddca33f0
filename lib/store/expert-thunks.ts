/** The expert's writes that carry files. They need a connection and skip the outbox. */

import { CryptoDigestAlgorithm, digestStringAsync } from "expo-crypto";

import type { HomeworkDraft } from "@/lib/domain/forms/homework-form";
import type { BlockDraft, SolutionDraft } from "@/lib/domain/forms/solution-form";
import { getStrokesPath, type LocalImage } from "@/lib/domain/local-media";
import type { HomeworkResponse, SolutionRequest } from "@/lib/generated/types.gen";
import { api } from "@/lib/store/api/api";
import { deleteAttachments } from "@/lib/store/media/attachment-thunks";
import { retryOnExpiredUpload, uploadFile, uploadFiles } from "@/lib/store/media/upload-thunks";
import type { AppThunk } from "@/lib/store/types";

export function publishSolution(doubtId: string, draft: SolutionDraft): AppThunk<Promise<void>> {
  const files = draft.blocks.flatMap((block) => (block.type === "text" ? [] : [block.image]));
  return sendWithFiles(files, async (dispatch) => {
    const clientId = await deriveClientId(draft);
    const blocks = [];
    for (const block of draft.blocks) blocks.push(await dispatch(uploadBlock(block)));
    await dispatch(
      api.endpoints.publishSolution.initiate({
        doubtId,
        solutionRequest: { clientId, blocks },
      }),
    ).unwrap();
  });
}

export function createHomework(draft: HomeworkDraft): AppThunk<Promise<HomeworkResponse>> {
  const { studentId, subjectId, title, instructions, dueAt, images } = draft;
  return sendWithFiles(images, async (dispatch) => {
    const clientId = await deriveClientId(draft);
    const imageIds = await dispatch(uploadFiles(images));
    const homeworkRequest = {
      clientId,
      studentId,
      subjectId,
      title,
      instructions,
      dueAt,
      imageIds,
    };
    return dispatch(api.endpoints.createHomework.initiate({ homeworkRequest })).unwrap();
  });
}

export function reviewSubmission(
  submissionId: string,
  {
    grade,
    feedback,
    markedImages,
  }: { grade: number; feedback: string; markedImages: LocalImage[] },
): AppThunk<Promise<void>> {
  return sendWithFiles(markedImages, async (dispatch) => {
    const reviewRequest = {
      grade,
      feedback,
      markedImageIds: await dispatch(uploadFiles(markedImages)),
    };
    await dispatch(
      api.endpoints.reviewSubmission.initiate({ submissionId, reviewRequest }),
    ).unwrap();
  });
}

/**
 * Resending the same draft repeats its client id. An edited draft gets a new one; otherwise, after a
 * lost response, the server would answer with the earlier record and the edits would be dropped.
 */
function deriveClientId(draft: SolutionDraft | HomeworkDraft): Promise<string> {
  return digestStringAsync(CryptoDigestAlgorithm.SHA256, JSON.stringify(draft));
}

function sendWithFiles<Result>(
  files: LocalImage[],
  send: AppThunk<Promise<Result>>,
): AppThunk<Promise<Result>> {
  return async (dispatch) => {
    const result = await dispatch(retryOnExpiredUpload(files, () => dispatch(send)));
    dispatch(deleteAttachments(files));
    return result;
  };
}

function uploadBlock(block: BlockDraft): AppThunk<Promise<SolutionRequest["blocks"][number]>> {
  return async (dispatch, _getState, { fileStore }) => {
    if (block.type === "text") return block;
    if (block.type === "image") {
      return { type: "image", mediaId: await dispatch(uploadFile(block.image)) };
    }
    const strokesJson = await fileStore.readText(getStrokesPath(block.image));
    return { type: "drawing", strokesJson, mediaId: await dispatch(uploadFile(block.image)) };
  };
}
