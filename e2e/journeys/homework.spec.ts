import { expect } from "@playwright/test";

import * as api from "@/e2e/support/api";
import { test } from "@/e2e/support/fixtures";
import { readImageColor } from "@/e2e/support/pixels";
import { openReview } from "@/e2e/support/steps";
import { inkColors } from "@/theme.config";

test("a deadline of 23:59 in India shows as 22:29 in Dubai", async ({ openPhone, pair }) => {
  await api.createSolvedDoubt(pair);
  const expert = await openPhone(pair.expert);
  await expert.openTab("Homework");
  await expert.pressButton("Set homework");
  await expert.openCard("Choose a student");
  await expert.openCard("Ishaan");
  await expert.getInput("Title").fill("Supply curves");
  await expert.getInput("Instructions").fill("Draw three.");
  await expert.pressButton("6:00 pm");
  await expert.page.getByLabel("Deadline time").fill("23:59");

  await expert.pressButton("Set homework");

  const student = await openPhone(pair.student, { timezoneId: "Asia/Dubai" });
  await student.openTab("Homework");
  await expect(student.getCard("Supply curves")).toContainText("10:29 pm");
});

test("the student sees the expert's marks on the page", async ({ openPhone, pair }) => {
  const { id, title } = await api.createHomework(pair);
  await api.createSubmission(pair.student, id, { imageIds: [await api.uploadPhoto(pair.student)] });
  const expert = await openPhone(pair.expert);
  await openReview(expert, title);
  await expert.pressButton("Mark up");
  await expert.selectOption("Thick");
  await expert.dragAcross(expert.getGraphic("Drawing page"), [0.2, 0.2], [0.6, 0.2]);
  await expert.pressButton("Save");
  await expert.selectOption("Grade 0");

  await expert.pressButton("Mark reviewed");

  const student = await openPhone(pair.student);
  await student.pressButton(/^Notifications/);
  await student.openCard("Anita Rao graded your work");
  await expect(student.getText("0/10")).toBeVisible();
  expect(await readImageColor(student.getButton("Page"), [0.4, 0.2])).toBe(inkColors.Red);
});

test("an extension turns late homework back to pending", async ({ openPhone, pair }) => {
  const { id, title } = await api.createHomework(pair);
  api.executeSql("UPDATE homework SET due_at = datetime('now', '-1 hour') WHERE id = ?", id);
  const phone = await openPhone(pair.expert);
  await phone.openTab("Homework");
  await phone.openCard(title);
  await phone.pressButton("Extend deadline");
  await phone.selectOption("Next week");

  await phone.pressButton("Save deadline");

  await expect(phone.getText("Pending")).toBeVisible();
});

test("a missing grade is scrolled into view below five pages", async ({ openPhone, pair }) => {
  const { id, title } = await api.createHomework(pair);
  const imageIds = await Promise.all(
    Array.from({ length: 5 }, () => api.uploadPhoto(pair.student)),
  );
  await api.createSubmission(pair.student, id, { imageIds });
  const phone = await openPhone(pair.expert);
  await openReview(phone, title);

  await phone.pressButton("Mark reviewed");

  await expect(phone.getText("Pick a grade from 0 to 10.")).toBeInViewport();
});
