import { expect } from "@playwright/test";

import * as api from "@/e2e/support/api";
import { test } from "@/e2e/support/fixtures";
import { readImageSize } from "@/e2e/support/pixels";
import { fillDoubt, openChat } from "@/e2e/support/steps";

test("a claim and a solution appear live on the student's open doubt", async ({
  openPhone,
  pair,
}) => {
  const expert = await openPhone(await api.createExpert({ subjects: ["physics"] }));
  const student = await openPhone(pair.student);
  await fillDoubt(student, "Physics", "Block on a slope");
  await student.pickPhotos("Gallery", Object.values(api.PHOTO_PATHS));
  await expect(student.getText("2/5")).toBeVisible();
  await student.pressButton("Submit doubt");
  await expect(student.getText(/You’re 1st in line/)).toBeVisible();

  await expert.pressButton("Claim");
  await expect(student.getGraphic("Status: Assigned")).toBeVisible();
  await expert.pressButton("Solve");
  await expert.pressButton("Text");
  await expert.getInput("Text of block 1").fill("Split the weight into two parts.");
  await expert.pressButton("Image");
  await expert.pickPhotos("Gallery", [api.PHOTO_PATHS.slope]);
  await expert.pressButton("Move block 2 up");
  await expect(expert.getInput("Text of block 2")).toHaveValue("Split the weight into two parts.");
  await expert.pressButton("Publish");

  await expect(student.getText("Split the weight into two parts.")).toBeVisible();
  await expect(student.getButton("Solution photo")).toBeVisible();
});

test("a cropped photo is marked, published with a formula, replayed, saved, found and read offline", async ({
  openPhone,
  pair,
}) => {
  const student = await openPhone(pair.student);
  await fillDoubt(student, "Science", "Which way does it slide?");
  await student.pickPhotos("Gallery", [api.PHOTO_PATHS.slope]);
  await student.pressButton("Crop photo 1");
  await student.pressButton("Rotate");
  await student.dragAcross(student.getGraphic("Crop corner, bottom right"), [0.5, 0.5], [0.5, -3]);
  await student.pressButton("Done");
  await student.pressButton("Submit doubt");
  const [width, height] = await readImageSize(student.getButton("Question photo"));
  expect(width).toBe(768);
  expect(height).toBeLessThan(1000);

  const expert = await openPhone(await api.createExpert({ subjects: ["science"] }));
  await expert.pressButton("Claim");
  await expert.pressButton("Solve");
  await expert.pressButton("Add drawing");
  await expert.selectOption("Photo 1");
  await expert.selectOption("Arrow");
  for (const y of [0.2, 0.3, 0.4, 0.5, 0.6, 0.7, 0.8]) {
    await expert.dragAcross(expert.getGraphic("Drawing page"), [0.2, y], [0.8, y]);
  }
  await expert.pressButton("Save");
  await expert.pressButton("Text");
  await expert.getInput("Text of block 2").fill("Gravity wins: $$a = g \\sin\\theta$$");
  await expert.pressButton("Publish");

  await student.pressButton("Replay");
  await student.pressButton("Pause");
  await student.pressButton("Restart");
  await expect(student.getButton("Replay")).toBeVisible();
  await student.pressButton("Add to Saved");
  await expect(student.getButton("Remove from Saved")).toBeVisible();
  await student.pressButton("Back");
  await student.pressButton("Search");
  await student.getInput("Search doubts and solutions").fill("friction");
  await expect(student.getText("Nothing found")).toBeVisible();
  await student.getInput("Search doubts and solutions").fill("GRAVITY");
  await expect(student.getCard("Which way does it slide?")).toBeVisible();

  await student.page.route(`${api.API_URL}/**`, (route) => route.abort());
  await student.page.reload();
  await student.openTab("Saved");
  await student.openCard("Which way does it slide?");
  await expect(student.getButton("Question photo")).toBeVisible();
  await expect(student.getButton("Drawing")).toBeVisible();
  await expect(student.getGraphic(/^Formula/)).toBeVisible();
});

test("the tab bar's camera lands in Ask Doubt with the photo attached", async ({
  openPhone,
  pair,
}) => {
  const phone = await openPhone(pair.student);

  await phone.pickPhotos("Ask with the camera", [api.PHOTO_PATHS.slope]);

  await expect(phone.getButton("Crop photo 1")).toBeVisible();
});

test("a released doubt shows the reason and keeps the old chat readable", async ({
  openPhone,
  pair,
}) => {
  const { title } = await api.createAssignedDoubt(pair);
  const expert = await openPhone(pair.expert);
  await expert.openTab("Assigned");
  await expert.openCard(title);
  await expert.pressButton("Release");
  await expert.getInput("Reason (optional)").fill("Not my topic");

  await expert.pressButton("Release doubt");

  const student = await openPhone(pair.student);
  await student.openCard(title);
  await expect(student.getText("“Not my topic”")).toBeVisible();
  await student.pressButton("Read that chat");
  await expect(student.getText(/This chat closed when the doubt went back/)).toBeVisible();
});

test("a student reopens a solved doubt with a reason", async ({ openPhone, pair }) => {
  const { title } = await api.createSolvedDoubt(pair);
  const phone = await openPhone(pair.student);
  await phone.openCard(title);
  await phone.pressButton("Mark unresolved / Reopen");
  await phone.getInput("Reason (optional)").fill("Why cheaper?");

  await phone.pressButton("Reopen doubt");

  await expect(phone.getText("Reopened: Why cheaper?")).toBeVisible();
});

test("reading a solution clears its notifications", async ({ openPhone, pair }) => {
  const { title } = await api.createSolvedDoubt(pair);
  const phone = await openPhone(pair.student);
  await expect(phone.getButton("Notifications, 2 unread")).toBeVisible();

  await phone.openCard(title);
  await phone.pressButton("Back");

  await expect(phone.getButton("Notifications, 0 unread")).toBeVisible();
});

test("a student rates a solution", async ({ openPhone, pair }) => {
  const { title } = await api.createSolvedDoubt(pair);
  const phone = await openPhone(pair.student);
  await phone.openCard(title);
  await phone.selectOption("4 stars");

  await phone.pressButton("Send rating");

  await expect(phone.getGraphic("Rated 4 out of 5")).toBeVisible();
});

test("a cancelled doubt moves to its own filter", async ({ openPhone, pair }) => {
  const { title } = await api.createDoubt(pair.student);
  const phone = await openPhone(pair.student);
  await phone.openCard(title);
  await phone.pressButton("Cancel doubt");

  await phone.pressButton("Yes, cancel it");

  await phone.pressButton("Back");
  await phone.selectOption("Cancelled 1");
  await expect(phone.getCard(title)).toBeVisible();
});

test("an open chat turns read-only 7 days after the solve", async ({ openPhone, pair }) => {
  const { id, title } = await api.createSolvedDoubt(pair);
  const phone = await openPhone(pair.student);
  await openChat(phone, title);
  await phone.getInput("Message").fill("One more thing");
  api.executeSql("UPDATE doubts SET solved_at = datetime('now', '-7 days') WHERE id = ?", id);

  await phone.pressButton("Send");

  await expect(phone.getText(/This chat closed 7 days after/)).toBeVisible();
});
