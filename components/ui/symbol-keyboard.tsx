import { useState } from "react";
import { Pressable, ScrollView, View } from "react-native";

import { Chip } from "@/components/ui/chip";
import { IconButton } from "@/components/ui/icon-button";
import { Text } from "@/components/ui/text";
import type { SymbolGroup } from "@/constants/symbols";
import type { useSymbolInput } from "@/hooks/use-symbol-input";

type SymbolInput = ReturnType<typeof useSymbolInput>;

export function SymbolKeyboard({ groups, input }: { groups: SymbolGroup[]; input: SymbolInput }) {
  const [groupIndex, setGroupIndex] = useState(0);
  if (!input.isKeyboardOpen) return null;
  return (
    <View className="gap-1 rounded-control border border-border bg-surface px-2 pb-2">
      <View className="flex-row items-center">
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          contentContainerClassName="gap-1.5 py-1"
        >
          {groups.map(({ name }, index) => (
            <Chip
              key={name}
              label={name}
              isSelected={index === groupIndex}
              onPress={() => setGroupIndex(index)}
            />
          ))}
        </ScrollView>
        <IconButton
          icon="backspace-outline"
          label="Backspace"
          variant="plain"
          onPress={input.deleteBackward}
        />
      </View>
      <View className="-m-[3px] flex-row flex-wrap">
        {groups[groupIndex]?.keys.map(({ label, text }) => (
          <Pressable
            key={label}
            role="button"
            onPress={() => input.insertText(text)}
            className="min-w-[16.66%] p-[3px] active:opacity-70"
          >
            <View className="min-h-touch items-center justify-center rounded-xl border border-border bg-background px-2">
              <Text variant="heading" className="font-semibold">
                {label}
              </Text>
            </View>
          </Pressable>
        ))}
      </View>
    </View>
  );
}

export function SymbolToggle({ input }: { input: SymbolInput }) {
  return (
    <Pressable
      role="button"
      aria-label="Maths symbols"
      aria-expanded={input.isKeyboardOpen}
      onPress={input.toggleKeyboard}
      className="h-touch w-touch items-center justify-center active:opacity-70"
    >
      <Text variant="heading" color={input.isKeyboardOpen ? "accent" : "muted"}>
        √x
      </Text>
    </Pressable>
  );
}
