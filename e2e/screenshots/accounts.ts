import { createPairWithLongestTexts } from "@/e2e/screenshots/longest-texts";
import type { AccountName } from "@/e2e/screenshots/scene";
import * as api from "@/e2e/support/api";

export async function getAccount(
  name: AccountName,
  hasLongestTexts: boolean,
): Promise<api.Account> {
  switch (name) {
    case "student":
    case "expert":
      if (hasLongestTexts) return (await createPairWithLongestTexts())[name];
      return api.signIn(name === "student" ? "aarav@example.com" : "meera@example.com");
    case "newStudent":
      return api.createStudent();
    case "newExpert":
      return api.createExpert({ subjects: ["psychology", "computer-science"] });
    case "pendingExpert":
      return api.signIn("kabir@example.com");
    case "suspended":
      return api.setStatus(await api.createStudent(), "suspended");
    case "withoutProfile":
      return api.signIn();
    case "blocker": {
      const pair = { student: await api.createStudent(), expert: await api.createExpert() };
      await api.createSolvedDoubt(pair);
      await pair.student.client.put(`/blocked-users/${pair.expert.user.id}`);
      return pair.student;
    }
  }
}
