import { baseApi as api } from "../api/base-api";
export const addTagTypes = [
  "account",
  "doubt",
  "homework",
  "notification",
  "chat",
] as const;
const injectedRtkApi = api
  .enhanceEndpoints({
    addTagTypes,
  })
  .injectEndpoints({
    endpoints: (build) => ({
      getHealth: build.query<GetHealthApiResponse, GetHealthApiArg>({
        query: () => ({ url: `/health` }),
        providesTags: [],
      }),
      requestCode: build.mutation<RequestCodeApiResponse, RequestCodeApiArg>({
        query: (queryArg) => ({
          url: `/auth/code`,
          method: "POST",
          body: queryArg.codeRequest,
        }),
        invalidatesTags: [],
      }),
      verifyCode: build.mutation<VerifyCodeApiResponse, VerifyCodeApiArg>({
        query: (queryArg) => ({
          url: `/auth/verify`,
          method: "POST",
          body: queryArg.verifyRequest,
        }),
        invalidatesTags: [],
      }),
      signInWithGoogle: build.mutation<
        SignInWithGoogleApiResponse,
        SignInWithGoogleApiArg
      >({
        query: (queryArg) => ({
          url: `/auth/google`,
          method: "POST",
          body: queryArg.googleSignInRequest,
        }),
        invalidatesTags: [],
      }),
      revokeToken: build.mutation<RevokeTokenApiResponse, RevokeTokenApiArg>({
        query: () => ({ url: `/auth/sign-out`, method: "POST" }),
        invalidatesTags: [],
      }),
      getCurrentUser: build.query<
        GetCurrentUserApiResponse,
        GetCurrentUserApiArg
      >({
        query: () => ({ url: `/me` }),
        providesTags: ["account"],
      }),
      deleteAccount: build.mutation<
        DeleteAccountApiResponse,
        DeleteAccountApiArg
      >({
        query: () => ({ url: `/me`, method: "DELETE" }),
        invalidatesTags: ["account"],
      }),
      saveProfile: build.mutation<SaveProfileApiResponse, SaveProfileApiArg>({
        query: (queryArg) => ({
          url: `/me/profile`,
          method: "PUT",
          body: queryArg.body,
        }),
        invalidatesTags: ["account", "doubt"],
      }),
      saveNotificationSettings: build.mutation<
        SaveNotificationSettingsApiResponse,
        SaveNotificationSettingsApiArg
      >({
        query: (queryArg) => ({
          url: `/me/notification-settings`,
          method: "PUT",
          body: queryArg.notificationSettings,
        }),
        invalidatesTags: ["account"],
      }),
      getCounts: build.query<GetCountsApiResponse, GetCountsApiArg>({
        query: () => ({ url: `/me/counts` }),
        providesTags: ["account", "doubt", "homework", "notification"],
      }),
      listSubjects: build.query<ListSubjectsApiResponse, ListSubjectsApiArg>({
        query: () => ({ url: `/subjects` }),
        providesTags: [],
      }),
      uploadMedia: build.mutation<UploadMediaApiResponse, UploadMediaApiArg>({
        query: (queryArg) => ({
          url: `/media`,
          method: "POST",
          body: queryArg.uploadRequest,
        }),
        invalidatesTags: [],
      }),
      downloadMedia: build.query<DownloadMediaApiResponse, DownloadMediaApiArg>(
        {
          query: (queryArg) => ({
            url: `/media/${encodeURIComponent(String(queryArg.mediaId))}`,
          }),
          providesTags: [],
        },
      ),
      downloadThumbnail: build.query<
        DownloadThumbnailApiResponse,
        DownloadThumbnailApiArg
      >({
        query: (queryArg) => ({
          url: `/media/${encodeURIComponent(String(queryArg.mediaId))}/thumbnail`,
        }),
        providesTags: [],
      }),
      createDoubt: build.mutation<CreateDoubtApiResponse, CreateDoubtApiArg>({
        query: (queryArg) => ({
          url: `/doubts`,
          method: "POST",
          body: queryArg.doubtRequest,
        }),
        invalidatesTags: ["doubt"],
      }),
      listDoubts: build.query<ListDoubtsApiResponse, ListDoubtsApiArg>({
        query: (queryArg) => ({
          url: `/doubts`,
          params: {
            status: queryArg.status,
            searchQuery: queryArg.searchQuery,
            isBookmarked: queryArg.isBookmarked,
            subjectId: queryArg.subjectId,
            clientId: queryArg.clientId,
            cursor: queryArg.cursor,
          },
        }),
        providesTags: ["doubt"],
      }),
      listQueue: build.query<ListQueueApiResponse, ListQueueApiArg>({
        query: (queryArg) => ({
          url: `/queue`,
          params: {
            subjectId: queryArg.subjectId,
            cursor: queryArg.cursor,
          },
        }),
        providesTags: ["doubt"],
      }),
      getDoubt: build.query<GetDoubtApiResponse, GetDoubtApiArg>({
        query: (queryArg) => ({
          url: `/doubts/${encodeURIComponent(String(queryArg.doubtId))}`,
        }),
        providesTags: ["doubt"],
      }),
      addBookmark: build.mutation<AddBookmarkApiResponse, AddBookmarkApiArg>({
        query: (queryArg) => ({
          url: `/doubts/${encodeURIComponent(String(queryArg.doubtId))}/bookmark`,
          method: "PUT",
        }),
        invalidatesTags: ["doubt"],
      }),
      removeBookmark: build.mutation<
        RemoveBookmarkApiResponse,
        RemoveBookmarkApiArg
      >({
        query: (queryArg) => ({
          url: `/doubts/${encodeURIComponent(String(queryArg.doubtId))}/bookmark`,
          method: "DELETE",
        }),
        invalidatesTags: ["doubt"],
      }),
      getStrokes: build.query<GetStrokesApiResponse, GetStrokesApiArg>({
        query: (queryArg) => ({
          url: `/solution-blocks/${encodeURIComponent(String(queryArg.blockId))}/strokes`,
        }),
        providesTags: ["doubt"],
      }),
      claimDoubt: build.mutation<ClaimDoubtApiResponse, ClaimDoubtApiArg>({
        query: (queryArg) => ({
          url: `/doubts/${encodeURIComponent(String(queryArg.doubtId))}/claim`,
          method: "POST",
        }),
        invalidatesTags: ["doubt"],
      }),
      releaseDoubt: build.mutation<ReleaseDoubtApiResponse, ReleaseDoubtApiArg>(
        {
          query: (queryArg) => ({
            url: `/doubts/${encodeURIComponent(String(queryArg.doubtId))}/release`,
            method: "POST",
            body: queryArg.body,
          }),
          invalidatesTags: ["doubt"],
        },
      ),
      publishSolution: build.mutation<
        PublishSolutionApiResponse,
        PublishSolutionApiArg
      >({
        query: (queryArg) => ({
          url: `/doubts/${encodeURIComponent(String(queryArg.doubtId))}/solution`,
          method: "POST",
          body: queryArg.solutionRequest,
        }),
        invalidatesTags: ["doubt"],
      }),
      cancelDoubt: build.mutation<CancelDoubtApiResponse, CancelDoubtApiArg>({
        query: (queryArg) => ({
          url: `/doubts/${encodeURIComponent(String(queryArg.doubtId))}/cancel`,
          method: "POST",
        }),
        invalidatesTags: ["doubt"],
      }),
      reopenDoubt: build.mutation<ReopenDoubtApiResponse, ReopenDoubtApiArg>({
        query: (queryArg) => ({
          url: `/doubts/${encodeURIComponent(String(queryArg.doubtId))}/reopen`,
          method: "POST",
          body: queryArg.body,
        }),
        invalidatesTags: ["doubt"],
      }),
      rateDoubt: build.mutation<RateDoubtApiResponse, RateDoubtApiArg>({
        query: (queryArg) => ({
          url: `/doubts/${encodeURIComponent(String(queryArg.doubtId))}/rating`,
          method: "POST",
          body: queryArg.ratingRequest,
        }),
        invalidatesTags: ["doubt"],
      }),
      getChat: build.query<GetChatApiResponse, GetChatApiArg>({
        query: (queryArg) => ({
          url: `/chats/${encodeURIComponent(String(queryArg.chatId))}`,
        }),
        providesTags: ["chat", "doubt"],
      }),
      listMessages: build.query<ListMessagesApiResponse, ListMessagesApiArg>({
        query: (queryArg) => ({
          url: `/chats/${encodeURIComponent(String(queryArg.chatId))}/messages`,
          params: {
            cursor: queryArg.cursor,
          },
        }),
        providesTags: ["chat"],
      }),
      listStudents: build.query<ListStudentsApiResponse, ListStudentsApiArg>({
        query: (queryArg) => ({
          url: `/students`,
          params: {
            searchQuery: queryArg.searchQuery,
            cursor: queryArg.cursor,
          },
        }),
        providesTags: ["homework", "doubt"],
      }),
      createHomework: build.mutation<
        CreateHomeworkApiResponse,
        CreateHomeworkApiArg
      >({
        query: (queryArg) => ({
          url: `/homework`,
          method: "POST",
          body: queryArg.homeworkRequest,
        }),
        invalidatesTags: ["homework"],
      }),
      listHomework: build.query<ListHomeworkApiResponse, ListHomeworkApiArg>({
        query: (queryArg) => ({
          url: `/homework`,
          params: {
            status: queryArg.status,
            needsReview: queryArg.needsReview,
            cursor: queryArg.cursor,
          },
        }),
        providesTags: ["homework"],
      }),
      getHomework: build.query<GetHomeworkApiResponse, GetHomeworkApiArg>({
        query: (queryArg) => ({
          url: `/homework/${encodeURIComponent(String(queryArg.homeworkId))}`,
        }),
        providesTags: ["homework"],
      }),
      extendDeadline: build.mutation<
        ExtendDeadlineApiResponse,
        ExtendDeadlineApiArg
      >({
        query: (queryArg) => ({
          url: `/homework/${encodeURIComponent(String(queryArg.homeworkId))}/deadline`,
          method: "PUT",
          body: queryArg.deadlineRequest,
        }),
        invalidatesTags: ["homework"],
      }),
      createSubmission: build.mutation<
        CreateSubmissionApiResponse,
        CreateSubmissionApiArg
      >({
        query: (queryArg) => ({
          url: `/homework/${encodeURIComponent(String(queryArg.homeworkId))}/submissions`,
          method: "POST",
          body: queryArg.submissionRequest,
        }),
        invalidatesTags: ["homework"],
      }),
      reviewSubmission: build.mutation<
        ReviewSubmissionApiResponse,
        ReviewSubmissionApiArg
      >({
        query: (queryArg) => ({
          url: `/submissions/${encodeURIComponent(String(queryArg.submissionId))}/review`,
          method: "POST",
          body: queryArg.reviewRequest,
        }),
        invalidatesTags: ["homework"],
      }),
      getAnalytics: build.query<GetAnalyticsApiResponse, GetAnalyticsApiArg>({
        query: (queryArg) => ({
          url: `/analytics`,
          params: {
            weekStarts: queryArg.weekStarts,
          },
        }),
        providesTags: ["doubt", "homework"],
      }),
      listNotifications: build.query<
        ListNotificationsApiResponse,
        ListNotificationsApiArg
      >({
        query: (queryArg) => ({
          url: `/notifications`,
          params: {
            cursor: queryArg.cursor,
          },
        }),
        providesTags: ["notification"],
      }),
      markAllNotificationsRead: build.mutation<
        MarkAllNotificationsReadApiResponse,
        MarkAllNotificationsReadApiArg
      >({
        query: (queryArg) => ({
          url: `/notifications/read-all`,
          method: "POST",
          params: {
            targetId: queryArg.targetId,
          },
        }),
        invalidatesTags: ["notification"],
      }),
      markNotificationRead: build.mutation<
        MarkNotificationReadApiResponse,
        MarkNotificationReadApiArg
      >({
        query: (queryArg) => ({
          url: `/notifications/${encodeURIComponent(String(queryArg.notificationId))}/read`,
          method: "POST",
        }),
        invalidatesTags: ["notification"],
      }),
      createReport: build.mutation<CreateReportApiResponse, CreateReportApiArg>(
        {
          query: (queryArg) => ({
            url: `/reports`,
            method: "POST",
            body: queryArg.reportRequest,
          }),
          invalidatesTags: [],
        },
      ),
      listBlockedUsers: build.query<
        ListBlockedUsersApiResponse,
        ListBlockedUsersApiArg
      >({
        query: (queryArg) => ({
          url: `/blocked-users`,
          params: {
            cursor: queryArg.cursor,
          },
        }),
        providesTags: ["account"],
      }),
      blockUser: build.mutation<BlockUserApiResponse, BlockUserApiArg>({
        query: (queryArg) => ({
          url: `/blocked-users/${encodeURIComponent(String(queryArg.blockedId))}`,
          method: "PUT",
        }),
        invalidatesTags: [
          "account",
          "chat",
          "doubt",
          "homework",
          "notification",
        ],
      }),
      unblockUser: build.mutation<UnblockUserApiResponse, UnblockUserApiArg>({
        query: (queryArg) => ({
          url: `/blocked-users/${encodeURIComponent(String(queryArg.blockedId))}`,
          method: "DELETE",
        }),
        invalidatesTags: [
          "account",
          "chat",
          "doubt",
          "homework",
          "notification",
        ],
      }),
    }),
    overrideExisting: false,
  });
