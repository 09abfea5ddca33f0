import type { PropsWithChildren } from "react";
import { View } from "react-native";

import { mergeClasses } from "@/components/ui/class-names";
import { Gradient } from "@/components/ui/gradient";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import type { IconName, IconStyle } from "@/constants/icons";

const BADGE_POSITIONS = ["-left-6 top-3", "-right-6 top-8", "-bottom-2 -left-1"];

interface StatusMessageProps extends PropsWithChildren {
  icon: IconName;
  /** Up to three small icons around the main one. */
  badges?: IconStyle[];
  title: string;
  message: string;
}

/** An illustrated empty, error or waiting state. `children` say what to do next. */
export function StatusMessage({ icon, badges = [], title, message, children }: StatusMessageProps) {
  return (
    <View className="grow items-center justify-center gap-3 px-3 py-10">
      <View
        aria-hidden
        className="mb-3 h-[150px] w-[150px] items-center justify-center rounded-full bg-accent-soft"
      >
        <Gradient className="h-[76px] w-[76px] -rotate-6 items-center justify-center rounded-3xl">
          <Icon name={icon} size={38} color="white" />
        </Gradient>
        {badges.slice(0, BADGE_POSITIONS.length).map((badge, index) => (
          <View
            key={index}
            className={mergeClasses(
              "absolute h-touch w-touch items-center justify-center rounded-tile border border-border bg-background",
              BADGE_POSITIONS[index],
            )}
          >
            <Icon name={badge.icon} color={badge.color} />
          </View>
        ))}
      </View>
      <Text role="heading" variant="title" className="max-w-[280px] text-center">
        {title}
      </Text>
      <Text color="muted" className="mb-1 max-w-[310px] text-center">
        {message}
      </Text>
      {children}
    </View>
  );
}
