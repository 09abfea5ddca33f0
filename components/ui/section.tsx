import type { PropsWithChildren } from "react";
import { View } from "react-native";

import { Text } from "@/components/ui/text";

export function Section({ title, children }: PropsWithChildren<{ title: string }>) {
  return (
    <View className="gap-2.5 pt-1">
      <Text role="heading" variant="overline">
        {title}
      </Text>
      {children}
    </View>
  );
}
