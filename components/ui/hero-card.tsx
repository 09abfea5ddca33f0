import type { PropsWithChildren } from "react";
import { View } from "react-native";

import { Gradient } from "@/components/ui/gradient";
import { Text } from "@/components/ui/text";

export function HeroCard({
  title,
  caption,
  children,
}: PropsWithChildren<{ title: string; caption: string }>) {
  return (
    <Gradient className="flex-row items-center gap-3 rounded-card p-gutter">
      <View className="flex-1 gap-0.5">
        <Text variant="title" color="white">
          {title}
        </Text>
        <Text variant="caption" color="white">
          {caption}
        </Text>
      </View>
      {children}
    </Gradient>
  );
}
