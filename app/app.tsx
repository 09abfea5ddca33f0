import { useState } from "react";
import type { PropsWithChildren } from "react";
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
import { createStore } from "@/lib/store/store";
import type { AppServices } from "@/lib/store/types";

/** `children` are drawn above every screen, inside all providers. */
export function App({ services, children }: PropsWithChildren<{ services: AppServices }>) {
  const [store] = useState(() => createStore(services));
  return (
    <ServicesContext value={services}>
      <StoreProvider store={store}>
        <GestureHandlerRootView>
          <SafeAreaProvider>
            <KeyboardProvider>
              <ThemeProvider>
                <StartupGate>
                  <ErrorBoundary>
                    <RootNavigator />
                  </ErrorBoundary>
                  <Toast position="bottom" />
                  {children}
                </StartupGate>
              </ThemeProvider>
            </KeyboardProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </StoreProvider>
    </ServicesContext>
  );
}
