import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";

import {
  CancelButton,
  ClaimButton,
  ReasonButton,
} from "@/components/doubt-detail/transition-buttons";
import { Button } from "@/components/ui/button";
import { OfflineHint } from "@/components/ui/offline-hint";
import { Text } from "@/components/ui/text";
import { useCurrentUser } from "@/hooks/use-current-user";
import { useNow } from "@/hooks/use-now";
import { getShortName } from "@/lib/domain/text";
import { formatInterval } from "@/lib/domain/time-format";
import type { DoubtAction, DoubtResponse } from "@/lib/generated/types.gen";

const ONLINE_ACTIONS: DoubtAction[] = ["claim", "cancel", "release", "reopen"];
/** A longer name would wrap the chat button's label. */
const MAX_NAME_LENGTH = 12;

export function DoubtFooter({ doubt }: { doubt: DoubtResponse }) {
  const { id: doubtId, chatId, studentId, studentName, subjectId, reopenExpiresAt } = doubt;
  const navigation = useNavigation();
  const now = useNow();
  const isExpert = useCurrentUser().role === "expert";
  const isAllowed = (action: DoubtAction) => doubt.allowedActions.includes(action);
  const onlineAction = ONLINE_ACTIONS.find(isAllowed);

  return (
    <>
      {onlineAction && <OfflineHint action={`${onlineAction} this doubt`} />}
      {isAllowed("reopen") && reopenExpiresAt !== null && (
        <Text variant="caption" className="text-center">
          Still stuck? You have {formatInterval(now, reopenExpiresAt)} to reopen this.
        </Text>
      )}
      <View className="flex-row gap-2.5">
        {isAllowed("claim") && <ClaimButton doubtId={doubtId} />}
        {isAllowed("cancel") && <CancelButton doubtId={doubtId} />}
        {isAllowed("release") && (
          <ReasonButton doubtId={doubtId} action="release" label="Release" className="grow" />
        )}
        {isAllowed("reopen") && (
          <ReasonButton
            doubtId={doubtId}
            action="reopen"
            label="Mark unresolved / Reopen"
            className="flex-[100] px-2"
          />
        )}
        {isExpert && doubt.status === "solved" && (
          <Button
            label="Set homework"
            variant="secondary"
            className="grow"
            onPress={() =>
              navigation.navigate("SetHomework", { studentId, studentName, subjectId })
            }
          />
        )}
        {chatId !== null && (
          <Button
            label={formatChatLabel(doubt, !isExpert && !isAllowed("reopen"))}
            icon="chatbubble"
            variant={isAllowed("publish") ? "soft" : "primary"}
            className="shrink grow"
            onPress={() => navigation.navigate("Chat", { chatId }, { pop: true })}
          />
        )}
      </View>
      {isAllowed("publish") && (
        <Button
          label="Compose Solution"
          icon="create"
          onPress={() => navigation.navigate("ComposeSolution", { doubtId })}
        />
      )}
    </>
  );
}

function formatChatLabel(
  { expertName, unreadMessageCount }: DoubtResponse,
  hasRoomForName: boolean,
): string {
  const name = hasRoomForName && expertName ? getShortName(expertName) : "";
  const label = name && name.length <= MAX_NAME_LENGTH ? `Chat with ${name}` : "Chat";
  return unreadMessageCount > 0 ? `${label} (${unreadMessageCount})` : label;
}
