import type { PropsWithChildren } from "react";
import { View } from "react-native";

import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";

export interface FieldProps extends PropsWithChildren {
  label?: string;
  /** Shown at the end of the label's line: a counter or "Optional". */
  annotation?: string;
  hint?: string;
  error?: string;
}

export function Field({ label, annotation, hint, error, children }: FieldProps) {
  return (
    <View className="gap-2">
      {label !== undefined && (
        <View className="flex-row items-baseline justify-between gap-2">
          <Text variant="label">{label}</Text>
          <Text variant="caption">{annotation}</Text>
        </View>
      )}
      {children}
      {error !== undefined && (
        <View role="alert" aria-live="polite" className="flex-row gap-1.5">
          <Icon name="alert-circle" size={18} color="error" />
          <Text variant="label" color="error" className="flex-1">
            {error}
          </Text>
        </View>
      )}
      {error === undefined && hint !== undefined && <Text variant="caption">{hint}</Text>}
    </View>
  );
}
