import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { Appearance, Linking } from "react-native";

import type { SystemControls } from "@/lib/device/device-services";

const KEEP_AWAKE_TAG = "samjho";

export const system: SystemControls = {
  openSettings() {
    void Linking.openSettings();
  },
  setThemePreference(preference) {
    Appearance.setColorScheme(preference === "system" ? "unspecified" : preference);
  },
  setKeepAwake(isEnabled) {
    if (isEnabled) void activateKeepAwakeAsync(KEEP_AWAKE_TAG);
    else void deactivateKeepAwake(KEEP_AWAKE_TAG);
  },
};
