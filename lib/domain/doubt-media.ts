import type { DoubtResponse } from "@/lib/generated/types.gen";

export interface MediaReference {
  mediaId: string;
  variant: "image" | "thumbnail" | "audio";
}

/** Lists every file that the card and the detail screen of `doubt` show. */
export function listDoubtMedia(doubt: DoubtResponse): MediaReference[] {
  const blocks = [doubt.solution, ...doubt.earlierSolutions].flatMap(
    (solution) => solution?.blocks ?? [],
  );
  const images = [...doubt.images, ...blocks.flatMap((block) => block.media ?? [])].filter(
    (image) => image.isAvailable,
  );
  const references = images.map((image): MediaReference => ({
    mediaId: image.id,
    variant: "image",
  }));
  if (doubt.imageIds[0]) references.push({ mediaId: doubt.imageIds[0], variant: "thumbnail" });
  if (doubt.voiceId) references.push({ mediaId: doubt.voiceId, variant: "audio" });
  return references;
}
