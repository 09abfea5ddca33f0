import { type ReactNode, useImperativeHandle } from "react";
import {
  type Control,
  type FieldPath,
  type FieldPathValue,
  type FieldValues,
  useController,
} from "react-hook-form";
import { View } from "react-native";

import { Field, type FieldProps } from "@/components/ui/field";
import { useScrollTarget } from "@/hooks/use-scroll-target";

interface Choice<Value> {
  value: Value;
  onChange: (value: Value) => void;
}

interface ChoiceFieldProps<
  Values extends FieldValues,
  Name extends FieldPath<Values>,
  Output,
> extends Omit<FieldProps, "error" | "children"> {
  control: Control<Values, unknown, Output>;
  name: Name;
  children: (choice: Choice<FieldPathValue<Values, Name>>) => ReactNode;
}

/** A form field whose value is picked, not typed. A submit that fails on it scrolls it into view. */
export function ChoiceField<Values extends FieldValues, Name extends FieldPath<Values>, Output>({
  control,
  name,
  children,
  ...props
}: ChoiceFieldProps<Values, Name, Output>) {
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name });
  const [viewRef, scrollToField] = useScrollTarget();
  useImperativeHandle(ref, () => ({ focus: scrollToField }));
  return (
    <View ref={viewRef}>
      <Field error={error?.message} {...props}>
        {children({ value, onChange })}
      </Field>
    </View>
  );
}
