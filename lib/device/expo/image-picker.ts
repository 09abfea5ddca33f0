import {
  getPendingResultAsync,
  type ImagePickerResult,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from "expo-image-picker";

import type { ImagePicker } from "@/lib/device/device-services";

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

  async takePendingResult() {
    const result = await getPendingResultAsync();
    return result && "canceled" in result ? listUris(result) : [];
  },
};

function listUris(result: ImagePickerResult): string[] {
  return result.canceled ? [] : result.assets.map((asset) => asset.uri);
}
