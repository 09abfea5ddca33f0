import { View } from "react-native";

import { IconCaption } from "@/components/ui/icon-caption";
import { useIsOnline } from "@/hooks/use-is-online";

/** Says why a button with `needsConnection` is disabled. `action` completes the sentence. */
export function OfflineHint({ action }: { action: string }) {
  if (useIsOnline()) return null;
  return (
    <View className="flex-row justify-center">
      <IconCaption icon="cloud-offline-outline" text={`Connect to the internet to ${action}.`} />
    </View>
  );
}
