import { useState } from "react";
import { View } from "react-native";

import { ExpertDoubtCard } from "@/components/doubts/expert-doubt-card";
import { StudentDoubtCard } from "@/components/doubts/student-doubt-card";
import { BackHeader } from "@/components/ui/header";
import { PagedList } from "@/components/ui/paged-list";
import { Screen } from "@/components/ui/screen";
import { SearchField } from "@/components/ui/search-field";
import { StatusMessage } from "@/components/ui/status-message";
import { useCurrentUser } from "@/hooks/use-current-user";
import { useDebouncedValue } from "@/hooks/use-debounced-value";
import { api } from "@/lib/store/api/api";

export function SearchScreen() {
  const DoubtCard = useCurrentUser().role === "student" ? StudentDoubtCard : ExpertDoubtCard;
  const [text, setText] = useState("");
  const searchQuery = useDebouncedValue(text.trim());
  const query = api.useListDoubtPagesInfiniteQuery(searchQuery ? { searchQuery } : {});

  return (
    <Screen header={<BackHeader title="Search" />}>
      <View className="px-gutter py-1.5">
        <SearchField
          label="Search doubts and solutions"
          value={text}
          onChange={setText}
          autoFocus
        />
      </View>
      <PagedList
        query={query}
        resourceName="the results"
        renderItem={(doubt) => <DoubtCard doubt={doubt} />}
        emptyState={
          <StatusMessage
            icon="search"
            title="Nothing found"
            message="Try fewer words, or a word from the solution."
          />
        }
      />
    </Screen>
  );
}
