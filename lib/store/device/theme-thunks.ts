import * as z from "zod";

import type { ThemePreference } from "@/lib/device/device-services";
import { themePreferenceChanged } from "@/lib/store/device/device-slice";
import { readRecord, writeRecord } from "@/lib/store/storage/records";
import type { AppThunk } from "@/lib/store/types";

const THEME_KEY = "device/theme";

export function restoreThemePreference(): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const preference = await readRecord(THEME_KEY, z.enum(["system", "light", "dark"]));
    if (preference) dispatch(themePreferenceChanged(preference));
  };
}

export function saveThemePreference(preference: ThemePreference): AppThunk<Promise<void>> {
  return async (dispatch) => {
    dispatch(themePreferenceChanged(preference));
    await writeRecord(THEME_KEY, preference);
  };
}
