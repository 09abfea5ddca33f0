import { useState } from "react";
import { View } from "react-native";
import { Gallery } from "react-native-zoom-toolkit";

import { DarkModal } from "@/components/media/dark-modal";
import { AttachmentImage } from "@/components/media/image";
import { RemoteImage } from "@/components/media/remote-image";
import { useLayoutSize } from "@/hooks/use-layout-size";
import { fitSize } from "@/lib/domain/geometry";
import type { LocalImage } from "@/lib/domain/local-media";
import type { ImageResponse } from "@/lib/generated/types.gen";

interface ImageViewerProps {
  images: (ImageResponse | LocalImage)[];
  initialIndex?: number;
  onClose: () => void;
}

export function ImageViewer({ images, initialIndex = 0, onClose }: ImageViewerProps) {
  const [index, setIndex] = useState(initialIndex);
  const [size, handleLayout] = useLayoutSize();
  return (
    <DarkModal
      title={images.length > 1 ? `Photo ${index + 1} of ${images.length}` : "Photo"}
      caption="Pinch or double-tap to zoom"
      onClose={onClose}
    >
      <View className="flex-1 overflow-hidden" onLayout={handleLayout}>
        {size && (
          <Gallery
            data={images}
            initialIndex={initialIndex}
            onIndexChange={setIndex}
            maxScale={4}
            renderItem={(image) => (
              <View className="bg-white" style={fitSize(image, size)}>
                {"path" in image ? (
                  <AttachmentImage image={image} />
                ) : (
                  <RemoteImage mediaId={image.id} isAvailable={image.isAvailable} />
                )}
              </View>
            )}
          />
        )}
      </View>
    </DarkModal>
  );
}
