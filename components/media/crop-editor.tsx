import { useState } from "react";
import { View } from "react-native";

import { CropOverlay } from "@/components/media/crop-overlay";
import { DarkModal } from "@/components/media/dark-modal";
import { AttachmentImage } from "@/components/media/image";
import { Button } from "@/components/ui/button";
import { Footer } from "@/components/ui/footer";
import { useAction } from "@/hooks/use-action";
import { useLayoutSize } from "@/hooks/use-layout-size";
import { useServices } from "@/hooks/use-services";
import { useAppDispatch } from "@/hooks/use-store";
import { FULL_CROP_AREA } from "@/lib/domain/crop";
import { fitSize, type Size } from "@/lib/domain/geometry";
import type { LocalImage } from "@/lib/domain/local-media";
import { saveImage } from "@/lib/store/media/attachment-thunks";

interface CropEditorProps {
  image: LocalImage;
  onSave: (image: LocalImage) => void;
  onClose: () => void;
}

export function CropEditor({ image, onSave, onClose }: CropEditorProps) {
  const dispatch = useAppDispatch();
  const { fileStore } = useServices();
  const [availableSize, handleLayout] = useLayoutSize();
  const [rotationDegrees, setRotationDegrees] = useState(0);
  const [cropArea, setCropArea] = useState(FULL_CROP_AREA);

  const rotateSize = (size: Size) =>
    rotationDegrees % 180 === 0 ? size : { width: size.height, height: size.width };
  const frame = availableSize && fitSize(rotateSize(image), availableSize);

  function rotateImage() {
    setRotationDegrees((rotationDegrees + 90) % 360);
    setCropArea(FULL_CROP_AREA);
  }

  const save = useAction(async () => {
    if (rotationDegrees !== 0 || cropArea !== FULL_CROP_AREA) {
      onSave(
        await dispatch(saveImage(fileStore.getUri(image.path), { rotationDegrees, cropArea })),
      );
    }
    onClose();
  });

  return (
    <DarkModal title="Crop photo" caption="Drag the corners to fit" onClose={onClose}>
      {/* The side margins keep the handles out of Android's back gesture. */}
      <View className="mx-12 my-7 flex-1 items-center justify-center" onLayout={handleLayout}>
        {frame && (
          <View className="items-center justify-center" style={frame}>
            <View
              className="absolute bg-white"
              style={[rotateSize(frame), { transform: [{ rotate: `${rotationDegrees}deg` }] }]}
            >
              <AttachmentImage image={image} />
            </View>
            <CropOverlay
              area={cropArea}
              frameWidth={frame.width}
              frameHeight={frame.height}
              onChange={setCropArea}
            />
          </View>
        )}
      </View>
      <Footer>
        <View className="flex-row gap-2.5">
          <Button
            label="Rotate"
            icon="refresh"
            variant="secondary"
            className="flex-1"
            onPress={rotateImage}
          />
          <Button label="Done" className="flex-1" isBusy={save.isBusy} onPress={save.run} />
        </View>
      </Footer>
    </DarkModal>
  );
}
