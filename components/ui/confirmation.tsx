import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { IconTile } from "@/components/ui/icon-tile";
import { OfflineHint } from "@/components/ui/offline-hint";
import { Sheet } from "@/components/ui/sheet";
import { Text } from "@/components/ui/text";
import type { IconName } from "@/constants/icons";
import { useAction } from "@/hooks/use-action";

interface ConfirmationProps {
  icon: IconName;
  title: string;
  message: string;
  confirmLabel: string;
  isDestructive?: boolean;
  needsConnection?: boolean;
  onConfirm: () => unknown;
  /** Called on "Not now", and after `onConfirm` has succeeded. */
  onClose: () => void;
}

export function ConfirmationSheet(props: ConfirmationProps) {
  return (
    <Sheet label={props.title} onClose={props.onClose}>
      <Confirmation {...props} />
    </Sheet>
  );
}

/** The content of a sheet that asks before an action. */
export function Confirmation({
  icon,
  title,
  message,
  confirmLabel,
  isDestructive = true,
  needsConnection = false,
  onConfirm,
  onClose,
}: ConfirmationProps) {
  const confirm = useAction(async () => {
    await onConfirm();
    onClose();
  });
  return (
    <>
      <IconTile icon={icon} color={isDestructive ? "error" : "warning"} />
      <Text role="heading" variant="title">
        {title}
      </Text>
      <Text color="muted">{message}</Text>
      <View className="gap-2.5">
        {needsConnection && <OfflineHint action="do this" />}
        <Button
          label={confirmLabel}
          variant={isDestructive ? "danger" : "primary"}
          needsConnection={needsConnection}
          isBusy={confirm.isBusy}
          onPress={confirm.run}
        />
        <Button label="Not now" variant="secondary" onPress={onClose} />
      </View>
    </>
  );
}
