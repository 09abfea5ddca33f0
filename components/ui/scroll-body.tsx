import type { PropsWithChildren, ReactNode } from "react";
import { View } from "react-native";
import { KeyboardAwareScrollView, KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Footer } from "@/components/ui/footer";

/** Keeps the focused input clear of the footer, which rides on the keyboard. */
export const KEYBOARD_CLEARANCE = 130;

/** A screen's scrolling content, with its main action in a footer above the keyboard. */
export function ScrollBody({ footer, children }: PropsWithChildren<{ footer?: ReactNode }>) {
  const insets = useSafeAreaInsets();
  return (
    <>
      <KeyboardAwareScrollView
        tabIndex={0}
        bottomOffset={KEYBOARD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ flexGrow: 1, paddingBottom: footer ? 0 : insets.bottom }}
      >
        <View className="grow gap-stack px-gutter pb-6 pt-1.5">{children}</View>
      </KeyboardAwareScrollView>
      {footer && (
        <KeyboardStickyView offset={{ opened: insets.bottom }}>
          <Footer>{footer}</Footer>
        </KeyboardStickyView>
      )}
    </>
  );
}
