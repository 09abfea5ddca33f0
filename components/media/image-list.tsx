import { type ReactNode, useState } from "react";

import { ImageFrame } from "@/components/media/image-frame";
import { ImageViewer } from "@/components/media/image-viewer";
import { RemoteImage } from "@/components/media/remote-image";
import type { ImageResponse } from "@/lib/generated/types.gen";

interface ImageListProps {
  images: ImageResponse[];
  /** Read aloud before each image's number. */
  label: string;
  controls?: ReactNode;
  onLongPress?: () => void;
}

/** Full-width images that open in the viewer. */
export function ImageList({ images, label, controls, onLongPress }: ImageListProps) {
  const [openIndex, setOpenIndex] = useState<number | null>(null);
  return (
    <>
      {images.map((image, index) => (
        <ImageFrame key={index} size={image} controls={controls}>
          <RemoteImage
            mediaId={image.id}
            isAvailable={image.isAvailable}
            label={images.length > 1 ? `${label} ${index + 1}` : label}
            onPress={() => setOpenIndex(index)}
            onLongPress={onLongPress}
          />
        </ImageFrame>
      ))}
      {openIndex !== null && (
        <ImageViewer images={images} initialIndex={openIndex} onClose={() => setOpenIndex(null)} />
      )}
    </>
  );
}
