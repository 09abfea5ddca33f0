import type { DeviceServices, SystemControls, TokenStore } from "@/lib/device/device-services";
import AsyncStorage from "@react-native-async-storage/async-storage";

import { DateTimePicker } from "@/dev/browser/date-time-picker";
import { createBrowserFileStore } from "@/dev/browser/file-store";
import { createFakePushSender } from "@/dev/fake-push-sender";

const TOKEN_KEY = "auth_token";

const tokenStore: TokenStore = {
  readToken: () => AsyncStorage.getItem(TOKEN_KEY),
  saveToken: (token) => AsyncStorage.setItem(TOKEN_KEY, token),
  deleteToken: () => AsyncStorage.removeItem(TOKEN_KEY),
};

const system: SystemControls = {
  openSettings: () => window.alert("On a phone, this opens the system settings."),
  setThemePreference: (preference) => {
    document.documentElement.style.colorScheme =
      preference === "system" ? "light dark" : preference;
  },
  // A computer's screen stays on long enough.
  setKeepAwake: () => undefined,
};

/** Replaces the services whose Expo modules do not work in a browser. */
export async function createBrowserStandIns(): Promise<Partial<DeviceServices>> {
  return {
    tokenStore,
    system,
    DateTimePicker,
    pushSender: createFakePushSender(
      window.location.search === "?deny-notifications" ? "denied" : "undetermined",
    ),
    fileStore: await createBrowserFileStore(),
  };
}
