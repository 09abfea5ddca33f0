import { type PropsWithChildren, type ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { useIsOnline } from "@/hooks/use-is-online";

/** The frame of every screen: the top inset, the offline banner and `header`. */
export function Screen({ header, children }: PropsWithChildren<{ header?: ReactNode }>) {
  const insets = useSafeAreaInsets();
  const isOnline = useIsOnline();
  return (
    <View className="flex-1 bg-background" style={{ paddingTop: insets.top }}>
      {!isOnline && (
        <View
          role="status"
          aria-live="polite"
          className="flex-row items-center justify-center gap-2 bg-warning-soft px-3 py-2"
        >
          <Icon name="cloud-offline" size={16} color="warning" />
          <Text variant="caption" color="warning" className="shrink font-semibold">
            You’re offline. We’ll send things when you’re back.
          </Text>
        </View>
      )}
      {header}
      {children}
    </View>
  );
}