export { injectedRtkApi as generatedApi };
export type GetHealthApiResponse = /** status 200 Successful Response */ {
  [key: string]: string;
};
export type GetHealthApiArg = void;
export type RequestCodeApiResponse = unknown;
export type RequestCodeApiArg = {
  codeRequest: CodeRequest;
};
export type VerifyCodeApiResponse =
  /** status 200 Successful Response */ SignInResponse;
export type VerifyCodeApiArg = {
  verifyRequest: VerifyRequest;
};
export type SignInWithGoogleApiResponse =
  /** status 200 Successful Response */ SignInResponse;
export type SignInWithGoogleApiArg = {
  googleSignInRequest: GoogleSignInRequest;
};
export type RevokeTokenApiResponse = unknown;
export type RevokeTokenApiArg = void;
export type GetCurrentUserApiResponse =
  /** status 200 Successful Response */ UserResponse;
export type GetCurrentUserApiArg = void;
export type DeleteAccountApiResponse = unknown;
export type DeleteAccountApiArg = void;
export type SaveProfileApiResponse =
  /** status 200 Successful Response */ UserResponse;
export type SaveProfileApiArg = {
  body:
    | ({
        role: "student";
      } & StudentProfileRequest)
    | ({
        role: "expert";
      } & ExpertProfileRequest);
};
export type SaveNotificationSettingsApiResponse =
  /** status 200 Successful Response */ UserResponse;
