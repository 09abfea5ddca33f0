import type * as z from "zod";

import type {
  BlockedUserPage,
  DoubtPage,
  HomeworkPage,
  MessagePage,
  NotificationPage,
  Resource,
  StudentPage,
} from "@/lib/generated/types.gen";
import * as schemas from "@/lib/generated/zod.gen";
import {
  generatedApi,
  type ListDoubtsApiArg,
  type ListHomeworkApiArg,
  type ListMessagesApiArg,
  type ListQueueApiArg,
  type ListStudentsApiArg,
} from "@/lib/store/generated/endpoints.gen";

type Cursor = string | null;

// A Wi-Fi login page answers 200 too, so a response counts only if it matches its schema.
const validatedApi = generatedApi.enhanceEndpoints({
  endpoints: {
    verifyCode: { responseSchema: schemas.zSignInResponse },
    signInWithGoogle: { responseSchema: schemas.zSignInResponse },
    getCurrentUser: { responseSchema: schemas.zUserResponse },
    saveProfile: { responseSchema: schemas.zUserResponse },
    saveNotificationSettings: { responseSchema: schemas.zUserResponse },
    getCounts: { rawResponseSchema: schemas.zCountsResponse },
    listSubjects: { responseSchema: schemas.zSubjectPage, providesTags: ["account"] },
    createDoubt: { responseSchema: schemas.zDoubtResponse },
    getDoubt: { responseSchema: schemas.zDoubtResponse },
    claimDoubt: { responseSchema: schemas.zDoubtResponse },
    publishSolution: { responseSchema: schemas.zDoubtResponse },
    getStrokes: { responseSchema: schemas.zStrokesResponse, providesTags: [] },
    getChat: { responseSchema: schemas.zChatResponse },
    createHomework: { responseSchema: schemas.zHomeworkResponse },
    getHomework: { responseSchema: schemas.zHomeworkResponse },
    createSubmission: { responseSchema: schemas.zSubmissionResponse },
    reviewSubmission: { responseSchema: schemas.zSubmissionResponse },
    getAnalytics: { responseSchema: schemas.zAnalyticsResponse },
    createReport: { responseSchema: schemas.zReportResponse },
    // Nothing can be refetched with the deleted account's token.
    deleteAccount: { invalidatesTags: [] },
  },
});

/** The generated endpoints, plus an infinite query for each paged list. */
export const api = validatedApi.injectEndpoints({
  endpoints: (build) => ({
    listDoubtPages: build.infiniteQuery<DoubtPage, ListDoubtsApiArg, Cursor>(
      definePagedList("/doubts", schemas.zDoubtPage, "doubt"),
    ),
    listQueuePages: build.infiniteQuery<DoubtPage, ListQueueApiArg, Cursor>(
      definePagedList("/queue", schemas.zDoubtPage, "doubt"),
    ),
    listStudentPages: build.infiniteQuery<StudentPage, ListStudentsApiArg, Cursor>(
      definePagedList("/students", schemas.zStudentPage, "doubt"),
    ),
    listHomeworkPages: build.infiniteQuery<HomeworkPage, ListHomeworkApiArg, Cursor>(
      definePagedList("/homework", schemas.zHomeworkPage, "homework"),
    ),
    listNotificationPages: build.infiniteQuery<NotificationPage, undefined, Cursor>(
      definePagedList("/notifications", schemas.zNotificationPage, "notification"),
    ),
    listBlockedUserPages: build.infiniteQuery<BlockedUserPage, undefined, Cursor>(
      definePagedList("/blocked-users", schemas.zBlockedUserPage, "account"),
    ),
    listMessagePages: build.infiniteQuery<MessagePage, ListMessagesApiArg, Cursor>({
      query: ({ queryArg, pageParam }) => ({
        url: `/chats/${queryArg.chatId}/messages`,
        params: { cursor: pageParam },
      }),
      infiniteQueryOptions: buildCursorOptions(),
      responseSchema: schemas.zMessagePage,
      providesTags: ["chat"],
    }),
  }),
});

function definePagedList<Page>(url: string, responseSchema: z.ZodType<Page, Page>, tag: Resource) {
  return {
    query: ({ queryArg, pageParam }: { queryArg: object | undefined; pageParam: Cursor }) => ({
      url,
      params: { ...queryArg, cursor: pageParam },
    }),
    infiniteQueryOptions: buildCursorOptions(),
    responseSchema,
    providesTags: [tag],
  };
}

function buildCursorOptions() {
  return {
    initialPageParam: null,
    getNextPageParam: (page: { nextCursor: Cursor }) => page.nextCursor,
  };
}
