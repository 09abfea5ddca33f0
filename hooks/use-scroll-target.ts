import { createContext, type RefObject, use, useRef } from "react";
import type { View } from "react-native";

/** Scrolls the surrounding `ScrollBody` to `view`. */
export const ScrollToViewContext = createContext<((view: View) => void) | null>(null);

/** Returns a ref for a view, and a function that scrolls the screen to that view. */
export function useScrollTarget(): [RefObject<View | null>, () => void] {
  const scrollToView = use(ScrollToViewContext);
  const targetRef = useRef<View>(null);
  function scrollToTarget() {
    if (targetRef.current) scrollToView?.(targetRef.current);
  }
  return [targetRef, scrollToTarget];
}
