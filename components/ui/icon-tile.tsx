import { View } from "react-native";

import { Icon } from "@/components/ui/icon";
import { Tint } from "@/components/ui/tint";
import type { IconStyle } from "@/constants/icons";

export function IconTile({ icon, color }: IconStyle) {
  return (
    <View className="h-touch w-touch items-center justify-center overflow-hidden rounded-tile">
      <Tint color={color} />
      <Icon name={icon} size={21} color={color} />
    </View>
  );
}
