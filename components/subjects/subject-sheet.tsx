import { useState } from "react";
import { View } from "react-native";

import { SubjectChip } from "@/components/subjects/subject-chip";
import { Button } from "@/components/ui/button";
import { ChipGroup } from "@/components/ui/chip";
import { QueryFallback } from "@/components/ui/query-view";
import { SearchField } from "@/components/ui/search-field";
import { Sheet } from "@/components/ui/sheet";
import { Text } from "@/components/ui/text";
import { useCurrentUser } from "@/hooks/use-current-user";
import { useSubjects } from "@/hooks/use-subjects";
import { matchesSubjectSearch } from "@/lib/domain/subject-search";
import { api } from "@/lib/store/api/api";

interface SubjectSheetProps {
  role: "radio" | "checkbox";
  selectedIds: string[];
  /** Listed first, in this order. */
  suggestedIds?: string[];
  onSelect: (subjectId: string) => void;
  onClose: () => void;
}

/** Lists the subjects of a student's board, or every subject for an expert. */
export function SubjectSheet({
  role,
  selectedIds,
  suggestedIds = [],
  onSelect,
  onClose,
}: SubjectSheetProps) {
  const { board } = useCurrentUser();
  const query = api.useListSubjectsQuery();
  const [searchQuery, setSearchQuery] = useState("");
  const allIds = query.data?.items.map(({ id }) => id) ?? [];
  const subjects = useSubjects([...suggestedIds, ...allIds]).filter(
    (subject) =>
      (!board || subject.boards.includes(board)) && matchesSubjectSearch(subject, searchQuery),
  );

  return (
    <Sheet label="Subjects" onClose={onClose}>
      <View className="flex-row items-center justify-between">
        <Text role="heading" variant="title">
          Subjects
        </Text>
        {role === "checkbox" && <Button label="Done" size="small" onPress={onClose} />}
      </View>
      <SearchField label="Search subjects" value={searchQuery} onChange={setSearchQuery} />
      {!query.data && <QueryFallback query={query} resourceName="the subjects" skeleton="rows" />}
      {query.data && subjects.length === 0 && (
        <Text color="muted">No subject has that name. Try a shorter word.</Text>
      )}
      <ChipGroup>
        {subjects.map((subject) => (
          <SubjectChip
            key={subject.id}
            role={role}
            subject={subject}
            isSelected={selectedIds.includes(subject.id)}
            onSelect={onSelect}
          />
        ))}
      </ChipGroup>
    </Sheet>
  );
}
