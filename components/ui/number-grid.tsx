import { Pressable, View } from "react-native";

import { mergeClasses } from "@/components/ui/class-names";
import { Text } from "@/components/ui/text";

interface NumberGridProps {
  /** Precedes each number when it is read aloud. */
  label: string;
  min: number;
  max: number;
  value: number | undefined;
  onChange: (value: number) => void;
}

export function NumberGrid({ label, min, max, value, onChange }: NumberGridProps) {
  const numbers = Array.from({ length: max - min + 1 }, (_, index) => min + index);
  return (
    <View role="radiogroup" className="-m-1 flex-row flex-wrap">
      {numbers.map((number) => (
        <Pressable
          key={number}
          role="radio"
          aria-label={`${label} ${number}`}
          aria-checked={number === value}
          onPress={() => onChange(number)}
          className="w-[16.66%] p-1 active:opacity-70"
        >
          <View
            className={mergeClasses(
              "min-h-touch items-center justify-center rounded-tile border",
              number === value ? "border-primary bg-primary" : "border-border bg-background",
            )}
          >
            <Text color={number === value ? "white" : "foreground"} className="font-bold">
              {number}
            </Text>
          </View>
        </Pressable>
      ))}
    </View>
  );
}
