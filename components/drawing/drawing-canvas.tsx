import { skipToken } from "@reduxjs/toolkit/query/react";
import { useCallback, useReducer, useRef, useState } from "react";
import { View } from "react-native";
import { captureRef, releaseCapture } from "react-native-view-shot";

import { BackgroundPicker } from "@/components/drawing/background-picker";
import { BrushToolbar } from "@/components/drawing/brush-toolbar";
import { CanvasPage } from "@/components/drawing/canvas-page";
import { RemoteImage } from "@/components/media/remote-image";
import { Button } from "@/components/ui/button";
import { Confirmation } from "@/components/ui/confirmation";
import { ModalHeader } from "@/components/ui/header";
import { IconButton } from "@/components/ui/icon-button";
import { Modal } from "@/components/ui/modal";
import { OverlayButton } from "@/components/ui/overlay-button";
import { Screen } from "@/components/ui/screen";
import { SheetOverlay } from "@/components/ui/sheet";
import { useAction } from "@/hooks/use-action";
import { useAppStateListener } from "@/hooks/use-app-state-listener";
import { useDisclosure } from "@/hooks/use-disclosure";
import type { CanvasSession } from "@/hooks/use-drawing-editor";
import { useLayoutSize } from "@/hooks/use-layout-size";
import { useAppDispatch } from "@/hooks/use-store";
import { type Brush, getPageSize, INK_WIDTHS, type Stroke } from "@/lib/domain/drawing/drawing";
import { createHistory, reduceHistory } from "@/lib/domain/drawing/history";
import { INITIAL_VIEWPORT } from "@/lib/domain/drawing/viewport";
import { fitSize } from "@/lib/domain/geometry";
import type { LocalImage } from "@/lib/domain/local-media";
import type { ImageResponse } from "@/lib/generated/types.gen";
import { saveDrawing } from "@/lib/store/media/attachment-thunks";
import { downloadsApi } from "@/lib/store/media/downloads-api";
import { inkColors } from "@/theme.config";

interface DrawingCanvasProps {
  photos: ImageResponse[];
  session: CanvasSession;
  /** Draws on the first of `photos`, without the choice of another page. */
  isBackgroundFixed?: boolean;
  onSave: (drawing: LocalImage) => void;
}

export function DrawingCanvas({
  photos,
  session: { initialContent, isRestored, writeBackup, close },
  isBackgroundFixed = false,
  onSave,
}: DrawingCanvasProps) {
  const initialPhotoId = isBackgroundFixed ? photos[0]?.id : initialContent.photoId;
  const dispatch = useAppDispatch();
  const pageRef = useRef<View>(null);
  const discardSheet = useDisclosure();
  const [availableSize, handleLayout] = useLayoutSize();
  const [{ strokes, undoStack, redoStack }, updateHistory] = useReducer(
    reduceHistory,
    initialContent.strokes,
    createHistory,
  );
  const [brush, setBrush] = useState<Brush>({
    tool: "pen",
    color: initialPhotoId ? inkColors.Red : inkColors.Black,
    width: INK_WIDTHS.Medium,
  });
  const [viewport, setViewport] = useState(INITIAL_VIEWPORT);
  const [photoId, setPhotoId] = useState(initialPhotoId);

  const photo = photos.find(({ id }) => id === photoId);
  const { currentData: photoUri } = downloadsApi.useGetMediaUriQuery(
    photo ? { mediaId: photo.id, variant: "image" } : skipToken,
  );
  const isPageReady = !photo || photoUri !== undefined;
  const pageSize = getPageSize(photo);

  const addStroke = useCallback((stroke: Stroke) => updateHistory({ type: "stroke", stroke }), []);
  const resetZoom = () => setViewport(INITIAL_VIEWPORT);
  const hasUnsavedChanges = isRestored || undoStack.length > 0;
  const requestClose = hasUnsavedChanges ? discardSheet.open : close;

  // The system may end the app while it is in the background.
  useAppStateListener((appState) => {
    if (appState !== "active" && hasUnsavedChanges) writeBackup({ photoId, strokes });
  });

  const save = useAction(async () => {
    resetZoom();
    await new Promise(requestAnimationFrame);
    const capture = await captureRef(pageRef, { format: "png" });
    try {
      // iOS returns a bare path.
      const uri = capture.startsWith("/") ? `file://${capture}` : capture;
      onSave(await dispatch(saveDrawing(uri, { version: 1, ...pageSize, strokes }, photo?.id)));
      close();
    } finally {
      releaseCapture(capture);
    }
  });

  return (
    <Modal label="Drawing canvas" onClose={requestClose}>
      <Screen
        header={
          <ModalHeader onClose={requestClose}>
            <IconButton
              icon="arrow-undo-outline"
              label="Undo"
              isDisabled={undoStack.length === 0}
              onPress={() => updateHistory({ type: "undo" })}
            />
            <IconButton
              icon="arrow-redo-outline"
              label="Redo"
              isDisabled={redoStack.length === 0}
              onPress={() => updateHistory({ type: "redo" })}
            />
            <IconButton
              icon="trash-outline"
              label="Clear"
              isDisabled={strokes.length === 0}
              onPress={() => updateHistory({ type: "clear" })}
            />
            <Button
              label="Save"
              size="small"
              isBusy={save.isBusy}
              isDisabled={strokes.length === 0 || !isPageReady}
              onPress={save.run}
            />
          </ModalHeader>
        }
      >
        <View className="flex-1 bg-surface">
          {!isBackgroundFixed && photos.length > 0 && (
            <BackgroundPicker
              photos={photos}
              photoId={photo?.id}
              onChange={(id) => {
                setPhotoId(id);
                resetZoom();
              }}
            />
          )}
          <View className="m-3 flex-1 items-center justify-center" onLayout={handleLayout}>
            {photo && !isPageReady && <RemoteImage mediaId={photo.id} />}
            {availableSize && isPageReady && (
              <View className="absolute rounded-[13px] border border-border">
                <CanvasPage
                  pageRef={pageRef}
                  frame={fitSize(pageSize, availableSize)}
                  pageHeight={pageSize.height}
                  photoUri={photoUri}
                  strokes={strokes}
                  brush={brush}
                  viewport={viewport}
                  onViewportChange={setViewport}
                  onStroke={addStroke}
                />
              </View>
            )}
            {viewport.zoom > 1 && (
              <View className="absolute right-2 top-0">
                <OverlayButton icon="contract" label="Fit page" onPress={resetZoom} />
              </View>
            )}
          </View>
        </View>
        <BrushToolbar brush={brush} onChange={setBrush} />
      </Screen>
      {discardSheet.isOpen && (
        <SheetOverlay onClose={discardSheet.close}>
          <Confirmation
            icon="brush"
            title="Leave without saving?"
            message="What you just drew will be lost."
            confirmLabel="Discard changes"
            onConfirm={close}
            onClose={discardSheet.close}
          />
        </SheetOverlay>
      )}
    </Modal>
  );
}
