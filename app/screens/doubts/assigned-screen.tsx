import { useNavigation } from "@react-navigation/native";
import { useState } from "react";

import { ExpertDoubtCard } from "@/components/doubts/expert-doubt-card";
import { TabHeader } from "@/components/notifications/tab-header";
import { Button } from "@/components/ui/button";
import { PagedList } from "@/components/ui/paged-list";
import { Screen } from "@/components/ui/screen";
import { SegmentedControl } from "@/components/ui/segmented-control";
import { StatusMessage } from "@/components/ui/status-message";
import type { DoubtSummary } from "@/lib/generated/types.gen";
import { api } from "@/lib/store/api/api";

const SEGMENTS = [
  { value: "assigned", label: "To solve" },
  { value: "solved", label: "Solved" },
] as const;

export function AssignedScreen() {
  const navigation = useNavigation();
  const [status, setStatus] = useState<"assigned" | "solved">("assigned");
  const query = api.useListDoubtPagesInfiniteQuery({ status });
  const { data: counts } = api.useGetCountsQuery();

  return (
    <Screen
      header={
        <TabHeader
          title="My Assigned"
          caption={counts && `${counts.doubts.assigned} of ${counts.maxAssignedDoubts} claimed`}
          hasSearch
        />
      }
    >
      <PagedList
        query={query}
        resourceName="your doubts"
        selectItems={status === "assigned" ? sortByTimeLeft : undefined}
        renderItem={(doubt) => <ExpertDoubtCard doubt={doubt} />}
        header={<SegmentedControl options={SEGMENTS} value={status} onChange={setStatus} />}
        emptyState={
          <StatusMessage
            icon="create"
            title={status === "assigned" ? "Nothing to solve" : "Nothing solved yet"}
            message="Claim a doubt from the queue and it will show up here."
          >
            <Button
              label="Open the queue"
              onPress={() => navigation.navigate("Tabs", { screen: "Queue" })}
            />
          </StatusMessage>
        }
      />
    </Screen>
  );
}

function sortByTimeLeft(doubts: DoubtSummary[]): DoubtSummary[] {
  const getExpiryMs = (doubt: DoubtSummary) => new Date(doubt.claimExpiresAt ?? 0).getTime();
  return [...doubts].sort((first, second) => getExpiryMs(first) - getExpiryMs(second));
}
