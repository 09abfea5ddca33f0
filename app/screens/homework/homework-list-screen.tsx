import { useNavigation } from "@react-navigation/native";
import { useState } from "react";

import { HomeworkCard } from "@/components/homework/homework-card";
import { TabHeader } from "@/components/notifications/tab-header";
import { OutboxSection } from "@/components/outbox/outbox-section";
import { Button } from "@/components/ui/button";
import { Chip, ChipRow } from "@/components/ui/chip";
import { PagedList } from "@/components/ui/paged-list";
import { Screen } from "@/components/ui/screen";
import { StatusMessage } from "@/components/ui/status-message";
import { useCurrentUser } from "@/hooks/use-current-user";
import { useNow } from "@/hooks/use-now";
import { HOMEWORK_STATUS_LABELS } from "@/lib/domain/homework-labels";
import { zHomeworkStatus } from "@/lib/generated/zod.gen";
import { api } from "@/lib/store/api/api";
import type { ListHomeworkApiArg } from "@/lib/store/generated/endpoints.gen";

interface Filter {
  label: string;
  query: ListHomeworkApiArg;
}

const ALL: Filter = { label: "All", query: {} };
const STATUS_FILTERS = zHomeworkStatus.options.map((status) => ({
  label: HOMEWORK_STATUS_LABELS[status],
  query: { status },
}));
const STUDENT_FILTERS = [ALL, ...STATUS_FILTERS];
const EXPERT_FILTERS = [
  ALL,
  { label: "Needs review", query: { needsReview: true } },
  ...STATUS_FILTERS,
];

export function HomeworkListScreen() {
  const navigation = useNavigation();
  const now = useNow();
  const isStudent = useCurrentUser().role === "student";
  const [filter, setFilter] = useState(ALL);
  const query = api.useListHomeworkPagesInfiniteQuery(filter.query);
  const openCount = api.useGetCountsQuery().data?.openHomework;
  const hasNoHomework = filter === ALL && query.currentData?.pages[0]?.items.length === 0;
  const emptyMessage = isStudent
    ? "An expert who solved your doubt can set you practice. It will show up here."
    : "You can set practice for any student whose doubt you have solved.";

  return (
    <Screen
      header={
        <TabHeader
          title="Homework"
          caption={openCount ? `${openCount} to ${isStudent ? "hand in" : "review"}` : undefined}
        />
      }
    >
      <PagedList
        query={query}
        resourceName="your homework"
        renderItem={(homework) => <HomeworkCard homework={homework} />}
        getSectionTitle={({ dueAt }) => (new Date(dueAt) < now ? "Past" : "Upcoming")}
        header={
          !(isStudent && hasNoHomework) && (
            <>
              {!isStudent && (
                <Button
                  label="Set homework"
                  icon="add"
                  onPress={() => navigation.navigate("SetHomework")}
                />
              )}
              {!hasNoHomework && (
                <ChipRow>
                  {(isStudent ? STUDENT_FILTERS : EXPERT_FILTERS).map((option) => (
                    <Chip
                      key={option.label}
                      label={option.label}
                      isSelected={option === filter}
                      onPress={() => setFilter(option)}
                    />
                  ))}
                </ChipRow>
              )}
              <OutboxSection kind="submission" />
            </>
          )
        }
        emptyState={
          filter === ALL ? (
            <StatusMessage icon="document-text" title="No homework yet" message={emptyMessage} />
          ) : (
            <StatusMessage icon="funnel" title="Nothing here" message="Pick All to see the rest." />
          )
        }
      />
    </Screen>
  );
}
