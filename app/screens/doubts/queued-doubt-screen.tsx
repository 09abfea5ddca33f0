import { useFocusEffect } from "@react-navigation/native";
import { useCallback } from "react";

import type { ScreenProps } from "@/app/navigation/routes";
import { OutboxItemDetail } from "@/components/outbox/outbox-item-detail";
import { BackHeader } from "@/components/ui/header";
import { Screen } from "@/components/ui/screen";
import { ScrollBody } from "@/components/ui/scroll-body";
import { useAppSelector } from "@/hooks/use-store";
import { useSubjects } from "@/hooks/use-subjects";

/** Doubt Detail for a doubt in the outbox. It becomes the real one when the doubt is sent. */
export function QueuedDoubtScreen({ navigation, route }: ScreenProps<"QueuedDoubt">) {
  const { clientId } = route.params;
  const item = useAppSelector((state) => state.outbox.items[clientId]);
  const doubtId = useAppSelector((state) => state.outbox.recordIds[clientId]);
  const [subject] = useSubjects(item ? [item.content.subjectId] : []);

  useFocusEffect(
    useCallback(() => {
      if (doubtId) navigation.replace("DoubtDetail", { doubtId });
      else if (!item) navigation.goBack();
    }, [doubtId, item, navigation]),
  );

  return (
    <Screen header={<BackHeader title={subject?.name ?? "Doubt"} caption="Not sent yet" />}>
      <ScrollBody>{item && <OutboxItemDetail item={item} />}</ScrollBody>
    </Screen>
  );
}
