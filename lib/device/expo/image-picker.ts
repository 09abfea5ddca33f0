import { Directory, File, Paths } from "expo-file-system";
import {
  getPendingResultAsync,
  type ImagePickerResult,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from "expo-image-picker";

import type { ImagePicker } from "@/lib/device/device-services";
import { PICKER_CACHE_DIRECTORY } from "@/lib/device/expo/cache-directories";

export const imagePicker: ImagePicker = {
  async takePhoto() {
    const permission = await requestCameraPermissionsAsync();
    if (!permission.granted) return "unavailable";
    try {
      return listUris(await launchCameraAsync({ mediaTypes: ["images"] }));
    } catch {
      // Android rejects when no camera app is installed.
      return "unavailable";
    }
  },

  async pickFromGallery(maxCount) {
    const result = await launchImageLibraryAsync({
      mediaTypes: ["images"],
      allowsMultipleSelection: maxCount > 1,
      selectionLimit: maxCount,
    });
    return listUris(result);
  },

  async takePendingResult(launchedAt) {
    const result = await getPendingResultAsync();
    return result && "canceled" in result ? listUris(result) : listCachedPhotos(launchedAt);
  },
};

function listUris(result: ImagePickerResult): string[] {
  return result.canceled ? [] : result.assets.map((asset) => asset.uri);
}

/** No pending result survives a killed process, but the camera has written its file by then. */
function listCachedPhotos(launchedAt: number): string[] {
  const directory = new Directory(Paths.cache, PICKER_CACHE_DIRECTORY);
  return (directory.exists ? directory.list() : [])
    .filter((entry) => entry instanceof File)
    .filter((file) => file.size > 0 && (file.lastModified ?? 0) >= launchedAt)
    .map((file) => file.uri);
}
