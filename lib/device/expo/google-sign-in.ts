import { applicationId } from "expo-application";
import { AuthRequest, exchangeCodeAsync } from "expo-auth-session";
import { Platform } from "react-native";

import type { GoogleSignIn } from "@/lib/device/device-services";
import { type Failure, FailureError } from "@/lib/domain/failure";

const DISCOVERY = {
  authorizationEndpoint: "https://accounts.google.com/o/oauth2/v2/auth",
  tokenEndpoint: "https://oauth2.googleapis.com/token",
};

const GOOGLE_FAILURE: Failure = {
  kind: "transient",
  code: "google_sign_in",
  message: "Google sign-in didn’t work. Try again or use your email.",
};

export function createGoogleSignIn(): GoogleSignIn | null {
  const clientId = Platform.select({
    ios: process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID,
    android: process.env.EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID,
  });
  if (!clientId || !applicationId) return null;
  const redirectUri = `${applicationId}:/oauthredirect`;
  return {
    requestIdToken: () =>
      requestIdToken(clientId, redirectUri).catch((cause: unknown) => {
        throw new FailureError(GOOGLE_FAILURE, { cause });
      }),
  };
}

async function requestIdToken(clientId: string, redirectUri: string): Promise<string | null> {
  const request = new AuthRequest({
    clientId,
    redirectUri,
    scopes: ["openid", "email"],
    // Families share phones, so the last account is never assumed.
    extraParams: { prompt: "select_account" },
  });
  const result = await request.promptAsync(DISCOVERY);
  if (!("params" in result)) return null;
  const { code, error } = result.params;
  if (result.type === "error" || !code || !request.codeVerifier) {
    throw new Error(`Google authorization failed: ${String(error)}`);
  }
  const { idToken } = await exchangeCodeAsync(
    { clientId, redirectUri, code, extraParams: { code_verifier: request.codeVerifier } },
    DISCOVERY,
  );
  if (!idToken) throw new Error("Google's token response has no id_token.");
  return idToken;
}
