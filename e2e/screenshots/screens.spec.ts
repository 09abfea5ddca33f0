import { AxeBuilder } from "@axe-core/playwright";
import { type BrowserContext, expect, type Page } from "@playwright/test";

import { getAccount } from "@/e2e/screenshots/accounts";
import { emulateLargeText, emulateSafeArea } from "@/e2e/screenshots/emulation";
import { ACCOUNT_SCENES } from "@/e2e/screenshots/scenes/account";
import { ASKING_SCENES } from "@/e2e/screenshots/scenes/asking";
import { CHAT_SCENES } from "@/e2e/screenshots/scenes/chat";
import { DOUBT_SCENES } from "@/e2e/screenshots/scenes/doubt";
import { HOMEWORK_SCENES } from "@/e2e/screenshots/scenes/homework";
import { SOLVING_SCENES } from "@/e2e/screenshots/scenes/solving";
import { test } from "@/e2e/support/fixtures";

const SCENES = [
  ...ACCOUNT_SCENES,
  ...ASKING_SCENES,
  ...DOUBT_SCENES,
  ...CHAT_SCENES,
  ...SOLVING_SCENES,
  ...HOMEWORK_SCENES,
];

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
        ...(state === "denied" ? { url: "/?deny-notifications" } : { permissions: ["microphone"] }),
      });
      const { page } = phone;
      await page.addStyleTag({ content: '[aria-label="Dev tools"] { display: none }' });
      if (variant !== "small") await emulateSafeArea(page);
      if (variant === "large-text") await emulateLargeText(page);
      await page.getByRole("heading").first().waitFor();

      for (const step of steps) {
        await (typeof step === "function" ? step(phone) : phone.pressButton(step));
      }
      if (state !== "loading") await expect(page.getByRole("progressbar")).toHaveCount(0);
      await page.waitForTimeout(SETTLE_DELAY_MS);
      if (request && state === "offline") {
        await phone.setOffline(true);
        await expect(phone.getText(/You’re offline/).first()).toBeVisible();
      }
      await page.screenshot({ path: `screenshots/${variant}/${screen}-${state}.png` });
      await page.unrouteAll({ behavior: "wait" });

      expect(await listSeriousViolations(page)).toEqual([]);
    });
  }
}

async function listSeriousViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ["violations"] })
    .setLegacyMode()
    .analyze();
  return violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .map(({ id, nodes }) => `${id}: ${String(nodes[0]?.html)}`);
}
