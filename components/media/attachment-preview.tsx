import type { ReactNode } from "react";
import { Pressable } from "react-native";

import { AttachmentImage } from "@/components/media/image";
import { ImageFrame } from "@/components/media/image-frame";
import { ImageViewer } from "@/components/media/image-viewer";
import { UploadOverlay } from "@/components/media/upload-overlay";
import { useDisclosure } from "@/hooks/use-disclosure";
import type { LocalImage } from "@/lib/domain/local-media";

/** An unsent image at full width, with the state of its upload. */
export function AttachmentPreview({
  image,
  controls,
}: {
  image: LocalImage;
  controls?: ReactNode;
}) {
  const viewer = useDisclosure();
  return (
    <ImageFrame size={image} controls={controls}>
      <Pressable
        role="button"
        aria-label="View photo"
        onPress={viewer.open}
        className="absolute inset-0 active:opacity-80"
      >
        <AttachmentImage image={image} />
      </Pressable>
      {viewer.isOpen && <ImageViewer images={[image]} onClose={viewer.close} />}
      <UploadOverlay file={image} />
    </ImageFrame>
  );
}
