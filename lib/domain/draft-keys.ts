export const draftKeys = {
  doubt: "doubt",
  pickerRoute: "picker-route",
  forOutboxItem: (clientId: string) => `outbox-${clientId}`,
  forSolution: (doubtId: string) => `solution-${doubtId}`,
  forChat: (chatId: string) => `chat-${chatId}`,
  forHomework: (studentId = "any") => `homework-${studentId}`,
  forSubmission: (homeworkId: string) => `submission-${homeworkId}`,
  forReview: (homeworkId: string) => `review-${homeworkId}`,
};