export type SaveNotificationSettingsApiArg = {
  notificationSettings: NotificationSettings;
};
export type GetCountsApiResponse =
  /** status 200 Successful Response */ CountsResponse;
export type GetCountsApiArg = void;
export type ListSubjectsApiResponse =
  /** status 200 Successful Response */ SubjectPage;
export type ListSubjectsApiArg = void;
export type UploadMediaApiResponse =
  /** status 200 Successful Response */ UploadResponse;
export type UploadMediaApiArg = {
  uploadRequest: UploadRequest;
};
export type DownloadMediaApiResponse =
  /** status 200 Successful Response */ Blob;
export type DownloadMediaApiArg = {
  mediaId: string;
};
export type DownloadThumbnailApiResponse =
  /** status 200 Successful Response */ Blob;
export type DownloadThumbnailApiArg = {
  mediaId: string;
};
export type CreateDoubtApiResponse =
  /** status 200 Successful Response */ DoubtResponse;
export type CreateDoubtApiArg = {
  doubtRequest: DoubtRequest;
};
export type ListDoubtsApiResponse =
  /** status 200 Successful Response */ DoubtPage;
export type ListDoubtsApiArg = {
  status?: DoubtStatus | null;
  searchQuery?: string;
  isBookmarked?: boolean | null;
  subjectId?: string | null;
  clientId?: string | null;
  cursor?: string | null;
};
export type ListQueueApiResponse =
  /** status 200 Successful Response */ DoubtPage;
