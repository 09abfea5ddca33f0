import type { ExpoConfig } from "expo/config";

const APPLICATION_ID = "app.samjho.mobile";
const BRAND_COLOR = "#4F46E5";
// The image picker's plugin must get the same text, or it removes the microphone permission.
const MICROPHONE_PERMISSION = "Samjho uses the microphone only while you record a voice note.";

const config: ExpoConfig = {
  name: "Samjho",
  slug: "samjho",
  version: "1.0.0",
  // Google redirects to the application id.
  scheme: ["samjho", APPLICATION_ID],
  platforms: ["ios", "android"],
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  icon: "./assets/icon.png",
  ios: {
    bundleIdentifier: APPLICATION_ID,
    buildNumber: "1",
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      NSLocalNetworkUsageDescription: "Samjho needs this when its server is on your own network.",
    },
  },
  android: {
    package: APPLICATION_ID,
    versionCode: 1,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: "./assets/adaptive-icon.png",
      monochromeImage: "./assets/adaptive-icon.png",
      backgroundColor: BRAND_COLOR,
    },
    blockedPermissions: [
      "android.permission.SYSTEM_ALERT_WINDOW",
      "android.permission.RECEIVE_BOOT_COMPLETED",
    ],
  },
  plugins: [
    [
      "expo-splash-screen",
      { image: "./assets/logo.png", imageWidth: 120, backgroundColor: BRAND_COLOR },
    ],
    [
      "expo-audio",
      { microphonePermission: MICROPHONE_PERMISSION, enableBackgroundPlayback: false },
    ],
    [
      "expo-image-picker",
      {
        cameraPermission: "Samjho uses the camera to photograph your questions and homework.",
        photosPermission: "Samjho attaches only the photos that you choose.",
        microphonePermission: MICROPHONE_PERMISSION,
      },
    ],
    ["expo-notifications", { icon: "./assets/notification-icon.png", color: BRAND_COLOR }],
    ["expo-secure-store", { faceIDPermission: false }],
  ],
};

export default config;
