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
  return (
    <NativeModal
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
