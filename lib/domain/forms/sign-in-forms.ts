import * as z from "zod";

export const CODE_LENGTH = 6;
export const RESEND_DELAY_SECONDS = 30;

const DEVANAGARI_DIGITS = "०१२३४५६७८९";

export const emailFormSchema = z.object({
  email: z
    .string()
    .trim()
    .toLowerCase()
    .pipe(
      z.email({
        pattern: z.regexes.unicodeEmail,
        error: "Enter an email address like you@example.com.",
      }),
    ),
});

export const codeFormSchema = z.object({
  code: z.string().length(CODE_LENGTH, `Enter all ${CODE_LENGTH} digits.`),
});

/** Keeps the digits of typed or pasted `text`. */
export function normalizeCode(text: string): string {
  return text
    .replace(/[०-९]/g, (digit) => String(DEVANAGARI_DIGITS.indexOf(digit)))
    .replace(/\D/g, "")
    .slice(0, CODE_LENGTH);
}
