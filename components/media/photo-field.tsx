import { useEffect, useEffectEvent, useState } from "react";
import { Pressable, View } from "react-native";

import { CropEditor } from "@/components/media/crop-editor";
import { AttachmentImage } from "@/components/media/image";
import { UploadOverlay } from "@/components/media/upload-overlay";
import { Field } from "@/components/ui/field";
import { Icon } from "@/components/ui/icon";
import { Spinner } from "@/components/ui/spinner";
import { Text } from "@/components/ui/text";
import type { IconName } from "@/constants/icons";
import { useImagePicker } from "@/hooks/use-image-picker";
import { LIMITS } from "@/lib/domain/limits";
import type { LocalImage } from "@/lib/domain/local-media";

interface PhotoFieldProps {
  value: LocalImage[];
  onChange: (images: LocalImage[]) => void;
  shouldOpenCamera?: boolean;
}

export function PhotoField({ value: images, onChange, shouldOpenCamera = false }: PhotoFieldProps) {
  const remainingCount = LIMITS.imageCount - images.length;
  const { pickImages, isBusy } = useImagePicker(remainingCount, (picked) =>
    onChange([...images, ...picked]),
  );
  const [imageToCrop, setImageToCrop] = useState<LocalImage | null>(null);

  const openCameraOnMount = useEffectEvent(() => {
    if (shouldOpenCamera && remainingCount > 0) pickImages("camera");
  });
  useEffect(() => openCameraOnMount(), []);

  return (
    <Field
      label="Photos"
      annotation={`${images.length}/${LIMITS.imageCount}`}
      hint={images.length > 0 ? "Tap a photo to crop or rotate it." : undefined}
    >
      <View className="-m-1 flex-row flex-wrap">
        {images.map((image, index) => (
          <PhotoTile
            key={image.clientId}
            image={image}
            number={index + 1}
            onCrop={() => setImageToCrop(image)}
            onRemove={() => onChange(images.filter((other) => other !== image))}
          />
        ))}
        {remainingCount > 0 && (
          <>
            <SourceTile
              icon="camera-outline"
              label="Camera"
              isBusy={isBusy}
              onPress={() => pickImages("camera")}
            />
            <SourceTile
              icon="images-outline"
              label="Gallery"
              isBusy={isBusy}
              onPress={() => pickImages("gallery")}
            />
          </>
        )}
      </View>
      {imageToCrop && (
        <CropEditor
          image={imageToCrop}
          onSave={(cropped) =>
            onChange(
              images.map((image) => (image.clientId === imageToCrop.clientId ? cropped : image)),
            )
          }
          onClose={() => setImageToCrop(null)}
        />
      )}
    </Field>
  );
}

interface PhotoTileProps {
  image: LocalImage;
  number: number;
  onCrop: () => void;
  onRemove: () => void;
}

function PhotoTile({ image, number, onCrop, onRemove }: PhotoTileProps) {
  return (
    <View className="aspect-square w-1/4 p-1">
      <View className="flex-1 overflow-hidden rounded-tile border border-border bg-white">
        <Pressable
          role="button"
          aria-label={`Crop photo ${number}`}
          onPress={onCrop}
          className="flex-1 active:opacity-70"
        >
          <AttachmentImage image={image} fit="cover" />
        </Pressable>
        <UploadOverlay file={image} />
      </View>
      <Pressable
        role="button"
        aria-label={`Remove photo ${number}`}
        onPress={onRemove}
        className="absolute -right-3 -top-3 h-touch w-touch items-center justify-center active:opacity-70"
      >
        <View className="rounded-full border-2 border-background bg-toast p-1">
          <Icon name="close" size={14} color="white" />
        </View>
      </Pressable>
    </View>
  );
}

interface SourceTileProps {
  icon: IconName;
  label: string;
  isBusy: boolean;
  onPress: () => void;
}

function SourceTile({ icon, label, isBusy, onPress }: SourceTileProps) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isBusy}
      onPress={onPress}
      className="aspect-square w-1/4 p-1 active:opacity-70"
    >
      <View className="flex-1 items-center justify-center gap-1 rounded-tile border border-dashed border-accent">
        {isBusy ? <Spinner /> : <Icon name={icon} size={22} color="accent" />}
        <Text variant="badge" color="accent">
          {label}
        </Text>
      </View>
    </Pressable>
  );
}
