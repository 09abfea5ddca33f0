import { DrawingCanvas } from "@/components/drawing/drawing-canvas";
import { AttachmentPreview } from "@/components/media/attachment-preview";
import { ImageList } from "@/components/media/image-list";
import { OverlayButton } from "@/components/ui/overlay-button";
import { useDrawingEditor } from "@/hooks/use-drawing-editor";
import type { LocalImage } from "@/lib/domain/local-media";
import type { ImageResponse } from "@/lib/generated/types.gen";

interface MarkablePageProps {
  image: ImageResponse;
  markedImage: LocalImage | undefined;
  onMark: (markedImage: LocalImage) => void;
}

/** A page of a submission. Marks go on a copy, so the student's photo stays as it is. */
export function MarkablePage({ image, markedImage, onMark }: MarkablePageProps) {
  const editor = useDrawingEditor(image.id, markedImage);
  const controls = image.isAvailable && (
    <OverlayButton icon="brush" label="Mark up" onPress={editor.open} />
  );
  return (
    <>
      {markedImage ? (
        <AttachmentPreview image={markedImage} controls={controls} />
      ) : (
        <ImageList images={[image]} label="Page" controls={controls} />
      )}
      {editor.session && (
        <DrawingCanvas
          photos={[image]}
          session={editor.session}
          isBackgroundFixed
          onSave={onMark}
        />
      )}
    </>
  );
}
