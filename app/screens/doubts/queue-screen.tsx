import { useState } from "react";
import { View } from "react-native";

import { CapacityCard } from "@/components/doubts/capacity-card";
import { QueueCard } from "@/components/doubts/queue-card";
import { TabHeader } from "@/components/notifications/tab-header";
import { SubjectFilter } from "@/components/subjects/subject-filter";
import { OfflineHint } from "@/components/ui/offline-hint";
import { PagedList } from "@/components/ui/paged-list";
import { Screen } from "@/components/ui/screen";
import { StatusMessage } from "@/components/ui/status-message";
import { getSubjectStyle } from "@/constants/subject-styles";
import { useCurrentUser } from "@/hooks/use-current-user";
import { api } from "@/lib/store/api/api";

export function QueueScreen() {
  const { subjects, unapprovedSubjects } = useCurrentUser();
  const subjectIds = subjects.filter((id) => !unapprovedSubjects.includes(id));
  const [subjectId, setSubjectId] = useState<string>();
  const query = api.useListQueuePagesInfiniteQuery({ subjectId });
  const { data: counts } = api.useGetCountsQuery();

  return (
    <Screen
      header={
        <TabHeader title="Queue" caption={counts && `${counts.queuedDoubts} open · oldest first`} />
      }
    >
      <PagedList
        query={query}
        resourceName="the queue"
        renderItem={(doubt) => <QueueCard doubt={doubt} />}
        header={
          <>
            {counts ? (
              <CapacityCard counts={counts} />
            ) : (
              <View className="h-[82px] rounded-card bg-border/60" />
            )}
            <SubjectFilter subjectIds={subjectIds} value={subjectId} onChange={setSubjectId} />
            <OfflineHint action="claim a doubt" />
          </>
        }
        emptyState={
          <StatusMessage
            icon="file-tray"
            badges={subjectIds.map(getSubjectStyle)}
            title="No open doubts in your subjects."
            message="New doubts appear here the moment a student asks."
          />
        }
      />
    </Screen>
  );
}
