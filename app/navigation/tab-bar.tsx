import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import { Fragment } from "react";
import { Pressable, View } from "react-native";

import { Gradient } from "@/components/ui/gradient";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import type { IconName } from "@/constants/icons";
import { api } from "@/lib/store/api/api";

interface TabStyle {
  label: string;
  icon: IconName;
  selectedIcon: IconName;
}

const TAB_STYLES: Record<string, TabStyle> = {
  Home: { label: "Doubts", icon: "chatbubbles-outline", selectedIcon: "chatbubbles" },
  Queue: { label: "Queue", icon: "file-tray-full-outline", selectedIcon: "file-tray-full" },
  Assigned: { label: "Assigned", icon: "create-outline", selectedIcon: "create" },
  Homework: { label: "Homework", icon: "document-text-outline", selectedIcon: "document-text" },
  Saved: { label: "Saved", icon: "bookmark-outline", selectedIcon: "bookmark" },
  Analytics: { label: "Analytics", icon: "bar-chart-outline", selectedIcon: "bar-chart" },
  SettingsTab: { label: "Settings", icon: "settings-outline", selectedIcon: "settings" },
};

export function TabBar({
  state,
  navigation,
  insets,
  hasCameraButton,
}: BottomTabBarProps & { hasCameraButton: boolean }) {
  const { data: counts } = api.useGetCountsQuery();
  return (
    <View
      className="flex-row border-t border-border bg-background px-1"
      style={{ paddingBottom: insets.bottom }}
    >
      {state.routes.map(({ key, name }, index) => (
        <Fragment key={key}>
          {hasCameraButton && index === state.routes.length / 2 && (
            <CameraButton
              onPress={() => navigation.navigate("AskDoubt", { shouldOpenCamera: true })}
            />
          )}
          {TAB_STYLES[name] && (
            <TabButton
              {...TAB_STYLES[name]}
              isSelected={index === state.index}
              hasBadge={name === "Homework" && Boolean(counts?.openHomework)}
              onPress={() => navigation.navigate(name)}
            />
          )}
        </Fragment>
      ))}
    </View>
  );
}

interface TabButtonProps extends TabStyle {
  isSelected: boolean;
  hasBadge: boolean;
  onPress: () => void;
}

function TabButton({ label, icon, selectedIcon, isSelected, hasBadge, onPress }: TabButtonProps) {
  const color = isSelected ? "accent" : "muted";
  return (
    // VoiceOver does not announce the `tab` role.
    <Pressable
      role="button"
      aria-label={`${label} tab${hasBadge ? ", needs attention" : ""}`}
      accessibilityState={{ selected: isSelected }}
      onPress={onPress}
      className="min-h-[58px] flex-1 items-center justify-center gap-0.5 active:opacity-70"
    >
      <View>
        <Icon name={isSelected ? selectedIcon : icon} size={23} color={color} />
        {hasBadge && (
          <View className="absolute -right-1 -top-0.5 h-3 w-3 rounded-full border-2 border-background bg-danger" />
        )}
      </View>
      <Text variant="tab" color={color} numberOfLines={1}>
        {label}
      </Text>
    </Pressable>
  );
}

function CameraButton({ onPress }: { onPress: () => void }) {
  return (
    <Pressable
      role="button"
      aria-label="Ask with the camera"
      onPress={onPress}
      className="flex-1 items-center justify-center active:opacity-70"
    >
      <Gradient className="h-12 w-12 items-center justify-center rounded-full">
        <Icon name="camera" size={23} color="white" />
      </Gradient>
    </Pressable>
  );
}
