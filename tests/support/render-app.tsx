import { addEventListener, type NetInfoState } from "@react-native-community/netinfo";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { useEffect } from "react";
import { AppState, type AppStateStatus } from "react-native";

import { App } from "@/app/app";
import { useAppDispatch } from "@/hooks/use-store";
import { sessionEnded } from "@/lib/store/session/session-slice";
import type { TestDevice } from "@/tests/support/test-device";

const SETTLE_MS = 200;

const appStateListeners = new Set<(state: AppStateStatus) => void>();

export async function renderApp(device: TestDevice): Promise<void> {
  jest.spyOn(AppState, "addEventListener").mockImplementation((_type, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
  render(
    <App services={device.createServices()}>
      <StoreTerminator />
    </App>,
  );
  await setOnline(device.isOnline);
}

export async function restartApp(device: TestDevice): Promise<void> {
  screen.unmount();
  await renderApp(device);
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

/** Stops the store's timers on unmount, as the end of the process would. */
function StoreTerminator() {
  const dispatch = useAppDispatch();
  useEffect(() => () => void dispatch(sessionEnded()), [dispatch]);
  return null;
}
