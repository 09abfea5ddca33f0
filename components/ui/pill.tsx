import { View } from "react-native";

import { mergeClasses } from "@/components/ui/class-names";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { type Tone, TONES } from "@/components/ui/tones";
import type { IconName } from "@/constants/icons";

export interface PillProps {
  label: string;
  tone: Tone;
  icon?: IconName;
}

export function Pill({ label, tone, icon }: PillProps) {
  const { classes, color } = TONES[tone];
  return (
    <View className={mergeClasses("flex-row items-center gap-1 rounded-full px-2 py-1", classes)}>
      {icon && <Icon name={icon} size={13} color={color} />}
      <Text variant="badge" color={color}>
        {label}
      </Text>
    </View>
  );
}
