import { useEffect, useState } from "react";

import { StudentDoubtCard } from "@/components/doubts/student-doubt-card";
import { TabHeader } from "@/components/notifications/tab-header";
import { SubjectFilter } from "@/components/subjects/subject-filter";
import { PagedList } from "@/components/ui/paged-list";
import { Screen } from "@/components/ui/screen";
import { StatusMessage } from "@/components/ui/status-message";
import { flattenPages } from "@/lib/domain/pages";
import { api } from "@/lib/store/api/api";

/** Loads every page and filters on the phone, so that the whole tab works offline. */
export function SavedScreen() {
  const query = api.useListDoubtPagesInfiniteQuery({ isBookmarked: true });
  const { hasNextPage, isFetching, isError, fetchNextPage } = query;
  useEffect(() => {
    if (hasNextPage && !isFetching && !isError) void fetchNextPage();
  }, [hasNextPage, isFetching, isError, fetchNextPage]);

  const subjectIds = flattenPages(query.currentData).map((doubt) => doubt.subjectId);
  const [selectedId, setSelectedId] = useState<string>();
  const subjectId = subjectIds.find((id) => id === selectedId);

  return (
    <Screen header={<TabHeader title="Saved" caption="Ready to read offline" hasSearch />}>
      <PagedList
        query={query}
        resourceName="your saved solutions"
        selectItems={(doubts) =>
          doubts.filter((doubt) => !subjectId || doubt.subjectId === subjectId)
        }
        renderItem={(doubt) => <StudentDoubtCard doubt={doubt} />}
        header={
          subjectIds.length > 0 && (
            <SubjectFilter subjectIds={subjectIds} value={subjectId} onChange={setSelectedId} />
          )
        }
        emptyState={
          <StatusMessage
            icon="bookmark"
            title="Nothing saved yet"
            message="Tap the bookmark on a solution to keep it here for revision."
          />
        }
      />
    </Screen>
  );
}
