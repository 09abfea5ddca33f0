import type { PropsWithChildren } from "react";
import { Pressable, ScrollView, View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Modal } from "@/components/ui/modal";
import { SlideIn } from "@/components/ui/slide-in";

interface SheetProps extends PropsWithChildren {
  onClose: () => void;
}

export function Sheet({ label, ...props }: SheetProps & { label: string }) {
  return (
    <Modal label={label} onClose={props.onClose}>
      <SheetOverlay {...props} />
    </Modal>
  );
}

/** A sheet for use inside a `Modal`. iOS cannot dismiss two nested modals at once. */
export function SheetOverlay({ onClose, children }: SheetProps) {
  const insets = useSafeAreaInsets();
  return (
    <View
      accessibilityViewIsModal
      className="absolute inset-0 bg-black/60"
      style={{ paddingTop: insets.top }}
    >
      <KeyboardAvoidingView behavior="padding" automaticOffset style={{ flex: 1 }}>
        <Pressable
          role="button"
          aria-label="Dismiss"
          onPress={onClose}
          className="min-h-touch grow"
        />
        <SlideIn>
          <View
            className="shrink rounded-t-sheet border-t border-border bg-background"
            style={{ paddingBottom: insets.bottom }}
          >
            <View className="my-2.5 h-1 w-10 self-center rounded-full bg-border" />
            <ScrollView
              keyboardShouldPersistTaps="handled"
              contentContainerClassName="gap-stack px-gutter pb-gutter pt-2"
            >
              {children}
            </ScrollView>
          </View>
        </SlideIn>
      </KeyboardAvoidingView>
    </View>
  );
}
