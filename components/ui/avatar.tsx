import { View } from "react-native";

import { Text } from "@/components/ui/text";
import { Tint } from "@/components/ui/tint";
import { getInitials } from "@/lib/domain/text";

const COLORS = ["sky", "pink", "accent"] as const;

export function Avatar({ name }: { name: string }) {
  const color = COLORS[name.length % COLORS.length] ?? "accent";
  return (
    <View
      aria-hidden
      className="h-touch w-touch items-center justify-center overflow-hidden rounded-full"
    >
      <Tint color={color} />
      <Text variant="heading" color={color} maxFontSizeMultiplier={1}>
        {getInitials(name)}
      </Text>
    </View>
  );
}
