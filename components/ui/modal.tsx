import { useIsFocused } from "@react-navigation/native";
import type { PropsWithChildren } from "react";
import { Modal as NativeModal } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";

import { ThemeScope } from "@/components/ui/theme-scope";
import { Toast } from "@/components/ui/toast";

interface ModalProps extends PropsWithChildren {
  label: string;
  /** Called by Android's back button. */
  onClose: () => void;
}

/** A window above the navigator, shown while it is mounted. No swipe-back gesture reaches it. */
export function Modal({ label, onClose, children }: ModalProps) {
  // A pressed notification can push another screen while the modal is open.
  const isScreenFocused = useIsFocused();
  return (
    <NativeModal
      visible={isScreenFocused}
      aria-label={label}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      <GestureHandlerRootView>
        <ThemeScope>
          {children}
          <Toast position="top" />
        </ThemeScope>
      </GestureHandlerRootView>
    </NativeModal>
  );
}
