import { execFileSync } from "node:child_process";

import * as z from "zod";

const introspectionSchema = z.object({
  ios: z.object({ infoPlist: z.record(z.string(), z.unknown()) }),
  android: z.object({ permissions: z.array(z.string()) }),
});

// The configuration after every plugin has run.
const { ios, android } = introspectionSchema.parse(
  JSON.parse(
    execFileSync("npx", ["expo", "config", "--type", "introspect", "--json"], { encoding: "utf8" }),
  ),
);

it("declares only the Android permissions that the app uses", () => {
  expect(android.permissions.map((name) => name.replace("android.permission.", "")).sort()).toEqual(
    [
      "INTERNET",
      "MODIFY_AUDIO_SETTINGS",
      "READ_EXTERNAL_STORAGE",
      "RECORD_AUDIO",
      "WRITE_EXTERNAL_STORAGE",
    ],
  );
});

it("explains each iOS permission, and no other", () => {
  expect(
    Object.keys(ios.infoPlist)
      .filter((key) => key.endsWith("UsageDescription"))
      .sort(),
  ).toEqual([
    "NSCameraUsageDescription",
    "NSLocalNetworkUsageDescription",
    "NSMicrophoneUsageDescription",
    "NSPhotoLibraryUsageDescription",
  ]);
});

it("declares no iOS background mode", () => {
  expect(ios.infoPlist.UIBackgroundModes).toBeUndefined();
});
