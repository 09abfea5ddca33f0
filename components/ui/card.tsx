import type { PropsWithChildren } from "react";
import { Pressable, View } from "react-native";

import { mergeClasses } from "@/components/ui/class-names";

const CARD_CLASSES = "gap-2.5 rounded-card border border-border bg-surface p-stack";

interface CardProps extends PropsWithChildren {
  className?: string;
  /** Makes the whole card one button, so it must hold no other. */
  onPress?: () => void;
}

export function Card({ className, onPress, children }: CardProps) {
  if (!onPress) return <View className={mergeClasses(CARD_CLASSES, className)}>{children}</View>;
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      className={mergeClasses(CARD_CLASSES, "active:opacity-70", className)}
    >
      {children}
    </Pressable>
  );
}
