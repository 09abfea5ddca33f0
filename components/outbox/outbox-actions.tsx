import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { ConfirmationSheet } from "@/components/ui/confirmation";
import { useAction } from "@/hooks/use-action";
import { useDisclosure } from "@/hooks/use-disclosure";
import { useAppDispatch, useAppSelector } from "@/hooks/use-store";
import { useSuccessToast } from "@/hooks/use-success-toast";
import type { OutboxItem } from "@/lib/domain/outbox-item";
import { itemRetried } from "@/lib/store/outbox/outbox-slice";
import { discardOutboxItem, pauseForEditing } from "@/lib/store/outbox/outbox-thunks";

export function OutboxActions({ item }: { item: OutboxItem }) {
  const { content } = item;
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const showSuccess = useSuccessToast();
  const discardSheet = useDisclosure();
  const isSending = useAppSelector((state) => state.outbox.sendingClientId === content.clientId);

  const edit = useAction(async () => {
    if ((await dispatch(pauseForEditing(item))) === "already_sent") {
      showSuccess("Good news: it had already reached us.");
    } else if (content.kind === "doubt") {
      navigation.navigate("AskDoubt", { outboxClientId: content.clientId });
    } else {
      navigation.navigate("SubmitHomework", {
        homeworkId: content.homeworkId,
        outboxClientId: content.clientId,
      });
    }
  });

  const buttonProps = { size: "small", isDisabled: isSending, className: "flex-1 px-1" } as const;
  return (
    <View className="flex-row gap-2">
      {(item.status !== "queued" || item.failureCount > 0) && (
        <Button
          label="Retry"
          icon="refresh"
          variant="soft"
          onPress={() => dispatch(itemRetried(content.clientId))}
          {...buttonProps}
        />
      )}
      <Button
        label="Edit"
        variant="secondary"
        isBusy={edit.isBusy}
        onPress={edit.run}
        {...buttonProps}
      />
      <Button label="Discard" variant="secondary" onPress={discardSheet.open} {...buttonProps} />
      {discardSheet.isOpen && (
        <ConfirmationSheet
          icon="trash"
          title="Discard this?"
          message="It will be deleted from this phone, with its photos."
          confirmLabel="Yes, discard it"
          onConfirm={() => dispatch(discardOutboxItem(content))}
          onClose={discardSheet.close}
        />
      )}
    </View>
  );
}
