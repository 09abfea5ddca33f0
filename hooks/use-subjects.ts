import type { SubjectResponse } from "@/lib/generated/types.gen";
import { api } from "@/lib/store/api/api";

/** Returns the distinct subjects of `subjectIds` in that order, once the subject list has loaded. */
export function useSubjects(subjectIds: string[]): SubjectResponse[] {
  const { data } = api.useListSubjectsQuery();
  return [...new Set(subjectIds)].flatMap(
    (id) => data?.items.find((subject) => subject.id === id) ?? [],
  );
}
