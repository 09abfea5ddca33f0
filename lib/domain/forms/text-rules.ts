import * as z from "zod";

import { formatNumber } from "@/lib/domain/text";

export function buildOptionalText(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .max(maxLength, `Use at most ${formatNumber(maxLength)} characters.`);
}

export function buildRequiredText(maxLength: number, emptyMessage: string): z.ZodString {
  return buildOptionalText(maxLength).min(1, emptyMessage);
}
