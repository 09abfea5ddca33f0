import { expect } from "@playwright/test";

import * as api from "@/e2e/support/api";
import { test } from "@/e2e/support/fixtures";
import { fillDoubt, signInByEmail } from "@/e2e/support/steps";

test("a new expert waits for approval and then reaches the queue", async ({ openPhone }) => {
  const email = api.generateEmail();
  const phone = await openPhone();
  await signInByEmail(phone, email);
  await phone.selectOption(/I’m an expert/);
  await phone.pressButton("Continue");
  await phone.getInput("Display name").fill("Leela Nair");
  await phone.pressButton("Add subjects");
  await phone.selectOption("Spanish");
  await phone.pressButton("Done");
  await phone.selectOption("IB");
  await phone.pressButton("Apply as an expert");
  await expect(phone.getText("Pending approval")).toBeVisible();

  api.executeSql("UPDATE users SET expert_status = 'approved' WHERE email = ?", email);

  await expect(phone.getText("No open doubts in your subjects.")).toBeVisible({ timeout: 30_000 });
});

test("Google sign-in leads to the role choice", async ({ openPhone }) => {
  const phone = await openPhone();

  await phone.pressButton("Continue with Google");

  await expect(phone.getText("I’m a student")).toBeVisible();
});

test("a revoked token returns to Welcome and the draft waits for the next sign-in", async ({
  openPhone,
  pair,
}) => {
  const phone = await openPhone(pair.student);
  await fillDoubt(phone, "Hindi", "संधि क्या है?");

  await pair.student.client.post("/auth/sign-out");

  await signInByEmail(phone, pair.student.user.email);
  await phone.pressButton("+ Ask");
  await expect(phone.getInput("Title")).toHaveValue("संधि क्या है?");
});

test("a suspended student is told so", async ({ openPhone, pair }) => {
  const phone = await openPhone(pair.student);
  await expect(phone.getText("No doubts yet — ask your first one.")).toBeVisible();

  api.executeSql("UPDATE users SET expert_status = 'suspended' WHERE id = ?", pair.student.user.id);
  await api.runSweeps();

  await expect(phone.getText("Your account is suspended")).toBeVisible();
});

test("a deleted student appears to the expert as Deleted user", async ({ openPhone, pair }) => {
  const { title } = await api.createSolvedDoubt(pair);
  const student = await openPhone(pair.student);
  await student.openTab("Settings");
  await student.pressButton("Delete account");

  await student.pressButton("Delete my account");

  await expect(student.getButton("Send code")).toBeVisible();
  const expert = await openPhone(pair.expert);
  await expert.openTab("Assigned");
  await expert.selectOption("Solved");
  await expect(expert.getCard(title)).toContainText("Deleted user");
});

test("the dev panel switches to a demo account in one tap", async ({ openPhone, pair }) => {
  const phone = await openPhone(pair.expert);
  await phone.pressButton("Dev tools");

  await phone.pressButton("Sign in as Aarav");

  await expect(phone.getText("Hi, Aarav")).toBeVisible();
});
