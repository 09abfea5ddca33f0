import { Pressable, View } from "react-native";

import { mergeClasses } from "@/components/ui/class-names";
import { Text } from "@/components/ui/text";

interface SegmentedControlProps<Value> {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value>({
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  return (
    <View role="radiogroup" className="flex-row rounded-tile border border-border bg-surface">
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            className={mergeClasses(
              "min-h-touch min-w-touch shrink grow p-0.5 active:opacity-70",
              // More segments fit only if each is as wide as its label needs.
              options.length === 2 && "basis-0",
            )}
          >
            <View
              className={mergeClasses(
                "grow items-center justify-center rounded-xl border",
                isSelected ? "border-border bg-background" : "border-surface bg-surface",
              )}
            >
              <Text
                variant="label"
                color={isSelected ? "foreground" : "muted"}
                numberOfLines={1}
                adjustsFontSizeToFit
              >
                {option.label}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
