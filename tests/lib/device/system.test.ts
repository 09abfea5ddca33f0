import { Appearance } from "react-native";

import { system } from "@/lib/device/expo/system";

const mockWakeLocks = new Set<string>();

jest.mock("expo-keep-awake", () => ({
  activateKeepAwakeAsync: (tag: string) => mockWakeLocks.add(tag),
  deactivateKeepAwake: (tag: string) => mockWakeLocks.delete(tag),
}));

it("releases the wake lock that it took", () => {
  const lockCounts = [true, false].map((isEnabled) => {
    system.setKeepAwake(isEnabled);
    return mockWakeLocks.size;
  });

  expect(lockCounts).toEqual([1, 0]);
});

it("hands the colour scheme back to the system", () => {
  const setColorScheme = jest.spyOn(Appearance, "setColorScheme").mockImplementation();

  system.setThemePreference("system");

  expect(setColorScheme).toHaveBeenCalledWith("unspecified");
});
