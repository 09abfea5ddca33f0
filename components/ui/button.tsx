import { Pressable } from "react-native";

import { mergeClasses } from "@/components/ui/class-names";
import { Icon } from "@/components/ui/icon";
import { Spinner } from "@/components/ui/spinner";
import { Text } from "@/components/ui/text";
import type { IconName } from "@/constants/icons";
import { useIsOnline } from "@/hooks/use-is-online";

const VARIANTS = {
  primary: { classes: "bg-primary", color: "white" },
  secondary: { classes: "border border-border bg-background", color: "foreground" },
  soft: { classes: "bg-accent-soft", color: "accent" },
  danger: { classes: "bg-danger", color: "white" },
  inverse: { classes: "bg-white", color: "gradient-start" },
  link: { classes: "min-w-touch px-1", color: "accent" },
} as const;

/** Stays legible, because the label of a disabled button can carry the reason. */
const DISABLED_STYLE = { classes: "border border-border bg-surface", color: "muted" } as const;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  size?: "regular" | "small";
  icon?: IconName;
  isBusy?: boolean;
  isDisabled?: boolean;
  /** Disables the button while offline. Show an `OfflineHint` near it. */
  needsConnection?: boolean;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = "primary",
  size = "regular",
  icon,
  isBusy = false,
  isDisabled = false,
  needsConnection = false,
  className,
}: ButtonProps) {
  const isOnline = useIsOnline();
  const isUnavailable = isDisabled || (needsConnection && !isOnline);
  const { classes, color } =
    isUnavailable && variant !== "link" ? DISABLED_STYLE : VARIANTS[variant];
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isBusy}
      disabled={isUnavailable || isBusy}
      onPress={() => onPress()}
      className={mergeClasses(
        "flex-row items-center justify-center gap-2 px-4 py-1 active:opacity-70",
        size === "small" ? "min-h-touch rounded-tile" : "min-h-control rounded-control",
        classes,
        isUnavailable && variant === "link" && "opacity-40",
        className,
      )}
    >
      {isBusy ? <Spinner color={color} /> : icon && <Icon name={icon} size={18} color={color} />}
      <Text
        variant={size === "small" ? "label" : "heading"}
        color={color}
        className="shrink text-center font-bold"
      >
        {label}
      </Text>
    </Pressable>
  );
}
