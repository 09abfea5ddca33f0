import { flattenPages } from "@/lib/domain/pages";
import { api } from "@/lib/store/api/api";

const DEFAULT_SUBJECT_IDS = ["maths", "science"];

/** The subjects of the student's latest doubts, followed by common ones. */
export function useRecentSubjectIds(): string[] {
  const { data } = api.useListDoubtPagesInfiniteQuery({}, { refetchOnMountOrArgChange: false });
  const newestFirst = flattenPages(data).sort(
    (first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt),
  );
  return [...newestFirst.map((doubt) => doubt.subjectId), ...DEFAULT_SUBJECT_IDS];
}
