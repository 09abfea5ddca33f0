import type { ComponentType } from "react";

import type { CropArea } from "@/lib/domain/crop";
import type { Size } from "@/lib/domain/geometry";
import type { NotificationResponse } from "@/lib/generated/types.gen";
import type { ColorScheme } from "@/theme.config";

/** What the app needs from the phone. The entry point hands in the implementations. */
export interface DeviceServices {
  tokenStore: TokenStore;
  fileStore: FileStore;
  imagePicker: ImagePicker;
  imageEditor: ImageEditor;
  pushSender: PushSender;
  /** Null where this build has no Google client id. */
  googleSignIn: GoogleSignIn | null;
  system: SystemControls;
  DateTimePicker: ComponentType<DateTimePickerProps>;
}

export interface TokenStore {
  readToken: () => Promise<string | null>;
  saveToken: (token: string) => Promise<void>;
  deleteToken: () => Promise<void>;
}

interface StoredFile {
  path: string;
  byteCount: number;
  modifiedAt: number;
}

/** Every `path` is relative to the document directory. */
export interface FileStore {
  getUri: (path: string) => string;
  /** Returns null if the file does not exist. */
  getByteCount: (path: string) => number | null;
  listFiles: (directory: string) => StoredFile[];
  copyFile: (sourceUri: string, path: string) => Promise<void>;
  downloadFile: (url: string, path: string, headers: Record<string, string>) => Promise<void>;
  readText: (path: string) => Promise<string>;
  writeText: (path: string, text: string) => void;
  appendFilePart: (form: FormData, field: string, path: string, mime: string) => void;
  deleteFile: (path: string) => void;
  deleteDirectory: (directory: string) => void;
  /** Deletes the originals of picked, edited and recorded files. */
  clearMediaCache: () => void;
}

/** Each function returns file URIs, and none if the user cancels. */
export interface ImagePicker {
  /** Returns "unavailable" if the camera is denied or missing. */
  takePhoto: () => Promise<string[] | "unavailable">;
  pickFromGallery: (maxCount: number) => Promise<string[]>;
  /** Returns the result of the picker, opened at `launchedAt`, behind which Android ended the app. */
  takePendingResult: (launchedAt: number) => Promise<string[]>;
}

export interface ImageEdits {
  format: "jpeg" | "png";
  rotationDegrees?: number;
  /** Relative to the rotated image. */
  cropArea?: CropArea;
}

export interface ImageEditor {
  /** Re-encodes `uri` into a temporary file, with a longest side of at most 1600 px. */
  editImage: (uri: string, edits: ImageEdits) => Promise<Size & { uri: string }>;
}

export type PushPermission = "granted" | "denied" | "undetermined";

export interface PushSender {
  getPermission: () => Promise<PushPermission>;
  /** Asks for the permission if the user has not decided yet. */
  register: () => Promise<PushPermission>;
  send: (notification: NotificationResponse) => Promise<void>;
  dismissAll: () => Promise<void>;
  /** Reports each press once, including the one that started the app. Returns an unsubscriber. */
  subscribeToPresses: (listener: (notification: NotificationResponse) => void) => () => void;
}

export interface GoogleSignIn {
  /** Returns null if the user cancels. */
  requestIdToken: () => Promise<string | null>;
}

export type ThemePreference = ColorScheme | "system";

export interface SystemControls {
  openSettings: () => void;
  setThemePreference: (preference: ThemePreference) => void;
  setKeepAwake: (isEnabled: boolean) => void;
}

export interface DateTimePickerProps {
  mode: "date" | "time";
  value: Date;
  onChange: (value: Date) => void;
  onClose: () => void;
}
