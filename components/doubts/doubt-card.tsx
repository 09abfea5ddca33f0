import { useNavigation } from "@react-navigation/native";
import type { PropsWithChildren, ReactNode } from "react";
import { Pressable, View } from "react-native";

import { Thumbnail } from "@/components/media/image";
import { SubjectTile } from "@/components/subjects/subject-tile";
import { Card } from "@/components/ui/card";
import { CardHeading } from "@/components/ui/card-heading";
import { IconCaption } from "@/components/ui/icon-caption";
import { formatCount } from "@/lib/domain/text";
import type { DoubtSummary } from "@/lib/generated/types.gen";

interface DoubtCardProps extends PropsWithChildren {
  doubt: DoubtSummary;
  caption: string;
  /** Shown at the end of the bottom line, after `children`. */
  trailing?: ReactNode;
}

/** The layout that every list of doubts shares. The whole card opens Doubt Detail. */
export function DoubtCard({ doubt, caption, trailing, children }: DoubtCardProps) {
  const navigation = useNavigation();
  const openDoubt = () => navigation.navigate("DoubtDetail", { doubtId: doubt.id });
  const [thumbnailId] = doubt.imageIds;
  const unreadCount = doubt.unreadMessageCount;
  return (
    // Only the heading is a button to a screen reader, which can then reach `trailing` too.
    <Pressable accessible={false} tabIndex={-1} onPress={openDoubt} className="active:opacity-70">
      <Card>
        <Pressable role="button" onPress={openDoubt} className="active:opacity-70">
          <CardHeading
            title={doubt.title}
            caption={caption}
            leading={<SubjectTile subjectId={doubt.subjectId} />}
            trailing={thumbnailId !== undefined && <Thumbnail mediaId={thumbnailId} />}
          />
        </Pressable>
        <View className="flex-row items-center gap-2">
          <View className="flex-1 flex-row flex-wrap items-center gap-2">{children}</View>
          {unreadCount > 0 && (
            <IconCaption
              icon="chatbubble"
              color="accent"
              text={String(unreadCount)}
              label={formatCount(unreadCount, "unread message")}
            />
          )}
          {trailing}
        </View>
      </Card>
    </Pressable>
  );
}
