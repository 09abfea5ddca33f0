import type { ComponentType, PropsWithChildren } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { Provider as StoreProvider } from "react-redux";

import { ErrorBoundary } from "@/app/error-boundary";
import { RootNavigator } from "@/app/navigation/root-navigator";
import { StartupGate } from "@/app/startup-gate";
import { ThemeProvider } from "@/app/theme-provider";
import { Toast } from "@/components/ui/toast";
import { ServicesContext } from "@/hooks/use-services";
import { useToastEffects } from "@/hooks/use-toast-effects";
import { watchDeviceStatus } from "@/lib/store/device/device-status";
import { restoreThemePreference } from "@/lib/store/device/theme-thunks";
import { restoreSession } from "@/lib/store/session/session-thunks";
import { createStore } from "@/lib/store/store";
import type { AppServices } from "@/lib/store/types";

/**
 * Starts the store and returns the root component, whose `children` are drawn above every screen.
 * The store lives outside React because Android remounts the root when it recreates the activity.
 */
export function createApp(services: AppServices): ComponentType<PropsWithChildren> {
  const store = createStore(services);
  watchDeviceStatus(store.dispatch);
  void store.dispatch(restoreThemePreference());
  void store.dispatch(restoreSession());

  return function App({ children }) {
    return (
      <ServicesContext value={services}>
        <StoreProvider store={store}>
          <GestureHandlerRootView>
            <SafeAreaProvider>
              <KeyboardProvider>
                <ThemeProvider>
                  <StartupGate>
                    <ErrorBoundary>
                      <RootNavigator>{children}</RootNavigator>
                    </ErrorBoundary>
                    <RootToast />
                  </StartupGate>
                </ThemeProvider>
              </KeyboardProvider>
            </SafeAreaProvider>
          </GestureHandlerRootView>
        </StoreProvider>
      </ServicesContext>
    );
  };
}

/** Each modal draws the toast too, but its effects must run only once. */
function RootToast() {
  useToastEffects();
  return <Toast position="bottom" />;
}
