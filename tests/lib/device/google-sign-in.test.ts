import { Platform } from "react-native";

import { createGoogleSignIn } from "@/lib/device/expo/google-sign-in";

const mockPrompt = jest.fn();

jest.mock("expo-application", () => ({ applicationId: "app.samjho.mobile" }));
jest.mock("expo-auth-session", () => ({
  AuthRequest: jest.fn(() => ({ codeVerifier: "verifier", promptAsync: mockPrompt })),
  exchangeCodeAsync: jest.fn(),
}));

const { exchangeCodeAsync } = jest.requireMock<{ exchangeCodeAsync: jest.Mock }>(
  "expo-auth-session",
);

beforeEach(() => {
  Object.assign(process.env, {
    EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID: "ios-client",
    EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID: "android-client",
  });
  mockPrompt.mockResolvedValue({ type: "success", params: { code: "code" } });
});

it("is absent when only the other platform has a client id", () => {
  Object.assign(process.env, { [`EXPO_PUBLIC_GOOGLE_${Platform.OS.toUpperCase()}_CLIENT_ID`]: "" });

  expect(createGoogleSignIn()).toBeNull();
});

it("exchanges the code with the PKCE verifier for an ID token", async () => {
  exchangeCodeAsync.mockResolvedValue({ idToken: "id-token" });

  expect(await createGoogleSignIn()?.requestIdToken()).toBe("id-token");
  expect(exchangeCodeAsync).toHaveBeenCalledWith(
    {
      clientId: `${Platform.OS}-client`,
      redirectUri: "app.samjho.mobile:/oauthredirect",
      code: "code",
      extraParams: { code_verifier: "verifier" },
    },
    expect.anything(),
  );
});

it.each(["cancel", "dismiss"])("returns no token on %s", async (type) => {
  mockPrompt.mockResolvedValue({ type });

  expect(await createGoogleSignIn()?.requestIdToken()).toBeNull();
});

it("reports a failed exchange in the user's words", async () => {
  exchangeCodeAsync.mockRejectedValue(new Error("invalid_grant"));

  await expect(createGoogleSignIn()?.requestIdToken()).rejects.toMatchObject({
    failure: { code: "google_sign_in" },
  });
});
