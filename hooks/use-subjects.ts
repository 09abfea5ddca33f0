import type { SubjectResponse } from "@/lib/generated/types.gen";
import { api } from "@/lib/store/api/api";

/** Returns the subjects of `subjectIds` in that order, once the subject list has loaded. */
export function useSubjects(subjectIds: string[]): SubjectResponse[] {
  const { data } = api.useListSubjectsQuery();
  return subjectIds.flatMap((id) => data?.items.find((subject) => subject.id === id) ?? []);
}
