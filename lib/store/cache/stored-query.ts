import * as z from "zod";

import * as schemas from "@/lib/generated/zod.gen";

const MAX_STORED_PAGE_COUNT = 5;

const noArgument = z.undefined().optional();
const chatArgument = z.strictObject({ chatId: z.string() });

/** The queries that are kept for offline use. Strict arguments leave searches out. */
export const storedQuerySchema = z.discriminatedUnion("endpointName", [
  defineQuery("getCounts", noArgument, schemas.zCountsResponse),
  defineQuery("listSubjects", noArgument, schemas.zSubjectPage),
  defineQuery("getDoubt", z.strictObject({ doubtId: z.string() }), schemas.zDoubtResponse),
  defineQuery("getChat", chatArgument, schemas.zChatResponse),
  defineQuery("getHomework", z.strictObject({ homeworkId: z.string() }), schemas.zHomeworkResponse),
  defineQuery(
    "getAnalytics",
    z.strictObject({ weekStarts: z.array(z.string()) }),
    schemas.zAnalyticsResponse,
  ),
  defineQuery(
    "listDoubtPages",
    z.strictObject({ status: schemas.zDoubtStatus, isBookmarked: z.boolean() }).partial(),
    definePages(schemas.zDoubtPage),
  ),
  defineQuery(
    "listQueuePages",
    z.strictObject({ subjectId: z.string() }).partial(),
    definePages(schemas.zDoubtPage),
  ),
  defineQuery(
    "listHomeworkPages",
    z.strictObject({ status: schemas.zHomeworkStatus, needsReview: z.boolean() }).partial(),
    definePages(schemas.zHomeworkPage),
  ),
  defineQuery(
    "listStudentPages",
    z.strictObject({ searchQuery: z.literal("") }),
    definePages(schemas.zStudentPage),
  ),
  defineQuery("listNotificationPages", noArgument, definePages(schemas.zNotificationPage)),
  defineQuery("listMessagePages", chatArgument, definePages(schemas.zMessagePage)),
]);

export type StoredQuery = z.infer<typeof storedQuerySchema>;

export function isPagedQuery(
  query: StoredQuery,
): query is Extract<StoredQuery, { endpointName: `${string}Pages` }> {
  return query.endpointName.endsWith("Pages");
}

function defineQuery<Name extends string, Argument, Value>(
  name: Name,
  arg: z.ZodType<Argument>,
  value: z.ZodType<Value>,
) {
  return z.object({ endpointName: z.literal(name), arg, value });
}

function definePages<Page>(page: z.ZodType<Page>) {
  return z
    .object({ pages: z.array(page), pageParams: z.array(z.string().nullable()) })
    .transform(({ pages, pageParams }) => ({
      pages: pages.slice(0, MAX_STORED_PAGE_COUNT),
      pageParams: pageParams.slice(0, MAX_STORED_PAGE_COUNT),
    }));
}
