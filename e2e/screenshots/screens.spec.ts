import { AxeBuilder } from "@axe-core/playwright";
import { type BrowserContext, expect } from "@playwright/test";

import { createPairWithLongestTexts } from "@/e2e/screenshots/longest-texts";
import { type AccountName, SCENES } from "@/e2e/screenshots/scenes";
import * as api from "@/e2e/support/api";
import { test } from "@/e2e/support/fixtures";

/** Covers the search debounce, image decoding and typesetting. */
const SETTLE_DELAY_MS = 1_200;

for (const { screen, state: mainState = "full", account, steps = [], request } of SCENES) {
  for (const state of request ? [mainState, "loading", "error", "offline"] : [mainState]) {
    test(`${screen} ${state}`, async ({ openPhone }, { project }) => {
      const variant = project.name.replace("screenshots-", "");
      const beforeStart = async (context: BrowserContext) => {
        if (request && state === "loading") await context.route(request, () => undefined);
        if (request && state === "error") await context.route(request, (route) => route.abort());
      };
      const phone = await openPhone(account && (await getAccount(account, variant === "small")), {
        beforeStart,
        permissions: state === "denied" ? [] : ["microphone"],
      });
      const { page } = phone;
      await page.addStyleTag({ content: '[aria-label="Dev tools"] { display: none }' });

      for (const step of steps) {
        await (typeof step === "function" ? step(phone) : phone.pressButton(step));
      }
      await page.waitForTimeout(SETTLE_DELAY_MS);
      if (state !== "loading") await expect(page.getByRole("progressbar")).toHaveCount(0);
      if (request && state === "offline") {
        await phone.setOffline(true);
        await expect(phone.getText(/You’re offline/).first()).toBeVisible();
      }
      await page.screenshot({ path: `screenshots/${variant}/${screen}-${state}.png` });

      const { violations } = await new AxeBuilder({ page }).analyze();
      const seriousViolations = violations.filter(
        ({ impact }) => impact === "serious" || impact === "critical",
      );
      expect(seriousViolations.map(({ id, nodes }) => `${id}: ${String(nodes[0]?.html)}`)).toEqual(
        [],
      );
    });
  }
}

async function getAccount(name: AccountName, hasLongestTexts: boolean): Promise<api.Account> {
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
