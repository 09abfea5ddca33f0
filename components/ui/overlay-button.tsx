import { Pressable, View } from "react-native";

import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import type { IconName } from "@/constants/icons";

interface OverlayButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
}

/** A dark pill that stays legible on top of an image. */
export function OverlayButton({ icon, label, onPress }: OverlayButtonProps) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      className="min-h-touch justify-center active:opacity-70"
    >
      <View className="flex-row items-center gap-1.5 rounded-full bg-black/80 px-3 py-1.5">
        <Icon name={icon} size={14} color="white" />
        <Text variant="caption" color="white" className="font-bold">
          {label}
        </Text>
      </View>
    </Pressable>
  );
}
