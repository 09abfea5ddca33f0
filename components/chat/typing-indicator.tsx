import { View } from "react-native";

import { useAppSelector } from "@/hooks/use-store";

export function TypingIndicator() {
  if (!useAppSelector((state) => state.chat.isPartnerTyping)) return null;
  return (
    <View
      aria-hidden
      className="mb-2 flex-row gap-1 self-start rounded-card rounded-bl-md border border-border bg-surface p-stack"
    >
      <View className="h-2 w-2 rounded-full bg-muted" />
      <View className="h-2 w-2 rounded-full bg-muted/60" />
      <View className="h-2 w-2 rounded-full bg-muted/30" />
    </View>
  );
}
