import * as z from "zod";

import { buildOptionalText } from "@/lib/domain/forms/text-rules";
import { LIMITS } from "@/lib/domain/limits";
import { zReportReason } from "@/lib/generated/zod.gen";

export const reportDraftSchema = z.object({ reason: zReportReason.optional(), note: z.string() });

export const reportFormSchema = z.object({
  reason: z.enum(zReportReason.options, "Pick a reason."),
  note: buildOptionalText(LIMITS.reportNoteLength),
});
