export const draftKeys = {
  doubt: "doubt",
  pickerRoute: "picker-route",
  forOutboxItem: (clientId: string) => `outbox-${clientId}`,
  forSolution: (doubtId: string) => `solution-${doubtId}`,
  forReason: (doubtId: string) => `reason-${doubtId}`,
  forReport: (targetId: string) => `report-${targetId}`,
  forChat: (chatId: string) => `chat-${chatId}`,
  forHomework: (studentId = "any") => `homework-${studentId}`,
  forSubmission: (homeworkId: string) => `submission-${homeworkId}`,
  forReview: (homeworkId: string) => `review-${homeworkId}`,
};
