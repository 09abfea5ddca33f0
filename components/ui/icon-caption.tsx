import { View } from "react-native";

import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import type { IconName } from "@/constants/icons";
import type { ColorName } from "@/theme.config";

interface IconCaptionProps {
  icon: IconName;
  text: string;
  /** Read aloud instead of `text`, where the icon carries part of the meaning. */
  label?: string;
  color?: ColorName;
}

export function IconCaption({ icon, text, label, color = "muted" }: IconCaptionProps) {
  return (
    <View
      accessible
      role={label ? "img" : undefined}
      aria-label={label}
      className="shrink flex-row items-center gap-1"
    >
      <Icon name={icon} size={15} color={color} />
      <Text variant="caption" color={color} className="shrink">
        {text}
      </Text>
    </View>
  );
}
