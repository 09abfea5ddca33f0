import { StatusBar } from "expo-status-bar";
import { type PropsWithChildren, useEffect } from "react";
import { useColorScheme } from "react-native";

import { ThemeScope } from "@/components/ui/theme-scope";
import { useServices } from "@/hooks/use-services";
import { useAppSelector } from "@/hooks/use-store";
import { ColorSchemeContext } from "@/hooks/use-theme";

export function ThemeProvider({ children }: PropsWithChildren) {
  const { system } = useServices();
  const preference = useAppSelector((state) => state.device.themePreference);
  const systemScheme = useColorScheme() === "dark" ? "dark" : "light";
  const scheme = preference === "system" ? systemScheme : preference;

  // Native dialogs follow the preference too.
  useEffect(() => system.setThemePreference(preference), [system, preference]);

  return (
    <ColorSchemeContext value={scheme}>
      <StatusBar style={scheme === "dark" ? "light" : "dark"} />
      <ThemeScope>{children}</ThemeScope>
    </ColorSchemeContext>
  );
}
