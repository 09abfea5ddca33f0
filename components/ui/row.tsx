import { Children, type PropsWithChildren } from "react";
import { Pressable, type PressableProps, View } from "react-native";

import { Card } from "@/components/ui/card";
import { mergeClasses } from "@/components/ui/class-names";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import type { IconName } from "@/constants/icons";

interface RowProps extends Omit<PressableProps, "children" | "onPress">, PropsWithChildren {
  icon: IconName;
  label: string;
  isDestructive?: boolean;
  hasChevron?: boolean;
  onPress: () => void;
}

export function RowGroup({ children }: PropsWithChildren) {
  return (
    <Card className="gap-0 py-0">
      {Children.toArray(children).map((row, index) => (
        <View key={index} className={mergeClasses("border-border", index > 0 && "border-t")}>
          {row}
        </View>
      ))}
    </Card>
  );
}

/** `children` are shown at the row's end. */
export function Row({
  icon,
  label,
  isDestructive = false,
  hasChevron = true,
  onPress,
  children,
  ...props
}: RowProps) {
  const color = isDestructive ? "error" : "foreground";
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      className={mergeClasses(
        "min-h-control flex-row items-center gap-3 py-2 active:opacity-70",
        props.disabled && "opacity-50",
      )}
      {...props}
    >
      <Icon name={icon} color={color} />
      <Text color={color} className="flex-1 font-semibold">
        {label}
      </Text>
      {children}
      {hasChevron && <Icon name="chevron-forward" size={16} color="muted" />}
    </Pressable>
  );
}

export function ToggleRow({ isOn, ...props }: RowProps & { isOn: boolean }) {
  return (
    <Row role="switch" hasChevron={false} aria-checked={isOn} {...props}>
      <View
        className={mergeClasses(
          "w-12 rounded-full p-[3px]",
          isOn ? "items-end bg-primary" : "items-start bg-muted/40",
        )}
      >
        <View className="h-[22px] w-[22px] rounded-full bg-white" />
      </View>
    </Row>
  );
}
