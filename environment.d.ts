/// <reference types="nativewind/types" />

declare module "*.png" {
  const assetId: number;
  export default assetId;
}

declare namespace NodeJS {
  interface ProcessEnv {
    CHROMIUM_PATH?: string;
    EXPO_PUBLIC_API_URL?: string;
    EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID?: string;
    EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID?: string;
  }
}

interface FormData {
  /** React Native's file part, which the DOM's types lack. */
  append(name: string, value: { uri: string; name: string; type: string }): void;
}
