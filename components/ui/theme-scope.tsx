import { vars } from "nativewind";
import type { PropsWithChildren } from "react";
import { View } from "react-native";

import { useTheme } from "@/hooks/use-theme";
import { themeColors } from "@/theme.config";

const THEME_VARIABLES = {
  light: buildVariables(themeColors.light),
  dark: buildVariables(themeColors.dark),
};

/** Supplies the variables behind the colour classes. The content of each `Modal` needs its own. */
export function ThemeScope({ children }: PropsWithChildren) {
  const { scheme } = useTheme();
  return (
    <View className="flex-1" style={THEME_VARIABLES[scheme]}>
      {children}
    </View>
  );
}

function buildVariables(colors: Record<string, string>) {
  const toChannels = (hex: string) =>
    [1, 3, 5].map((index) => parseInt(hex.slice(index, index + 2), 16)).join(" ");
  return vars(
    Object.fromEntries(
      Object.entries(colors).map(([name, hex]) => [`--color-${name}`, toChannels(hex)]),
    ),
  );
}
