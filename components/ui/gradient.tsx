import { LinearGradient } from "expo-linear-gradient";
import { StyleSheet, View, type ViewProps } from "react-native";

import { mergeClasses } from "@/components/ui/class-names";
import { useTheme } from "@/hooks/use-theme";

export function Gradient({ className, children, ...props }: ViewProps) {
  const { colors } = useTheme();
  return (
    <View className={mergeClasses("overflow-hidden bg-gradient-start", className)} {...props}>
      <LinearGradient
        colors={[colors["gradient-start"], colors["gradient-end"]]}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={StyleSheet.absoluteFill}
      />
      {children}
    </View>
  );
}
