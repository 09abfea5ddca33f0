import * as z from "zod";

import { deadlineSchema } from "@/lib/domain/deadlines";
import { buildRequiredText } from "@/lib/domain/forms/text-rules";
import { LIMITS } from "@/lib/domain/limits";
import { localImageSchema } from "@/lib/domain/local-media";

export const homeworkDraftSchema = z.object({
  draftId: z.string(),
  studentId: z.string(),
  studentName: z.string(),
  subjectId: z.string(),
  title: z.string(),
  instructions: z.string(),
  images: z.array(localImageSchema),
  dueAt: z.iso.datetime(),
});

export type HomeworkDraft = z.infer<typeof homeworkDraftSchema>;

export const homeworkFormSchema = homeworkDraftSchema.extend({
  studentId: z.string().min(1, "Pick a student."),
  subjectId: z.string().min(1, "Pick a subject."),
  title: buildRequiredText(LIMITS.titleLength, "Give the homework a title."),
  instructions: buildRequiredText(LIMITS.textLength, "Tell the student what to do."),
  dueAt: deadlineSchema,
});

export const deadlineFormSchema = homeworkFormSchema.pick({ dueAt: true });
