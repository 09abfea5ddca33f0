import * as z from "zod";

const localFileSchema = z.object({
  clientId: z.string(),
  /** Relative to the document directory, whose absolute path changes when iOS updates the app. */
  path: z.string(),
  mime: z.string(),
});

export const localImageSchema = localFileSchema.extend({
  kind: z.enum(["image", "drawing"]),
  width: z.number(),
  height: z.number(),
  /** The photo under a drawing. */
  sourceMediaId: z.string().optional(),
});

export const localAudioSchema = localFileSchema.extend({
  kind: z.literal("audio"),
  durationSeconds: z.number(),
});

export type LocalFile = z.infer<typeof localFileSchema>;
export type LocalImage = z.infer<typeof localImageSchema>;
export type LocalAudio = z.infer<typeof localAudioSchema>;
export type LocalMedia = LocalImage | LocalAudio;

export function getStrokesPath(drawing: LocalFile): string {
  return `${drawing.path}.json`;
}
