import { expect } from "@playwright/test";

import * as api from "@/e2e/support/api";
import { test } from "@/e2e/support/fixtures";
import { readImageColor } from "@/e2e/support/pixels";
import { fillDoubt, openCanvas, openChat, sendMessage, signInByEmail } from "@/e2e/support/steps";
import type { DoubtPage, NotificationPage } from "@/lib/generated/types.gen";
import { inkColors } from "@/theme.config";

test("check 1: a new student submits a doubt with two photos", async ({ openPhone }) => {
  const phone = await openPhone();
  await signInByEmail(phone);
  await phone.pressButton("Continue");
  await phone.getInput("Display name").fill("प्रिया");
  await phone.selectOption("CBSE");
  await phone.selectOption("Class 11");
  await phone.pressButton("Start asking");
  await expect(phone.getText("No doubts yet — ask your first one.")).toBeVisible();

  await fillDoubt(phone, "Physics", "Block on a slope");
  await phone.pickPhotos("Gallery", Object.values(api.PHOTO_PATHS));
  await expect(phone.getText("2/5")).toBeVisible();
  await phone.pressButton("Submit doubt");

  await expect(phone.getGraphic("Status: Submitted")).toBeVisible();
  await expect(phone.getButton(/^Question photo/)).toHaveCount(2);
});

test("check 2: a voice note stops at 120 s and plays back", async ({ openPhone, pair }) => {
  test.setTimeout(300_000);
  const phone = await openPhone(pair.student, { permissions: ["microphone"] });
  await fillDoubt(phone, "French", "Is my accent right?");

  await phone.pressButton("Record a voice note");

  await expect(phone.getButton("Stop recording")).toBeVisible();
  await expect(phone.getButton("Play voice note")).toBeVisible({ timeout: 180_000 });
  // The server measures the file and refuses one that ran past the limit.
  await phone.pressButton("Submit doubt");
  await expect(phone.getGraphic("Status: Submitted")).toBeVisible();
  await expect(phone.getText("2:00")).toBeVisible();
  await phone.pressButton("Play voice note");
  await expect(phone.getText(/^0:0[1-9]$/)).toBeVisible();
});

test("check 3: of two simultaneous claims exactly one wins", async ({ openPhone, pair }) => {
  await api.createDoubt(pair.student, { subjectId: "geography" });
  const student = await openPhone(pair.student);
  const experts = [
    await openPhone(await api.createExpert({ subjects: ["geography"] })),
    await openPhone(await api.createExpert({ subjects: ["geography"] })),
  ];
  // Each claim is held until both buttons have been pressed.
  const heldClaims: (() => Promise<void>)[] = [];
  for (const expert of experts) {
    await expert.page.route("**/claim", (route) => heldClaims.push(() => route.continue()));
    await expert.pressButton("Claim");
  }
  await expect.poll(() => heldClaims.length).toBe(2);

  await Promise.all(heldClaims.map((sendClaim) => sendClaim()));

  const outcomes = await Promise.all(
    experts.map((expert) => expert.getText(/claimed\./i).innerText()),
  );
  expect(outcomes.sort()).toEqual(["Already claimed.", "Claimed. You have 24 h to solve it."]);
  await expect(student.getButton("Notifications, 1 unread")).toBeVisible();
  const { data } = await pair.student.client.get<NotificationPage>("/notifications");
  expect(data.items.map(({ type }) => type)).toEqual(["doubt_assigned"]);
});

test("check 4: a Maths expert's queue has no Chemistry doubt", async ({ openPhone, pair }) => {
  await api.createDoubt(pair.student, { subjectId: "chemistry", title: "Moles in water" });
  await api.createDoubt(pair.student, { subjectId: "maths", title: "Limit of sin x / x" });

  const phone = await openPhone(await api.createExpert({ subjects: ["maths"] }));

  await expect(phone.getCard("Limit of sin x / x")).toBeVisible();
  await expect(phone.getCard("Moles in water")).toHaveCount(0);
});

test("check 5: a message shows read ticks within 3 s of being opened", async ({
  openPhone,
  pair,
}) => {
  const { title } = await api.createAssignedDoubt(pair);
  const student = await openPhone(pair.student);
  const expert = await openPhone(pair.expert);
  await expert.openTab("Assigned");
  await openChat(expert, title);
  await sendMessage(expert, "Try step 2");
  await expect(expert.getGraphic("Sent")).toBeVisible();

  await openChat(student, title);

  await expect(expert.getGraphic("Read")).toBeVisible({ timeout: 3_000 });
});

test("check 6: the student sees the ink of a published drawing", async ({ openPhone, pair }) => {
  const { title } = await api.createAssignedDoubt(pair);
  const expert = await openPhone(pair.expert);
  await openCanvas(expert);
  await expert.selectOption("Blue");
  await expert.selectOption("Thick");
  await expert.dragAcross(expert.getGraphic("Drawing page"), [0.2, 0.3], [0.8, 0.3]);
  await expert.pressButton("Save");

  await expert.pressButton("Publish");

  await expect(expert.getGraphic("Status: Solved")).toBeVisible();
  const student = await openPhone(pair.student);
  await student.openCard(title);
  expect(await readImageColor(student.getButton("Drawing"), [0.5, 0.3])).toBe(inkColors.Blue);
  expect(await readImageColor(student.getButton("Drawing"), [0.5, 0.7])).toBe("#FFFFFF");
});

