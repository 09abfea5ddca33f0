import { addEventListener, configure } from "@react-native-community/netinfo";
import { AppState } from "react-native";

import { connectivityChanged, foregroundChanged } from "@/lib/store/device/device-slice";
import type { AppDispatch } from "@/lib/store/types";

/** Mirrors the network and app state into the store. */
export function watchDeviceStatus(dispatch: AppDispatch): void {
  // By default NetInfo polls a Google address.
  configure({ reachabilityShouldRun: () => false });
  addEventListener(({ isConnected }) => {
    // Null means that the state is not known yet.
    dispatch(connectivityChanged(isConnected !== false));
  });
  AppState.addEventListener("change", (appState) => {
    dispatch(foregroundChanged(appState === "active"));
  });
}
