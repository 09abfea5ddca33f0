import { type Control, type UseFieldArrayReturn, useWatch } from "react-hook-form";
import { View } from "react-native";

import { DrawingCanvas } from "@/components/drawing/drawing-canvas";
import { MathText } from "@/components/math/math-text";
import { AttachmentPreview } from "@/components/media/attachment-preview";
import { CropEditor } from "@/components/media/crop-editor";
import { Card } from "@/components/ui/card";
import { ConfirmationSheet } from "@/components/ui/confirmation";
import { IconButton } from "@/components/ui/icon-button";
import { OverlayButton } from "@/components/ui/overlay-button";
import { Section } from "@/components/ui/section";
import { Text } from "@/components/ui/text";
import { TextField } from "@/components/ui/text-field";
import { FORMULA_GROUP, SYMBOL_GROUPS } from "@/constants/symbols";
import { useDisclosure } from "@/hooks/use-disclosure";
import { useDrawingEditor } from "@/hooks/use-drawing-editor";
import type { BlockDraft, SolutionDraft } from "@/lib/domain/forms/solution-form";
import type { LocalImage } from "@/lib/domain/local-media";
import { splitMathText } from "@/lib/domain/math-text";
import type { ImageResponse } from "@/lib/generated/types.gen";

interface BlockEditorProps {
  control: Control<SolutionDraft>;
  blocks: UseFieldArrayReturn<SolutionDraft, "blocks">;
  block: BlockDraft;
  index: number;
  photos: ImageResponse[];
}

export function BlockEditor({ control, blocks, block, index, photos }: BlockEditorProps) {
  const deleteSheet = useDisclosure();
  const number = index + 1;
  return (
    <Card className="gap-0 pt-0.5">
      <View className="-mr-2.5 flex-row items-center">
        <Text variant="overline" className="flex-1">{`${number} · ${block.type}`}</Text>
        <IconButton
          icon="arrow-up"
          label={`Move block ${number} up`}
          variant="plain"
          isDisabled={index === 0}
          onPress={() => blocks.move(index, index - 1)}
        />
        <IconButton
          icon="arrow-down"
          label={`Move block ${number} down`}
          variant="plain"
          isDisabled={number === blocks.fields.length}
          onPress={() => blocks.move(index, index + 1)}
        />
        <IconButton
          icon="trash-outline"
          label={`Delete block ${number}`}
          variant="plain"
          onPress={deleteSheet.open}
        />
      </View>
      {block.type === "text" && <TextBlockEditor control={control} index={index} />}
      {block.type === "image" && (
        <ImageBlockEditor
          image={block.image}
          onChange={(image) => blocks.update(index, { type: "image", image })}
        />
      )}
      {block.type === "drawing" && (
        <DrawingBlockEditor
          image={block.image}
          photos={photos}
          onChange={(image) => blocks.update(index, { type: "drawing", image })}
        />
      )}
      {deleteSheet.isOpen && (
        <ConfirmationSheet
          icon="trash"
          title={`Delete this ${block.type}?`}
          message="It will be removed from your solution."
          confirmLabel="Delete"
          onConfirm={() => blocks.remove(index)}
          onClose={deleteSheet.close}
        />
      )}
    </Card>
  );
}

function TextBlockEditor({ control, index }: Pick<BlockEditorProps, "control" | "index">) {
  const name = `blocks.${index}.text` as const;
  const text = useWatch({ control, name, defaultValue: "" });
  const hasFormula = splitMathText(text).some(({ type }) => type === "formula");
  return (
    <View className="gap-2.5">
      <TextField
        control={control}
        name={name}
        label={`Text of block ${index + 1}`}
        isLabelHidden
        placeholder="Explain this step. Put a formula between $$ and $$."
        multiline
        symbolGroups={[FORMULA_GROUP, ...SYMBOL_GROUPS]}
      />
      {hasFormula && (
        <Section title="The student sees">
          <MathText text={text} />
        </Section>
      )}
    </View>
  );
}

interface MediaBlockEditorProps {
  image: LocalImage;
  onChange: (image: LocalImage) => void;
}

function ImageBlockEditor({ image, onChange }: MediaBlockEditorProps) {
  const editor = useDisclosure();
  return (
    <>
      <AttachmentPreview
        image={image}
        controls={<OverlayButton icon="crop" label="Crop" onPress={editor.open} />}
      />
      {editor.isOpen && <CropEditor image={image} onSave={onChange} onClose={editor.close} />}
    </>
  );
}

function DrawingBlockEditor({
  image,
  photos,
  onChange,
}: MediaBlockEditorProps & { photos: ImageResponse[] }) {
  const editor = useDrawingEditor(image.clientId, image);
  return (
    <>
      <AttachmentPreview
        image={image}
        controls={<OverlayButton icon="pencil" label="Edit" onPress={editor.open} />}
      />
      {editor.session && (
        <DrawingCanvas photos={photos} session={editor.session} onSave={onChange} />
      )}
    </>
  );
}
