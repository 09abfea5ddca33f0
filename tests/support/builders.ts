import { randomUUID } from "node:crypto";

import type { OutboxContent } from "@/lib/domain/outbox-item";
import type * as Api from "@/lib/generated/types.gen";

const EARLIER = "2027-01-13T08:00:00Z";

export const STUDENT: Api.UserResponse = {
  id: "student",
  email: "aarav@example.com",
  role: "student",
  displayName: "Aarav",
  board: "CBSE",
  classLevel: 11,
  subjects: [],
  unapprovedSubjects: [],
  boardsServed: [],
  expertStatus: null,
  createdAt: EARLIER,
  pushEnabled: true,
  doubtNotificationsEnabled: true,
  chatNotificationsEnabled: true,
  homeworkNotificationsEnabled: true,
  emailNotificationsEnabled: true,
};

export const EXPERT: Api.UserResponse = {
  ...STUDENT,
  id: "expert",
  role: "expert",
  displayName: "Meera Iyer",
  board: null,
  classLevel: null,
  subjects: ["physics"],
  boardsServed: ["CBSE"],
  expertStatus: "approved",
};

export const PHOTO: Api.ImageResponse = {
  id: "photo",
  width: 1200,
  height: 800,
  sourceMediaId: null,
  isAvailable: true,
};

export const ANALYTICS: Api.AnalyticsResponse = {
  solvedCount: 3,
  weeklySolvedCounts: [0, 0, 0, 0, 0, 0, 1, 2],
  medianSolveSeconds: 14_400,
  averageRating: null,
  ratingCount: 0,
  reviewedHomeworkCount: 0,
  subjectCounts: [{ subjectId: "physics", subjectName: "Physics", solvedCount: 3 }],
};

const PARTICIPANTS = {
  studentId: STUDENT.id,
  studentName: STUDENT.displayName,
  expertId: EXPERT.id,
  expertName: EXPERT.displayName,
  subjectId: "physics",
  subjectName: "Physics",
};

export function buildPage<Item>(...items: Item[]) {
  return { items, nextCursor: null };
}

export function buildDoubt(overrides: Partial<Api.DoubtResponse> = {}): Api.DoubtResponse {
  return {
    ...PARTICIPANTS,
    id: "doubt",
    clientId: "doubt-client",
    board: "CBSE",
    classLevel: 11,
    title: "Block on a slope",
    text: "Is it sin or cos?",
    voiceId: null,
    voiceSeconds: null,
    isVoiceRemoved: false,
    status: "assigned",
    createdAt: EARLIER,
    claimedAt: EARLIER,
    solvedAt: null,
    claimExpiresAt: "2027-01-14T08:00:00Z",
    reopenExpiresAt: null,
    reopenCount: 0,
    rating: null,
    imageIds: [],
    chatId: "chat",
    unreadMessageCount: 0,
    isBookmarked: false,
    queuePosition: null,
    allowedActions: [],
    images: [],
    solution: null,
    earlierSolutions: [],
    timeline: [],
    ...overrides,
  };
}

export function buildChat(overrides: Partial<Api.ChatResponse> = {}): Api.ChatResponse {
  return {
    id: "chat",
    doubtId: "doubt",
    doubtTitle: "Block on a slope",
    subjectId: "physics",
    partnerId: EXPERT.id,
    partnerName: EXPERT.displayName,
    closure: null,
    ...overrides,
  };
}

export function buildMessage(overrides: Partial<Api.MessageResponse> = {}): Api.MessageResponse {
  return {
    id: "message",
    clientId: randomUUID(),
    chatId: "chat",
    authorId: EXPERT.id,
    body: "Try step 2",
    mediaId: null,
    media: null,
    isMasked: false,
    isHidden: false,
    sentAt: EARLIER,
    readBy: {},
    ...overrides,
  };
}

export function buildHomework(overrides: Partial<Api.HomeworkResponse> = {}): Api.HomeworkResponse {
  return {
    ...PARTICIPANTS,
    id: "homework",
    title: "Friction problems",
    instructions: "Solve Q1 to Q5.",
    dueAt: "2027-01-20T12:30:00Z",
    createdAt: EARLIER,
    closedAt: null,
    status: "pending",
    submissionCount: 0,
    lastSubmittedAt: null,
    grade: null,
    allowedActions: ["submit"],
    imageIds: [],
    images: [],
    submissions: [],
    ...overrides,
  };
}

export function buildSubmission(
  overrides: Partial<Api.SubmissionResponse> = {},
): Api.SubmissionResponse {
  return {
    id: "submission",
    clientId: "submission-client",
    homeworkId: "homework",
    studentId: STUDENT.id,
    text: "My working",
    imageIds: [],
    images: [],
    markedImages: [],
    submittedAt: EARLIER,
    late: false,
    status: "submitted",
    grade: null,
    feedback: null,
    reviewedAt: null,
    ...overrides,
  };
}

export function buildSubmittedHomework(
  overrides: Partial<Api.HomeworkResponse> = {},
): Api.HomeworkResponse {
  return buildHomework({
    status: "submitted",
    submissionCount: 1,
    submissions: [buildSubmission()],
    allowedActions: ["extend", "review"],
    ...overrides,
  });
}

export function buildNotification(
  overrides: Partial<Api.NotificationResponse> = {},
): Api.NotificationResponse {
  return {
    id: "notification",
    userId: STUDENT.id,
    type: "doubt_assigned",
    targetType: "doubt",
    targetId: "doubt",
    title: "Meera Iyer picked up your doubt",
    body: "Block on a slope",
    read: false,
    createdAt: EARLIER,
    ...overrides,
  };
}

type DoubtContent = Extract<OutboxContent, { kind: "doubt" }>;

export function buildDoubtContent(overrides: Partial<DoubtContent> = {}): DoubtContent {
  return {
    kind: "doubt",
    clientId: randomUUID(),
    subjectId: "physics",
    title: "Queued doubt",
    text: "Why?",
    images: [],
    voiceNote: null,
    ...overrides,
  };
}

export function buildSubmissionContent(text = "My working"): OutboxContent {
  return {
    kind: "submission",
    clientId: randomUUID(),
    homeworkId: "homework",
    subjectId: "physics",
    title: "Friction problems",
    text,
    images: [],
  };
}
