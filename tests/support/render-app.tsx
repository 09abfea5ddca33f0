import { addEventListener, type NetInfoState } from "@react-native-community/netinfo";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { type ReactElement, useEffect } from "react";
import { AppState, type AppStateStatus, BackHandler, Modal } from "react-native";

import { createApp } from "@/app/app";
import { useAppStore } from "@/hooks/use-store";
import { sessionEnded } from "@/lib/store/session/session-slice";
import type { AppStore } from "@/lib/store/store";
import type { TestDevice } from "@/tests/support/test-device";

const SETTLE_MS = 200;

const appStateListeners = new Set<(state: AppStateStatus) => void>();

const backListeners: Parameters<typeof BackHandler.addEventListener>[1][] = [];
let rootElement: ReactElement;
let runningStore: AppStore | undefined;

export async function renderApp(device: TestDevice): Promise<void> {
  // Stops the previous store's timers and listeners, as the end of the process would.
  runningStore?.dispatch(sessionEnded());
  appStateListeners.clear();
  jest.spyOn(AppState, "addEventListener").mockImplementation((_type, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
  jest.spyOn(BackHandler, "addEventListener").mockImplementation((_type, listener) => {
    backListeners.unshift(listener);
    return { remove: () => backListeners.splice(backListeners.indexOf(listener), 1) };
  });
  const App = createApp(device.createServices());
  rootElement = (
    <App>
      <StoreProbe />
    </App>
  );
  render(rootElement);
  await setOnline(device.isOnline);
}

export async function restartApp(device: TestDevice): Promise<void> {
  screen.unmount();
  await renderApp(device);
}

/** Remounts the root in the same process, as Android does when the font size or language changes. */
export async function recreateActivity(): Promise<void> {
  screen.unmount();
  render(rootElement);
  await advanceTime();
}

/** Lets `durationMs` pass, then lets the renders and requests that it caused finish. */
export async function advanceTime(durationMs = SETTLE_MS): Promise<void> {
  for (const stepMs of [durationMs, 0, 50, 50]) {
    await act(() => jest.advanceTimersByTimeAsync(stepMs));
  }
}

export async function setOnline(isConnected: boolean): Promise<void> {
  const [listener] = jest.mocked(addEventListener).mock.lastCall ?? [];
  act(() => listener?.({ isConnected } as NetInfoState));
  await advanceTime();
}

export async function setAppState(state: AppStateStatus): Promise<void> {
  act(() => appStateListeners.forEach((listener) => listener(state)));
  await advanceTime();
}

/** Presses, in turn, the control that has each of `names` as its label or text. */
export async function pressControls(...names: (string | RegExp)[]): Promise<void> {
  for (const name of names) {
    fireEvent.press(screen.queryAllByLabelText(name).at(-1) ?? screen.getByText(name));
    await advanceTime(0);
  }
}

/** Android's Back goes to the topmost modal, or else to the newest listener that handles it. */
export async function pressHardwareBack(): Promise<void> {
  const modal = screen.UNSAFE_queryAllByType(Modal).findLast(({ props }) => props.visible);
  if (modal) fireEvent(modal, "requestClose");
  else {
    act(
      () =>
        void backListeners.some((listener) =>
          listener({ type: "hardwareBackPress", timeStamp: 0 }),
        ),
    );
  }
  await advanceTime(0);
}

export async function typeText(label: string, text: string): Promise<void> {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime(0);
}

/** Jest has no layout engine, so this gives every view that measures itself a size. */
export async function simulateLayout(): Promise<void> {
  const layout = { x: 0, y: 0, width: 300, height: 400 };
  for (const view of screen.root.findAll(
    ({ type, props }) => typeof type === "string" && Boolean(props.onLayout),
  )) {
    fireEvent(view, "layout", { nativeEvent: { layout } });
  }
  await advanceTime(0);
}

function StoreProbe() {
  const store = useAppStore();
  useEffect(() => {
    runningStore = store;
  }, [store]);
  return null;
}
