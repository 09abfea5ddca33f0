import { View } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Icon } from "@/components/ui/icon";
import { SlideIn } from "@/components/ui/slide-in";
import { Text } from "@/components/ui/text";
import { useAppSelector } from "@/hooks/use-store";

/** Clears a header above, or a tab bar or footer below. */
const EDGE_OFFSET = 88;

export function Toast({ position }: { position: "top" | "bottom" }) {
  const toast = useAppSelector((state) => state.toast.current);
  const insets = useSafeAreaInsets();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  if (!toast) return null;
  const isSuccess = toast.tone === "success";
  const offset =
    position === "top" || isKeyboardVisible
      ? { top: insets.top + EDGE_OFFSET }
      : { bottom: insets.bottom + EDGE_OFFSET };
  return (
    <View className="pointer-events-none absolute inset-x-gutter" style={offset}>
      <SlideIn key={toast.message}>
        <View
          role="alert"
          className="flex-row items-center gap-2.5 rounded-control bg-toast p-stack"
        >
          <Icon
            name={isSuccess ? "checkmark-circle" : "alert-circle"}
            color={isSuccess ? "toast-success" : "toast-error"}
          />
          <Text variant="label" color="white" className="flex-1">
            {toast.message}
          </Text>
        </View>
      </SlideIn>
    </View>
  );
}
