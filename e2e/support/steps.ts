/** Sequences of user actions that several journeys share. */

import { expect } from "@playwright/test";

import { generateEmail, getEmailedCode } from "@/e2e/support/api";
import type { Phone } from "@/e2e/support/phone";

export async function requestCode(phone: Phone, email = generateEmail()): Promise<string> {
  await phone.getInput("Email").fill(email);
  await phone.pressButton("Send code");
  await expect(phone.getInput("Code")).toBeVisible();
  return getEmailedCode(email);
}

export async function signInByEmail(phone: Phone, email?: string): Promise<void> {
  const code = await requestCode(phone, email);
  await phone.getInput("Code").fill(code);
}

export async function fillDoubt(phone: Phone, subjectName: string, title: string): Promise<void> {
  await phone.pressButton("+ Ask");
  await phone.pressButton("All subjects");
  await phone.page
    .getByRole("dialog")
    .getByRole("radio", { name: subjectName, exact: true })
    .click();
  await phone.getInput("Title").fill(title);
  await phone.getInput("Your question").fill("I’m stuck at the second step.");
}

export async function openCanvas(phone: Phone): Promise<void> {
  await phone.openTab("Assigned");
  await phone.pressButton("Solve");
  await phone.pressButton("Add drawing");
}

export async function openChat(phone: Phone, doubtTitle: string): Promise<void> {
  await phone.openCard(doubtTitle);
  await phone.pressButton(/^Chat/);
}

export async function sendMessage(phone: Phone, text: string): Promise<void> {
  await phone.getInput("Message").fill(text);
  await phone.pressButton("Send");
}

export async function openReview(phone: Phone, homeworkTitle: string): Promise<void> {
  await phone.openTab("Homework");
  await phone.openCard(homeworkTitle);
  await phone.pressButton("Review");
}
