import type { PropsWithChildren } from "react";
import { View } from "react-native";

import { mergeClasses } from "@/components/ui/class-names";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { type Tone, TONES } from "@/components/ui/tones";
import type { IconName } from "@/constants/icons";

interface NoticeProps extends PropsWithChildren {
  icon: IconName;
  message: string;
  tone?: Tone;
}

export function Notice({ icon, message, tone = "neutral", children }: NoticeProps) {
  const { classes, color } = TONES[tone];
  return (
    <View
      className={mergeClasses("flex-row items-center gap-2.5 rounded-control px-stack", classes)}
    >
      <Icon name={icon} size={18} color={color} />
      <Text variant="caption" color={color} className="flex-1 py-3 font-semibold">
        {message}
      </Text>
      {children}
    </View>
  );
}
