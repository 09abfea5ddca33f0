import { type PropsWithChildren, type ReactNode, useRef } from "react";
import { View } from "react-native";
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
  KeyboardStickyView,
} from "react-native-keyboard-controller";
import { useReducedMotion } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Footer } from "@/components/ui/footer";
import { ScrollToViewContext } from "@/hooks/use-scroll-target";

/** Keeps the focused input clear of the footer, which moves up with the keyboard. */
export const KEYBOARD_CLEARANCE = 130;
const SCROLL_MARGIN = 6;

/** A screen's scrolling content, with its main action in a footer above the keyboard. */
export function ScrollBody({ footer, children }: PropsWithChildren<{ footer?: ReactNode }>) {
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const contentRef = useRef<View>(null);

  function scrollToView(view: View) {
    if (!contentRef.current) return;
    view.measureLayout(contentRef.current, (_x, y) =>
      scrollRef.current?.scrollTo({ y: y - SCROLL_MARGIN, animated: !isMotionReduced }),
    );
  }

  return (
    <>
      <KeyboardAwareScrollView
        ref={scrollRef}
        tabIndex={0}
        bottomOffset={KEYBOARD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ flexGrow: 1, paddingBottom: footer ? 0 : insets.bottom }}
      >
        <View ref={contentRef} className="grow gap-stack px-gutter pb-6 pt-1.5">
          <ScrollToViewContext value={scrollToView}>{children}</ScrollToViewContext>
        </View>
      </KeyboardAwareScrollView>
      {footer && (
        <KeyboardStickyView offset={{ opened: insets.bottom }}>
          <Footer>{footer}</Footer>
        </KeyboardStickyView>
      )}
    </>
  );
}
