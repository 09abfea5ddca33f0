import { useNavigation } from "@react-navigation/native";
import type { PropsWithChildren, ReactNode } from "react";
import { View } from "react-native";

import { IconButton } from "@/components/ui/icon-button";
import { Text } from "@/components/ui/text";

interface HeaderProps extends PropsWithChildren {
  title?: string;
  caption?: string;
}

/** The header of a tab. `children` are the controls at its end. */
export function LargeHeader({ title, caption, children }: HeaderProps) {
  return (
    <View className="min-h-[72px] flex-row items-center gap-2 px-gutter py-2.5">
      <View className="flex-1 self-end">
        {caption !== undefined && <Text variant="caption">{caption}</Text>}
        <Text role="heading" variant="display" numberOfLines={1}>
          {title}
        </Text>
      </View>
      {children}
    </View>
  );
}

interface BackHeaderProps extends HeaderProps {
  variant?: "back" | "close";
  avatar?: ReactNode;
  /** Defaults to leaving the screen. */
  onBack?: () => void;
}

/** The header of a pushed screen. */
export function BackHeader({ variant = "back", avatar, onBack, ...props }: BackHeaderProps) {
  const navigation = useNavigation();
  const isClose = variant === "close";
  return (
    <CompactHeader
      leading={
        <>
          <IconButton
            icon={isClose ? "close" : "chevron-back"}
            label={isClose ? "Close" : "Back"}
            onPress={onBack ?? (() => navigation.goBack())}
          />
          {avatar}
        </>
      }
      titleVariant={avatar ? "heading" : "header"}
      {...props}
    />
  );
}

export function ModalHeader({ onClose, ...props }: HeaderProps & { onClose: () => void }) {
  return (
    <CompactHeader
      leading={<IconButton icon="close" label="Close" onPress={onClose} />}
      {...props}
    />
  );
}

function CompactHeader({
  leading,
  titleVariant = "header",
  title,
  caption,
  children,
}: HeaderProps & { leading: ReactNode; titleVariant?: "header" | "heading" }) {
  return (
    <View className="flex-row items-center gap-2 px-gutter py-2.5">
      {leading}
      <View className="flex-1 pl-1">
        {title !== undefined && (
          <Text role="heading" variant={titleVariant} numberOfLines={1}>
            {title}
          </Text>
        )}
        {caption !== undefined && (
          <Text variant="caption" numberOfLines={1}>
            {caption}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}
