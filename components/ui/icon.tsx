import Ionicons from "@expo/vector-icons/Ionicons";

import type { IconName } from "@/constants/icons";
import { useTheme } from "@/hooks/use-theme";
import type { ColorName } from "@/theme.config";

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

export function Icon({ name, size = 20, color = "foreground" }: IconProps) {
  const { colors } = useTheme();
  return <Ionicons aria-hidden name={name} size={size} color={colors[color]} />;
}
