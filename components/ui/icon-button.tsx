import { Pressable, View } from "react-native";

import { mergeClasses } from "@/components/ui/class-names";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import type { IconName } from "@/constants/icons";

const MAX_BADGE_COUNT = 99;

const VARIANTS = {
  bordered: { classes: "rounded-tile border border-border bg-surface", color: "foreground" },
  selected: { classes: "rounded-tile bg-accent-soft", color: "accent" },
  plain: { classes: "", color: "muted" },
  primary: { classes: "rounded-full bg-primary", color: "white" },
  danger: { classes: "rounded-full bg-danger", color: "white" },
} as const;

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  badgeCount?: number;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = "bordered",
  badgeCount = 0,
  isDisabled = false,
}: IconButtonProps) {
  const { classes, color } = VARIANTS[variant];
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={mergeClasses(
        "h-touch w-touch items-center justify-center active:opacity-70",
        classes,
        isDisabled && "opacity-40",
      )}
    >
      <Icon name={icon} color={color} />
      {badgeCount > 0 && (
        <View className="absolute -right-1.5 -top-1.5 min-w-[22px] items-center rounded-full border-2 border-background bg-danger px-1 py-px">
          <Text variant="badge" color="white" maxFontSizeMultiplier={1}>
            {badgeCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : badgeCount}
          </Text>
        </View>
      )}
    </Pressable>
  );
}