export type ListQueueApiArg = {
  subjectId?: string | null;
  cursor?: string | null;
};
export type GetDoubtApiResponse =
  /** status 200 Successful Response */ DoubtResponse;
export type GetDoubtApiArg = {
  doubtId: string;
};
export type AddBookmarkApiResponse = unknown;
export type AddBookmarkApiArg = {
  doubtId: string;
};
export type RemoveBookmarkApiResponse = unknown;
export type RemoveBookmarkApiArg = {
  doubtId: string;
};
export type GetStrokesApiResponse =
  /** status 200 Successful Response */ StrokesResponse;
export type GetStrokesApiArg = {
  blockId: string;
};
export type ClaimDoubtApiResponse =
  /** status 200 Successful Response */ DoubtResponse;
export type ClaimDoubtApiArg = {
  doubtId: string;
};
export type ReleaseDoubtApiResponse =
  /** status 200 Successful Response */ DoubtResponse;
export type ReleaseDoubtApiArg = {
  doubtId: string;
  body: ReasonRequest | null;
};
export type PublishSolutionApiResponse =
  /** status 200 Successful Response */ DoubtResponse;
export type PublishSolutionApiArg = {
  doubtId: string;
  solutionRequest: SolutionRequest;
};
export type CancelDoubtApiResponse =
  /** status 200 Successful Response */ DoubtResponse;
