import { expect } from "@playwright/test";

import * as api from "@/e2e/support/api";
import { test } from "@/e2e/support/fixtures";
import type { Phone } from "@/e2e/support/phone";
import { openChat, sendMessage } from "@/e2e/support/steps";

let student: Phone;
let expert: Phone;

test.beforeEach(async ({ openPhone, pair }) => {
  const { title } = await api.createAssignedDoubt(pair);
  student = await openPhone(pair.student);
  expert = await openPhone(pair.expert);
  await expert.openTab("Assigned");
  await openChat(student, title);
  await openChat(expert, title);
});

test("typing shows on the other phone", async () => {
  await student.getInput("Message").fill("I think");

  await expect(expert.getText("typing…")).toBeVisible();
});

test("a photo arrives with its caption masked", async () => {
  await student.pressButton("Add a photo");
  await student.pickPhotos("Gallery", [api.PHOTO_PATHS.slope]);
  await expect(student.getButton("Remove photo")).toBeVisible();

  await sendMessage(student, "Call me on 98450 12763");

  await expect(expert.getButton("Chat photo")).toBeVisible();
  await expect(expert.getText("Call me on ••••••••••")).toBeVisible();
});

test("a reconnect sends what was queued and fetches what was missed", async () => {
  await student.setOffline(true);
  await expect(student.getText(/You’re offline/)).toBeVisible();
  await sendMessage(student, "Written offline");
  await expect(student.getGraphic("Waiting to send")).toBeVisible();
  await sendMessage(expert, "Sent meanwhile");
  await expect(expert.getGraphic("Sent")).toBeVisible();

  await student.setOffline(false);

  await expect(expert.getText("Written offline")).toHaveCount(1);
  await expect(student.getText("Sent meanwhile")).toHaveCount(1);
});

test("a student reports a message", async () => {
  await sendMessage(expert, "Something rude");
  await student.openCard("Something rude");
  await student.pressButton("Report this message");
  await student.selectOption("Rude or bullying");

  await student.pressButton("Send report");

  await expect(student.getText("Thanks for telling us. We’ll look into it.")).toBeVisible();
});

test("a block closes the chat on both phones", async () => {
  await student.pressButton("More options");
  await student.pressButton("Block Anita");

  await student.pressButton("Block");

  await expect(student.getText(/You can no longer message this person/)).toBeVisible();
  await expect(expert.getText("This chat is no longer available.")).toBeVisible();
});
