import type { ReactNode } from "react";
import { View } from "react-native";

import { Text } from "@/components/ui/text";
import type { ColorName } from "@/theme.config";

interface CardHeadingProps {
  title: string;
  caption: string;
  captionColor?: ColorName;
  leading: ReactNode;
  trailing?: ReactNode;
}

export function CardHeading({ title, caption, captionColor, leading, trailing }: CardHeadingProps) {
  return (
    <View className="flex-row items-center gap-3">
      <View className="self-start">{leading}</View>
      <View className="flex-1 gap-0.5">
        <Text variant="heading" numberOfLines={3}>
          {title}
        </Text>
        <Text variant="caption" color={captionColor}>
          {caption}
        </Text>
      </View>
      {trailing}
    </View>
  );
}
