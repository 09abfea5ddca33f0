import { randomUUID } from "node:crypto";

import * as api from "@/e2e/support/api";
import { LIMITS } from "@/lib/domain/limits";
import type { HomeworkResponse } from "@/lib/generated/types.gen";

const FILLER = " और उत्तल लेंस में प्रतिबिंब for a Thiruvananthapuram worksheet";

function padText(start: string, length: number): string {
  return start.padEnd(length, FILLER);
}

/** Creates the records that the scenes open, with every text at its longest allowed length. */
export async function createPairWithLongestTexts(): Promise<api.Pair> {
  const subjectId = "theory-of-knowledge";
  const buildName = (firstName: string) =>
    firstName.padEnd(LIMITS.displayNameLength, " Venkatanarasimharajuvaripeta");
  const student = await api.createStudent({ displayName: buildName("Aarav") });
  const expert = await api.createExpert({
    displayName: buildName("Meenakshisundaram"),
    subjects: [subjectId, "economics"],
  });
  const pair = { student, expert };
  const imageIds = [await api.uploadPhoto(student)];
  const text = padText("I am stuck", LIMITS.textLength);
  const buildFields = (title: string) => ({
    subjectId,
    imageIds,
    text,
    instructions: text,
    title: padText(title, LIMITS.titleLength),
  });

  await api.createDoubt(student, buildFields("Balancing a redox"));
  const { chatId } = await api.createAssignedDoubt(pair, buildFields("Splitting the middle term"));
  api.executeSql(
    "INSERT INTO messages (id, client_id, chat_id, author_id, body, is_masked, sent_at) VALUES (?1, ?1, ?2, ?3, ?4, 0, datetime('now'))",
    randomUUID(),
    String(chatId),
    expert.user.id,
    padText("Now solve", LIMITS.messageLength),
  );
  const solved = await api.createAssignedDoubt(pair, buildFields("Why is it mg sin"));
  await api.publishSolution(expert, solved.id, padText("Quick check", LIMITS.blockTextLength));
  await student.client.put(`/doubts/${solved.id}/bookmark`);

  const submitted = await api.createHomework(pair, { ...buildFields("Factorising"), imageIds: [] });
  const reviewed = await api.createHomework(pair, {
    ...buildFields("Quadratics practice"),
    imageIds: [],
  });
  for (const { id } of [submitted, reviewed]) {
    await api.createSubmission(student, id, { imageIds, text });
  }
  const { data } = await expert.client.get<HomeworkResponse>(`/homework/${reviewed.id}`);
  for (const { id } of data.submissions) {
    await expert.client.post(`/submissions/${id}/review`, { grade: 10, feedback: text });
  }
  return pair;
}
