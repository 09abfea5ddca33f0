import { useState } from "react";
import { type Control, type FieldPath, type FieldValues, useController } from "react-hook-form";
import { type TextInputProps, View } from "react-native";

import { mergeClasses } from "@/components/ui/class-names";
import { Field } from "@/components/ui/field";
import { SymbolKeyboard, SymbolToggle } from "@/components/ui/symbol-keyboard";
import { TextInput } from "@/components/ui/text-input";
import type { SymbolGroup } from "@/constants/symbols";
import { useSymbolInput } from "@/hooks/use-symbol-input";
import { countCharacters, formatNumber } from "@/lib/domain/text";

interface TextFieldProps<Values extends FieldValues, Output> extends TextInputProps {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  label: string;
  isLabelHidden?: boolean;
  hint?: string;
  /** Shows a counter. Longer text is kept and refused on submit, so a paste is never cut. */
  characterLimit?: number;
  symbolGroups?: SymbolGroup[];
}

export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  isLabelHidden = false,
  hint,
  characterLimit,
  symbolGroups,
  ...inputProps
}: TextFieldProps<Values, Output>) {
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name });
  const [isFocused, setIsFocused] = useState(false);
  const text = String(value);
  const symbolInput = useSymbolInput(text, onChange);
  const counter = characterLimit
    ? `${formatNumber(countCharacters(text))}/${formatNumber(characterLimit)}`
    : undefined;

  return (
    <Field
      label={isLabelHidden ? undefined : label}
      annotation={counter}
      hint={hint}
      error={error?.message}
    >
      <View
        className={mergeClasses(
          "flex-row items-end rounded-control border border-border bg-surface",
          isFocused && "border-primary bg-background",
          error && "border-error",
        )}
      >
        <TextInput
          ref={ref}
          aria-label={label}
          value={text}
          onChangeText={onChange}
          onFocus={() => {
            setIsFocused(true);
            symbolInput.closeKeyboard();
          }}
          onBlur={() => setIsFocused(false)}
          textAlignVertical={inputProps.multiline ? "top" : "center"}
          className={mergeClasses(
            "min-h-[50px] px-stack py-3",
            inputProps.multiline && "max-h-60 min-h-[104px] leading-[22px]",
            symbolGroups && "pr-0",
          )}
          {...symbolInput.inputProps}
          {...inputProps}
        />
        {symbolGroups && (
          <View className="p-[3px]">
            <SymbolToggle input={symbolInput} />
          </View>
        )}
      </View>
      {symbolGroups && <SymbolKeyboard groups={symbolGroups} input={symbolInput} />}
    </Field>
  );
}
