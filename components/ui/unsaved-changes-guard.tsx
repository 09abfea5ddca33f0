import { type NavigationAction, useNavigation, usePreventRemove } from "@react-navigation/native";
import { useState } from "react";

import { ConfirmationSheet } from "@/components/ui/confirmation";

/** While `isEnabled`, asks before the screen is left by its button, a swipe or Android's Back. */
export function UnsavedChangesGuard({ isEnabled }: { isEnabled: boolean }) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(isEnabled, ({ data }) => setBlockedAction(data.action));
  if (!blockedAction) return null;
  return (
    <ConfirmationSheet
      icon="create"
      title="Leave without saving?"
      message="Your changes will be lost."
      confirmLabel="Discard changes"
      onConfirm={() => navigation.dispatch(blockedAction)}
      onClose={() => setBlockedAction(null)}
    />
  );
}