export type CancelDoubtApiArg = {
  doubtId: string;
};
export type ReopenDoubtApiResponse =
  /** status 200 Successful Response */ DoubtResponse;
export type ReopenDoubtApiArg = {
  doubtId: string;
  body: ReasonRequest | null;
};
export type RateDoubtApiResponse =
  /** status 200 Successful Response */ DoubtResponse;
export type RateDoubtApiArg = {
  doubtId: string;
  ratingRequest: RatingRequest;
};
export type GetChatApiResponse =
  /** status 200 Successful Response */ ChatResponse;
export type GetChatApiArg = {
  chatId: string;
};
export type ListMessagesApiResponse =
  /** status 200 Successful Response */ MessagePage;
export type ListMessagesApiArg = {
  chatId: string;
  cursor?: string | null;
};
export type ListStudentsApiResponse =
  /** status 200 Successful Response */ StudentPage;
export type ListStudentsApiArg = {
  searchQuery?: string;
  cursor?: string | null;
};
export type CreateHomeworkApiResponse =
  /** status 200 Successful Response */ HomeworkResponse;
export type CreateHomeworkApiArg = {
  homeworkRequest: HomeworkRequest;
};
export type ListHomeworkApiResponse =
  /** status 200 Successful Response */ HomeworkPage;
export type ListHomeworkApiArg = {
  status?: HomeworkStatus | null;
  needsReview?: boolean;
  cursor?: string | null;
};
export type GetHomeworkApiResponse =
  /** status 200 Successful Response */ HomeworkResponse;
export type GetHomeworkApiArg = {
  homeworkId: string;
};
export type ExtendDeadlineApiResponse =
  /** status 200 Successful Response */ HomeworkResponse;
export type ExtendDeadlineApiArg = {
  homeworkId: string;
  deadlineRequest: DeadlineRequest;
};
export type CreateSubmissionApiResponse =
  /** status 200 Successful Response */ SubmissionResponse;
export type CreateSubmissionApiArg = {
  homeworkId: string;
  submissionRequest: SubmissionRequest;
};
export type ReviewSubmissionApiResponse =
  /** status 200 Successful Response */ SubmissionResponse;
export type ReviewSubmissionApiArg = {
  submissionId: string;
  reviewRequest: ReviewRequest;
};
export type GetAnalyticsApiResponse =
  /** status 200 Successful Response */ AnalyticsResponse;
export type GetAnalyticsApiArg = {
  /** Monday midnights in the device's zone, oldest first, up to the current week. */
  weekStarts: string[];
};
export type ListNotificationsApiResponse =
  /** status 200 Successful Response */ NotificationPage;
export type ListNotificationsApiArg = {
  cursor?: string | null;
};
export type MarkAllNotificationsReadApiResponse = unknown;
export type MarkAllNotificationsReadApiArg = {
  targetId?: string | null;
};
export type MarkNotificationReadApiResponse = unknown;
export type MarkNotificationReadApiArg = {
  notificationId: string;
};
export type CreateReportApiResponse =
  /** status 200 Successful Response */ ReportResponse;
export type CreateReportApiArg = {
  reportRequest: ReportRequest;
};
export type ListBlockedUsersApiResponse =
  /** status 200 Successful Response */ BlockedUserPage;
