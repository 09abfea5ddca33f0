import type Ionicons from "@expo/vector-icons/Ionicons";

import type { ColorName } from "@/theme.config";

export type IconName = keyof typeof Ionicons.glyphMap;

export interface IconStyle {
  icon: IconName;
  color: ColorName;
}
