import { createApiClients } from "@/lib/api/api-clients";
import type { GoogleSignIn } from "@/lib/device/device-services";
import { createExpoServices } from "@/lib/device/expo-services";
import type { AppServices } from "@/lib/store/types";
import Constants from "expo-constants";
import { Platform } from "react-native";

import { createBrowserStandIns } from "@/dev/browser/stand-ins";

const API_PORT = String(process.env.EXPO_PUBLIC_DEV_API_PORT ?? 8000);

/** The dev server's verifier takes an email address as the ID token. */
const googleSignIn: GoogleSignIn = {
  requestIdToken: () => Promise.resolve("google-user@example.com"),
};

export async function createDevServices(): Promise<AppServices> {
  const isBrowser = Platform.OS === "web";
  // The API runs on the computer that serves the bundle.
  const host = isBrowser
    ? window.location.hostname
    : (Constants.expoConfig?.hostUri?.split(":")[0] ?? "localhost");
  return {
    ...createApiClients(`http://${host}:${API_PORT}`),
    ...createExpoServices(),
    ...(isBrowser && (await createBrowserStandIns())),
    googleSignIn,
  };
}
