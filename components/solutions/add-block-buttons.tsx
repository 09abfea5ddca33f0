import { View } from "react-native";

import { DrawingCanvas } from "@/components/drawing/drawing-canvas";
import { ImageSourceButtons } from "@/components/media/image-source-buttons";
import { Button } from "@/components/ui/button";
import { useDisclosure } from "@/hooks/use-disclosure";
import { useDrawingEditor } from "@/hooks/use-drawing-editor";
import { type ImageSource, useImagePicker } from "@/hooks/use-image-picker";
import type { BlockDraft } from "@/lib/domain/forms/solution-form";
import type { ImageResponse } from "@/lib/generated/types.gen";

interface AddBlockButtonsProps {
  doubtId: string;
  photos: ImageResponse[];
  remainingCount: number;
  onAdd: (blocks: BlockDraft[]) => void;
}

export function AddBlockButtons({ doubtId, photos, remainingCount, onAdd }: AddBlockButtonsProps) {
  const editor = useDrawingEditor(doubtId);
  const sourceChoice = useDisclosure();
  const picker = useImagePicker(remainingCount, (images) =>
    onAdd(images.map((image) => ({ type: "image", image }))),
  );

  function pickImages(source: ImageSource) {
    sourceChoice.close();
    picker.pickImages(source);
  }

  const buttonProps = { variant: "soft", size: "small", className: "grow px-3" } as const;
  return (
    <View className="gap-2">
      <View className="flex-row flex-wrap gap-2">
        <Button
          label="Text"
          icon="text"
          onPress={() => onAdd([{ type: "text", text: "" }])}
          {...buttonProps}
        />
        <Button
          label="Image"
          icon="image-outline"
          isBusy={picker.isBusy}
          onPress={sourceChoice.toggle}
          {...buttonProps}
        />
        <Button label="Add drawing" icon="brush-outline" onPress={editor.open} {...buttonProps} />
      </View>
      {sourceChoice.isOpen && <ImageSourceButtons onSelect={pickImages} />}
      {editor.session && (
        <DrawingCanvas
          photos={photos}
          session={editor.session}
          onSave={(image) => onAdd([{ type: "drawing", image }])}
        />
      )}
    </View>
  );
}
