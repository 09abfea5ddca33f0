import type { ReactNode } from "react";

import { AttachmentImage } from "@/components/media/image";
import { ImageFrame } from "@/components/media/image-frame";
import { UploadOverlay } from "@/components/media/upload-overlay";
import type { LocalImage } from "@/lib/domain/local-media";

/** An unsent image at full width, with the state of its upload. */
export function AttachmentPreview({
  image,
  controls,
}: {
  image: LocalImage;
  controls?: ReactNode;
}) {
  return (
    <ImageFrame size={image} controls={controls}>
      <AttachmentImage image={image} />
      <UploadOverlay file={image} />
    </ImageFrame>
  );
}
