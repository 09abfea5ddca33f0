import { notificationAsync, NotificationFeedbackType } from "expo-haptics";
import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";

import { useAppDispatch, useAppSelector } from "@/hooks/use-store";
import { toastHidden } from "@/lib/store/toast-slice";

const EFFECTS_BY_TONE = {
  success: { haptic: NotificationFeedbackType.Success, durationMs: 3_000 },
  error: { haptic: NotificationFeedbackType.Error, durationMs: 6_000 },
};

/** Gives each toast its haptic and its announcement, and hides it after a while. */
export function useToastEffects(): void {
  const dispatch = useAppDispatch();
  const toast = useAppSelector((state) => state.toast.current);
  useEffect(() => {
    if (!toast) return;
    const { haptic, durationMs } = EFFECTS_BY_TONE[toast.tone];
    void notificationAsync(haptic);
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => dispatch(toastHidden()), durationMs);
    return () => clearTimeout(timer);
  }, [toast, dispatch]);
}