export type ListBlockedUsersApiArg = {
  cursor?: string | null;
};
export type BlockUserApiResponse = unknown;
export type BlockUserApiArg = {
  blockedId: string;
};
export type UnblockUserApiResponse = unknown;
export type UnblockUserApiArg = {
  blockedId: string;
};
export type ErrorResponse = {
  code: string;
  message: string;
  fieldErrors: {
    [key: string]: string;
  } | null;
};
export type CodeRequest = {
  email: string;
};
export type Role = "student" | "expert" | "admin";
export type Board = "CBSE" | "ICSE" | "State Board" | "IB";
export type ExpertStatus = "pending" | "approved" | "suspended";
export type UserResponse = {
  pushEnabled: boolean;
  doubtNotificationsEnabled: boolean;
  chatNotificationsEnabled: boolean;
  homeworkNotificationsEnabled: boolean;
  emailNotificationsEnabled: boolean;
  id: string;
  email: string;
  role: Role | null;
  displayName: string;
  board: Board | null;
  classLevel: number | null;
  subjects: string[];
  unapprovedSubjects: string[];
  boardsServed: Board[];
  expertStatus: ExpertStatus | null;
  createdAt: string;
};
export type SignInResponse = {
  token: string;
  user: UserResponse;
};
export type VerifyRequest = {
  email: string;
  code: string;
};
export type GoogleSignInRequest = {
  idToken: string;
};
export type StudentProfileRequest = {
  role: "student";
  displayName: string;
  board: Board;
  classLevel: number;
};
export type ExpertProfileRequest = {
  role: "expert";
  displayName: string;
  subjects: string[];
  boardsServed: Board[];
};
export type NotificationSettings = {
  pushEnabled: boolean;
  doubtNotificationsEnabled: boolean;
  chatNotificationsEnabled: boolean;
  homeworkNotificationsEnabled: boolean;
  emailNotificationsEnabled: boolean;
};
export type DoubtCounts = {
  submitted: number;
  assigned: number;
  solved: number;
  cancelled: number;
};
export type CountsResponse = {
  doubts: DoubtCounts;
  maxAssignedDoubts: number;
  queuedDoubts: number;
  /** To hand in for a student; to review for an expert. */
  openHomework: number;
  unreadNotifications: number;
};
export type SubjectResponse = {
  id: string;
  name: string;
  boards: Board[];
};
export type SubjectPage = {
  items: SubjectResponse[];
  nextCursor: string | null;
};
export type UploadResponse = {
  id: string;
  mime: string;
  bytes: number;
};
export type MediaKind = "image" | "audio" | "drawing";
export type UploadRequest = {
  file: Blob;
  kind: MediaKind;
  clientId: string;
  sourceMediaId?: string | null;
};
export type DoubtStatus = "submitted" | "assigned" | "solved" | "cancelled";
export type DoubtAction =
  "claim" | "release" | "publish" | "cancel" | "reopen" | "rate";
export type ImageResponse = {
  id: string;
  width: number;
  height: number;
  sourceMediaId: string | null;
  isAvailable: boolean;
};
export type BlockType = "text" | "image" | "drawing";
export type BlockResponse = {
  id: string;
  type: BlockType;
  text: string | null;
  mediaId: string | null;
  media: ImageResponse | null;
};
export type SolutionResponse = {
  id: string;
  doubtId: string;
  expertId: string;
  expertName: string;
  blocks: BlockResponse[];
  publishedAt: string;
};
export type DoubtEventType =
  | "submitted"
  | "assigned"
  | "released"
  | "claim_expired"
  | "expert_removed"
  | "solved"
  | "reopened"
  | "rated"
  | "cancelled";
