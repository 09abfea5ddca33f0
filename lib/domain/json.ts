import type * as z from "zod";

/** Returns undefined unless `text` is JSON that matches `schema`. */
export function parseJson<T>(text: string | null | undefined, schema: z.ZodType<T>): T | undefined {
  if (!text) return undefined;
  try {
    return schema.safeParse(JSON.parse(text)).data;
  } catch {
    return undefined;
  }
}
