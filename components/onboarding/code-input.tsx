import { TextInput, View } from "react-native";

import { mergeClasses } from "@/components/ui/class-names";
import { Field } from "@/components/ui/field";
import { Text } from "@/components/ui/text";
import { CODE_LENGTH, normalizeCode } from "@/lib/domain/forms/sign-in-forms";

interface CodeInputProps {
  value: string;
  error: string | undefined;
  onChange: (code: string) => void;
}

/** One invisible input over the boxes, so that paste and the system's autofill work. */
export function CodeInput({ value, error, onChange }: CodeInputProps) {
  return (
    <Field error={error}>
      <View>
        <View aria-hidden className="flex-row gap-2">
          {Array.from({ length: CODE_LENGTH }, (_, index) => (
            <View
              key={index}
              className={mergeClasses(
                "h-[60px] flex-1 items-center justify-center rounded-control border border-border bg-surface",
                index === value.length && "border-primary",
                error && "border-error",
              )}
            >
              <Text variant="title">{value[index]}</Text>
            </View>
          ))}
        </View>
        <TextInput
          aria-label="Code"
          value={value}
          onChangeText={(text) => onChange(normalizeCode(text))}
          autoFocus
          caretHidden
          inputMode="numeric"
          autoComplete="one-time-code"
          // iOS sends no touches to a view whose opacity is below 0.01.
          className="absolute inset-0 text-transparent opacity-[0.02]"
        />
      </View>
    </Field>
  );
}
