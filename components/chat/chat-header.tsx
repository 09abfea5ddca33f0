import { useNavigation } from "@react-navigation/native";
import { Pressable } from "react-native";

import { buildPersonOptions } from "@/components/safety/menu-options";
import { Avatar } from "@/components/ui/avatar";
import { BackHeader } from "@/components/ui/header";
import { Icon } from "@/components/ui/icon";
import { OptionsMenu } from "@/components/ui/options-menu";
import { Text } from "@/components/ui/text";
import { getSubjectStyle } from "@/constants/subject-styles";
import { useAppSelector } from "@/hooks/use-store";
import type { ChatResponse } from "@/lib/generated/types.gen";
import type { RootState } from "@/lib/store/types";

export function ChatHeader({ chat }: { chat: ChatResponse }) {
  const navigation = useNavigation();
  const activity = useAppSelector(selectActivityCaption);
  const subjectStyle = getSubjectStyle(chat.subjectId);
  return (
    <>
      <BackHeader
        title={chat.partnerName}
        caption={activity}
        avatar={<Avatar name={chat.partnerName} />}
      >
        <OptionsMenu options={buildPersonOptions(chat.partnerId, chat.partnerName)} />
      </BackHeader>
      <Pressable
        role="button"
        onPress={() => navigation.navigate("DoubtDetail", { doubtId: chat.doubtId }, { pop: true })}
        className="min-h-touch flex-row items-center gap-2 border-y border-border bg-surface px-gutter active:opacity-70"
      >
        <Icon name={subjectStyle.icon} size={16} color={subjectStyle.color} />
        <Text variant="caption" color="foreground" numberOfLines={1} className="flex-1 font-bold">
          {chat.doubtTitle}
        </Text>
        <Icon name="chevron-forward" size={16} />
      </Pressable>
    </>
  );
}

function selectActivityCaption({ chat, device }: RootState): string | undefined {
  if (device.isOnline && !chat.isConnected) return "Connecting…";
  return chat.isPartnerTyping ? "typing…" : undefined;
}
