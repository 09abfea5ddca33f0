import type { DeviceServices } from "@/lib/device/device-services";
import { DateTimePicker } from "@/lib/device/expo/date-time-picker";
import { fileStore } from "@/lib/device/expo/file-store";
import { createGoogleSignIn } from "@/lib/device/expo/google-sign-in";
import { imageEditor } from "@/lib/device/expo/image-editor";
import { imagePicker } from "@/lib/device/expo/image-picker";
import { pushSender } from "@/lib/device/expo/push-sender";
import { system } from "@/lib/device/expo/system";
import { tokenStore } from "@/lib/device/expo/token-store";

export function createExpoServices(): DeviceServices {
  return {
    tokenStore,
    fileStore,
    imagePicker,
    imageEditor,
    pushSender,
    googleSignIn: createGoogleSignIn(),
    system,
    DateTimePicker,
  };
}
