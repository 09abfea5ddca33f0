import type { Ref } from "react";
import { TextInput as NativeTextInput, type TextInputProps } from "react-native";

import { mergeClasses } from "@/components/ui/class-names";
import { useTheme } from "@/hooks/use-theme";

/** Themed text entry without a frame. */
export function TextInput({
  className,
  ...props
}: TextInputProps & { ref?: Ref<NativeTextInput> }) {
  const { scheme, colors } = useTheme();
  return (
    <NativeTextInput
      placeholderTextColor={colors.muted}
      keyboardAppearance={scheme}
      className={mergeClasses("min-w-0 flex-1 font-regular text-input", className)}
      style={{ color: colors.foreground }}
      {...props}
    />
  );
}