test("check 7: Reopen is hidden after two reopens", async ({ openPhone, pair }) => {
  const { id, title } = await api.createSolvedDoubt(pair);
  api.executeSql(
    "UPDATE doubts SET reopen_count = 2, solved_at = datetime('now', '-1 hour') WHERE id = ?",
    id,
  );
  const phone = await openPhone(pair.student);

  await phone.openCard(title);

  await expect(phone.getButton("Chat with Anita")).toBeVisible();
  await expect(phone.getButton(/Reopen/)).toHaveCount(0);
});

test("check 8: work handed in after the deadline reaches the expert as late", async ({
  openPhone,
  pair,
}) => {
  const { id, title } = await api.createHomework(pair);
  api.executeSql("UPDATE homework SET due_at = datetime('now', '-3 hours') WHERE id = ?", id);
  const student = await openPhone(pair.student);
  await student.openTab("Homework");
  await student.openCard(title);
  await student.pressButton("Add your work");
  await student.getInput("Your answer").fill("Elasticity is 1.5");

  await student.pressButton("Hand in late");

  await expect(student.getText(/^Handed in late/)).toBeVisible();
  const expert = await openPhone(pair.expert);
  await expert.openTab("Homework");
  await expert.selectOption("Needs review");
  await expert.openCard(title);
  await expert.pressButton("Review");
  await expect(expert.getButton("Mark reviewed")).toBeVisible();
  await expect(expert.getText("Elasticity is 1.5")).toBeVisible();
  await expect(expert.getText("Late")).toBeVisible();
});

test("check 9: the student sees the grade and feedback", async ({ openPhone, pair }) => {
  const { id, title } = await api.createHomework(pair);
  await api.createSubmission(pair.student, id);
  const student = await openPhone(pair.student);
  const expert = await openPhone(pair.expert);
  for (const phone of [student, expert]) {
    await phone.openTab("Homework");
    await phone.openCard(title);
  }
  await expert.pressButton("Review");
  await expert.selectOption("Grade 8");
  await expert.getInput("Feedback").fill("Watch the sign.");

  await expert.pressButton("Mark reviewed");

  await expect(student.getText("Reviewed")).toBeVisible();
  await expect(student.getText("8/10")).toBeVisible();
  await expect(student.getText("Watch the sign.")).toBeVisible();
});

test("check 10: an offline doubt survives a restart and is submitted once", async ({
  openPhone,
  pair,
}) => {
  const phone = await openPhone(pair.student);
  await fillDoubt(phone, "Biology", "Mitosis or meiosis?");
  await phone.setOffline(true);
  await phone.pickPhotos("Gallery", [api.PHOTO_PATHS.slope]);
  await expect(phone.getText("1/5")).toBeVisible();
  await phone.pressButton("Submit doubt");
  await expect(phone.getText("Waiting for internet")).toBeVisible();
  await phone.page.route(`${api.API_URL}/**`, (route) => route.abort());
  await phone.setOffline(false);
  await phone.page.reload();
  await phone.openCard("Mitosis or meiosis?");

  await phone.page.unrouteAll();

  await expect(phone.getGraphic("Status: Submitted")).toBeVisible({ timeout: 45_000 });
  const { data } = await pair.student.client.get<DoubtPage>("/doubts");
  expect(data.items.map(({ imageIds }) => imageIds.length)).toEqual([1]);
});

test("check 11: solves of 2, 4 and 9 hours give a median of 4 h", async ({ openPhone, pair }) => {
  for (const hours of [2, 4, 9]) {
    const { id } = await api.createSolvedDoubt(pair);
    api.executeSql(
      "UPDATE doubts SET claimed_at = datetime(solved_at, ?) WHERE id = ?",
      `-${hours} hours`,
      id,
    );
  }
  const phone = await openPhone(pair.expert);

  await phone.openTab("Analytics");

  await expect(phone.getGraphic("Median to solve: 4 h")).toBeVisible();
});

test("check 12: a doubt unsolved for 24 h returns to the queue", async ({ openPhone, pair }) => {
  const historian = await api.createExpert({ subjects: ["history"] });
  const { id, title } = await api.createAssignedDoubt(
    { ...pair, expert: historian },
    { subjectId: "history" },
  );
  const expert = await openPhone(historian);
  await expect(expert.getText("No open doubts in your subjects.")).toBeVisible();
  api.executeSql("UPDATE doubts SET claimed_at = datetime('now', '-24 hours') WHERE id = ?", id);

  await api.runSweeps();

  await expect(expert.getCard(title)).toBeVisible();
  const student = await openPhone(pair.student);
  await student.openCard(title);
  await expect(student.getGraphic("Status: Submitted")).toBeVisible();
});
