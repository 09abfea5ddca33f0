import type { PropsWithChildren } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

export function Footer({ children }: PropsWithChildren) {
  const insets = useSafeAreaInsets();
  return (
    <View className="border-t border-border bg-background" style={{ paddingBottom: insets.bottom }}>
      <View className="gap-2 px-gutter py-3">{children}</View>
    </View>
  );
}
