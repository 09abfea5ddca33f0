import { type PropsWithChildren, useRef, useState } from "react";
import { Pressable, ScrollView, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { KeyboardAvoidingView, KeyboardController } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Modal } from "@/components/ui/modal";
import { SlideIn } from "@/components/ui/slide-in";

const DRAG_THRESHOLD = 8;
const DISMISS_DISTANCE = 80;

interface SheetProps extends PropsWithChildren {
  /** Scrolls to the end when the keyboard opens. */
  hasInputAtEnd?: boolean;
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
export function SheetOverlay({ hasInputAtEnd = false, onClose, children }: SheetProps) {
  const insets = useSafeAreaInsets();
  const scrollRef = useRef<ScrollView>(null);
  const [dragOffset, setDragOffset] = useState(0);
  const drag = Gesture.Pan()
    .activeOffsetY(DRAG_THRESHOLD)
    .runOnJS(true)
    .onUpdate(({ translationY }) => setDragOffset(Math.max(translationY, 0)))
    .onEnd(({ translationY }) => (translationY > DISMISS_DISTANCE ? onClose() : setDragOffset(0)));

  function keepInputVisible() {
    if (hasInputAtEnd && KeyboardController.isVisible()) scrollRef.current?.scrollToEnd();
  }

  return (
    <View
      accessibilityViewIsModal
      className="absolute inset-0 bg-black/60"
      style={{ paddingTop: insets.top }}
    >
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        <Pressable
          role="button"
          aria-label="Dismiss"
          onPress={onClose}
          className="min-h-touch grow"
        />
        <SlideIn>
          <View
            className="shrink rounded-t-sheet border-t border-border bg-background"
            style={{ paddingBottom: insets.bottom, transform: [{ translateY: dragOffset }] }}
          >
            <ScrollView
              ref={scrollRef}
              onLayout={keepInputVisible}
              className="mt-6"
              keyboardShouldPersistTaps="handled"
              contentContainerClassName="gap-stack px-gutter pb-gutter pt-2"
            >
              {children}
            </ScrollView>
            <GestureDetector gesture={drag}>
              <View collapsable={false} className="absolute inset-x-0 h-8 items-center pt-2.5">
                <View className="h-1 w-10 rounded-full bg-border" />
              </View>
            </GestureDetector>
          </View>
        </SlideIn>
      </KeyboardAvoidingView>
    </View>
  );
}
