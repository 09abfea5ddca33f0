import * as z from "zod";

import * as schemas from "@/lib/generated/zod.gen";

const doubt = schemas.zDoubtRequest.shape;
const profile = schemas.zExpertProfileRequest.shape;

/** The server's upper limits. Text is measured in code points. */
export const LIMITS = {
  displayNameLength: getUpperLimit(profile.displayName),
  subjectCount: getUpperLimit(profile.subjects),
  classLevel: getUpperLimit(schemas.zStudentProfileRequest.shape.classLevel),
  titleLength: getUpperLimit(doubt.title),
  textLength: getUpperLimit(doubt.text),
  imageCount: getUpperLimit(doubt.imageIds),
  voiceSeconds: getUpperLimit(doubt.voiceSeconds),
  reasonLength: getUpperLimit(schemas.zReasonRequest.shape.reason),
  rating: getUpperLimit(schemas.zRatingRequest.shape.rating),
  blockCount: getUpperLimit(schemas.zSolutionRequest.shape.blocks),
  blockTextLength: getUpperLimit(schemas.zTextBlockRequest.shape.text),
  strokesLength: getUpperLimit(schemas.zDrawingBlockRequest.shape.strokesJson),
  messageLength: getUpperLimit(schemas.zMessageFrame.shape.body),
  reportNoteLength: getUpperLimit(schemas.zReportRequest.shape.note),
  submissionLength: getUpperLimit(schemas.zSubmissionRequest.shape.text),
  grade: getUpperLimit(schemas.zReviewRequest.shape.grade),
};

function getUpperLimit(schema: z.ZodType): number {
  const jsonSchema = z.toJSONSchema(schema);
  // A nullable field is a union whose first member has the limit.
  const { maxLength, maxItems, maximum } = jsonSchema.anyOf?.[0] ?? jsonSchema;
  const limit = maxLength ?? maxItems ?? maximum;
  if (limit === undefined) throw new Error(`No upper limit in ${JSON.stringify(jsonSchema)}`);
  return limit;
}