export type DoubtEventResponse = {
  id: string;
  type: DoubtEventType;
  expertName: string | null;
  reason: string | null;
  /** The chat with that expert, if the caller may read it. */
  chatId: string | null;
  createdAt: string;
};
export type DoubtResponse = {
  id: string;
  clientId: string;
  studentId: string;
  subjectId: string;
  board: Board;
  classLevel: number;
  title: string;
  text: string;
  voiceId: string | null;
  voiceSeconds: number | null;
  status: DoubtStatus;
  expertId: string | null;
  createdAt: string;
  claimedAt: string | null;
  solvedAt: string | null;
  claimExpiresAt: string | null;
  reopenExpiresAt: string | null;
  reopenCount: number;
  rating: number | null;
  studentName: string;
  expertName: string | null;
  subjectName: string;
  imageIds: string[];
  chatId: string | null;
  unreadMessageCount: number;
  isBookmarked: boolean;
  /** From 1, for the student's submitted doubt. Null if no expert covers it. */
  queuePosition: number | null;
  allowedActions: DoubtAction[];
  images: ImageResponse[];
  isVoiceRemoved: boolean;
  solution: SolutionResponse | null;
  earlierSolutions: SolutionResponse[];
  timeline: DoubtEventResponse[];
};
export type DoubtRequest = {
  clientId: string;
  subjectId: string;
  title: string;
  text?: string;
  imageIds?: string[];
  voiceId?: string | null;
  voiceSeconds?: number | null;
};
export type DoubtSummary = {
  id: string;
  clientId: string;
  studentId: string;
  subjectId: string;
  board: Board;
  classLevel: number;
  title: string;
  text: string;
  voiceId: string | null;
  voiceSeconds: number | null;
  status: DoubtStatus;
  expertId: string | null;
  createdAt: string;
  claimedAt: string | null;
  solvedAt: string | null;
  claimExpiresAt: string | null;
  reopenExpiresAt: string | null;
  reopenCount: number;
  rating: number | null;
  studentName: string;
  expertName: string | null;
  subjectName: string;
  imageIds: string[];
  chatId: string | null;
  unreadMessageCount: number;
  isBookmarked: boolean;
  /** From 1, for the student's submitted doubt. Null if no expert covers it. */
  queuePosition: number | null;
  allowedActions: DoubtAction[];
};
export type DoubtPage = {
  items: DoubtSummary[];
  nextCursor: string | null;
};
export type StrokesResponse = {
  strokesJson: string;
};
export type ReasonRequest = {
  reason?: string | null;
};
export type DrawingBlockRequest = {
  type: "drawing";
  mediaId: string;
  strokesJson: string;
};
export type ImageBlockRequest = {
  type: "image";
  mediaId: string;
};
export type TextBlockRequest = {
  type: "text";
  text: string;
};
export type SolutionRequest = {
  clientId: string;
  blocks: (
    | ({
        type: "drawing";
      } & DrawingBlockRequest)
    | ({
        type: "image";
      } & ImageBlockRequest)
    | ({
        type: "text";
      } & TextBlockRequest)
  )[];
};
export type RatingRequest = {
  rating: number;
};
export type ChatClosure = "expired" | "released" | "partner_unavailable";
export type ChatResponse = {
  id: string;
  doubtId: string;
  doubtTitle: string;
  subjectId: string;
  partnerId: string;
  partnerName: string;
  closure: ChatClosure | null;
};
export type MessageResponse = {
  id: string;
  clientId: string;
  chatId: string;
  authorId: string;
  body: string | null;
  mediaId: string | null;
  media: ImageResponse | null;
  isMasked: boolean;
  isHidden: boolean;
  sentAt: string;
  readBy: {
    [key: string]: string;
  };
};
export type MessagePage = {
  items: MessageResponse[];
  nextCursor: string | null;
};
export type StudentResponse = {
  id: string;
  displayName: string;
  classLevel: number | null;
  solvedDoubtCount: number;
  lastSubjectId: string;
};
export type StudentPage = {
  items: StudentResponse[];
  nextCursor: string | null;
};
export type HomeworkStatus = "pending" | "submitted" | "late" | "reviewed";
export type HomeworkAction = "submit" | "review" | "extend";
export type SubmissionResponse = {
  id: string;
  clientId: string;
  homeworkId: string;
  studentId: string;
  text: string;
  imageIds: string[];
  images: ImageResponse[];
  markedImages: ImageResponse[];
  submittedAt: string;
  late: boolean;
  status: "submitted" | "reviewed";
  grade: number | null;
  feedback: string | null;
  reviewedAt: string | null;
};
export type HomeworkResponse = {
  id: string;
  expertId: string;
  studentId: string;
  subjectId: string;
  title: string;
  instructions: string;
  dueAt: string;
  createdAt: string;
  closedAt: string | null;
  expertName: string;
  studentName: string;
  subjectName: string;
  status: HomeworkStatus;
  submissionCount: number;
  lastSubmittedAt: string | null;
  grade: number | null;
  allowedActions: HomeworkAction[];
  imageIds: string[];
  images: ImageResponse[];
  submissions: SubmissionResponse[];
};
export type HomeworkRequest = {
  clientId: string;
  studentId: string;
  subjectId: string;
  title: string;
  instructions: string;
  imageIds?: string[];
  dueAt: string;
};
export type HomeworkSummary = {
  id: string;
  expertId: string;
  studentId: string;
  subjectId: string;
  title: string;
  instructions: string;
  dueAt: string;
  createdAt: string;
  closedAt: string | null;
  expertName: string;
  studentName: string;
  subjectName: string;
  status: HomeworkStatus;
  submissionCount: number;
  lastSubmittedAt: string | null;
  grade: number | null;
  allowedActions: HomeworkAction[];
};
export type HomeworkPage = {
  items: HomeworkSummary[];
  nextCursor: string | null;
};
export type DeadlineRequest = {
  dueAt: string;
};
export type SubmissionRequest = {
  clientId: string;
  text?: string;
  imageIds?: string[];
};
export type ReviewRequest = {
  grade: number;
  feedback?: string;
  /** Drawings whose source is an image of the submission. */
  markedImageIds?: string[];
};
export type SubjectCount = {
  subjectId: string;
  subjectName: string;
  solvedCount: number;
};
export type AnalyticsResponse = {
  solvedCount: number;
  weeklySolvedCounts: number[];
  medianSolveSeconds: number | null;
  averageRating: number | null;
  ratingCount: number;
  reviewedHomeworkCount: number;
  subjectCounts: SubjectCount[];
};
export type NotificationType =
  | "doubt_assigned"
  | "doubt_solved"
  | "doubt_released"
  | "doubt_reopened"
  | "doubt_cancelled"
  | "claim_expiring"
  | "new_message"
  | "homework_set"
  | "homework_due"
  | "homework_updated"
  | "submission_received"
  | "submission_reviewed"
  | "account_approved";
