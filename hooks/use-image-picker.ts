import { useRoute } from "@react-navigation/native";
import { useEffect, useEffectEvent } from "react";

import { useAction } from "@/hooks/use-action";
import { selectPickerRoute } from "@/hooks/use-picker-route-restoration";
import { useServices } from "@/hooks/use-services";
import { useAppStore } from "@/hooks/use-store";
import { draftKeys } from "@/lib/domain/draft-keys";
import { toFailure } from "@/lib/domain/failure";
import type { LocalImage } from "@/lib/domain/local-media";
import { formatCount } from "@/lib/domain/text";
import { draftCleared, draftSaved } from "@/lib/store/drafts-slice";
import { saveImage } from "@/lib/store/media/attachment-thunks";
import { compressionToggled } from "@/lib/store/media/uploads-slice";
import { errorToastShown } from "@/lib/store/toast-slice";

export type ImageSource = "camera" | "gallery";

/** Picks up to `maxCount` images, compresses them and passes them to `onPick`. */
export function useImagePicker(maxCount: number, onPick: (images: LocalImage[]) => void) {
  const { imagePicker } = useServices();
  const store = useAppStore();
  const { dispatch } = store;
  const { name, params } = useRoute();

  async function launchPicker(source: ImageSource): Promise<string[]> {
    const uris =
      source === "camera"
        ? await imagePicker.takePhoto()
        : await imagePicker.pickFromGallery(maxCount);
    if (uris !== "unavailable") return uris;
    dispatch(errorToastShown("Samjho can’t use the camera, so pick from your gallery."));
    return imagePicker.pickFromGallery(maxCount);
  }

  async function recoverUris(launchedAt: number): Promise<string[]> {
    const uris = await imagePicker.takePendingResult(launchedAt);
    if (uris.length === 0) {
      dispatch(
        errorToastShown("Your phone closed Samjho before the photo was added. Add it again."),
      );
    }
    return uris;
  }

  /** One at a time, because each is decoded at full size. A file that fails is skipped. */
  async function saveImages(uris: string[]): Promise<void> {
    const images = [];
    dispatch(compressionToggled(true));
    for (const uri of uris.slice(0, maxCount)) {
      try {
        images.push(await dispatch(saveImage(uri)));
      } catch (error) {
        dispatch(errorToastShown(toFailure(error).message));
      }
    }
    dispatch(compressionToggled(false));
    if (uris.length > maxCount) {
      dispatch(errorToastShown(`There was room for only ${formatCount(maxCount, "photo")}.`));
    }
    if (images.length > 0) onPick(images);
  }

  const { run, isBusy } = useAction(async (getUris: () => Promise<string[]>) => {
    // Android may end the app behind the picker. The next start then returns to this route.
    const content = JSON.stringify({ name, params, launchedAt: Date.now() });
    dispatch(draftSaved({ key: draftKeys.pickerRoute, content }));
    await saveImages(await getUris().finally(() => dispatch(draftCleared(draftKeys.pickerRoute))));
  });

  const resumePicker = useEffectEvent(() => {
    const route = selectPickerRoute(store.getState());
    if (route?.name === name) run(() => recoverUris(route.launchedAt));
  });
  useEffect(() => resumePicker(), []);

  return { pickImages: (source: ImageSource) => run(() => launchPicker(source)), isBusy };
}
