import { selectionAsync } from "expo-haptics";
import type { PropsWithChildren } from "react";
import { Pressable, ScrollView, View } from "react-native";

import { mergeClasses } from "@/components/ui/class-names";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import type { IconName, IconStyle } from "@/constants/icons";

interface ChipProps {
  label: string;
  onPress: () => void;
  role?: "radio" | "checkbox" | "button";
  isSelected?: boolean;
  iconStyle?: IconStyle;
  trailingIcon?: IconName;
}

export function Chip({
  label,
  onPress,
  role = "radio",
  isSelected = false,
  iconStyle,
  trailingIcon,
}: ChipProps) {
  const color = isSelected ? "white" : "foreground";
  return (
    <Pressable
      role={role}
      aria-label={label}
      aria-checked={role === "button" ? undefined : isSelected}
      onPress={() => {
        void selectionAsync();
        onPress();
      }}
      className="min-h-touch justify-center active:opacity-70"
    >
      <View
        className={mergeClasses(
          "min-h-9 min-w-touch flex-row items-center justify-center gap-1.5 rounded-full border px-3",
          isSelected ? "border-primary bg-primary" : "border-border bg-background",
        )}
      >
        {iconStyle && (
          <Icon name={iconStyle.icon} size={15} color={isSelected ? color : iconStyle.color} />
        )}
        <Text variant="caption" color={color} className="font-bold">
          {label}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} size={15} color={color} />}
      </View>
    </Pressable>
  );
}

/** Chips that wrap onto more lines. */
export function ChipGroup({ children }: PropsWithChildren) {
  return <View className="-my-1 flex-row flex-wrap gap-x-2">{children}</View>;
}

/** One line of chips that scrolls to the screen's edges. */
export function ChipRow({ children }: PropsWithChildren) {
  return (
    <View className="-mx-gutter -my-1">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="items-center gap-2 px-gutter"
      >
        {children}
      </ScrollView>
    </View>
  );
}