export type NotificationTargetType = "doubt" | "chat" | "homework" | "account";
export type NotificationResponse = {
  id: string;
  userId: string;
  type: NotificationType;
  targetType: NotificationTargetType;
  targetId: string;
  title: string;
  body: string;
  read: boolean;
  createdAt: string;
};
export type NotificationPage = {
  items: NotificationResponse[];
  nextCursor: string | null;
};
export type ReportResponse = {
  id: string;
  createdAt: string;
};
export type ReportTargetType =
  "message" | "doubt" | "solution" | "homework" | "user";
export type ReportReason =
  "bullying" | "inappropriate" | "contact_details" | "spam" | "other";
export type ReportRequest = {
  clientId: string;
  targetType: ReportTargetType;
  targetId: string;
  reason: ReportReason;
  note?: string | null;
};
export type BlockedUserResponse = {
  id: string;
  displayName: string;
};
export type BlockedUserPage = {
  items: BlockedUserResponse[];
  nextCursor: string | null;
};
export const {
  useGetHealthQuery,
  useRequestCodeMutation,
  useVerifyCodeMutation,
  useSignInWithGoogleMutation,
  useRevokeTokenMutation,
  useGetCurrentUserQuery,
  useDeleteAccountMutation,
  useSaveProfileMutation,
  useSaveNotificationSettingsMutation,
  useGetCountsQuery,
  useListSubjectsQuery,
  useUploadMediaMutation,
  useDownloadMediaQuery,
  useDownloadThumbnailQuery,
  useCreateDoubtMutation,
  useListDoubtsQuery,
  useListQueueQuery,
  useGetDoubtQuery,
  useAddBookmarkMutation,
  useRemoveBookmarkMutation,
  useGetStrokesQuery,
  useClaimDoubtMutation,
  useReleaseDoubtMutation,
  usePublishSolutionMutation,
  useCancelDoubtMutation,
  useReopenDoubtMutation,
  useRateDoubtMutation,
  useGetChatQuery,
  useListMessagesQuery,
  useListStudentsQuery,
  useCreateHomeworkMutation,
  useListHomeworkQuery,
  useGetHomeworkQuery,
  useExtendDeadlineMutation,
  useCreateSubmissionMutation,
  useReviewSubmissionMutation,
  useGetAnalyticsQuery,
  useListNotificationsQuery,
  useMarkAllNotificationsReadMutation,
  useMarkNotificationReadMutation,
  useCreateReportMutation,
  useListBlockedUsersQuery,
  useBlockUserMutation,
  useUnblockUserMutation,
} = injectedRtkApi;
