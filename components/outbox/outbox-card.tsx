import { useNavigation } from "@react-navigation/native";
import { Pressable, View } from "react-native";

import { OutboxActions } from "@/components/outbox/outbox-actions";
import { OutboxStatusPill } from "@/components/outbox/outbox-status-pill";
import { SubjectTile } from "@/components/subjects/subject-tile";
import { Card } from "@/components/ui/card";
import { CardHeading } from "@/components/ui/card-heading";
import { IconCaption } from "@/components/ui/icon-caption";
import { useAppSelector } from "@/hooks/use-store";
import { listContentMedia, type OutboxItem } from "@/lib/domain/outbox-item";

export function OutboxCard({ item }: { item: OutboxItem }) {
  const navigation = useNavigation();
  const { content, status } = item;
  const files = listContentMedia(content);
  const uploadedCount = useAppSelector(
    (state) => files.filter(({ clientId }) => clientId in state.uploads.mediaIds).length,
  );
  const failure = status === "failed" ? item.lastFailure : null;

  function openItem() {
    if (content.kind === "doubt") {
      navigation.navigate("QueuedDoubt", { clientId: content.clientId });
    } else navigation.navigate("HomeworkDetail", { homeworkId: content.homeworkId });
  }

  return (
    <Card>
      <Pressable role="button" onPress={openItem} className="gap-2.5 active:opacity-70">
        <CardHeading
          title={content.title}
          caption={failure?.message ?? "Saved on this phone"}
          captionColor={failure ? "error" : undefined}
          leading={<SubjectTile subjectId={content.subjectId} />}
        />
        <View className="flex-row flex-wrap items-center justify-between gap-2">
          <OutboxStatusPill item={item} />
          {files.length > 0 && (
            <IconCaption icon="attach" text={`${uploadedCount} of ${files.length} sent`} />
          )}
        </View>
      </Pressable>
      {status !== "queued" && <OutboxActions item={item} />}
    </Card>
  );
}
