import {
  type BrowserContext,
  type BrowserContextOptions,
  test as baseTest,
  expect,
} from "@playwright/test";

import { type Account, createExpert, createStudent, type Pair } from "@/e2e/support/api";
import { Phone } from "@/e2e/support/phone";

interface Fixtures {
  expertSubjectId: string;
  /** A new student, and an approved expert who covers `expertSubjectId`. */
  pair: Pair;
  /** Starts the app on a phone of its own, signed in as `account` if one is given. */
  openPhone: (account?: Account, options?: PhoneOptions) => Promise<Phone>;
}

interface PhoneOptions extends BrowserContextOptions {
  url?: string;
  beforeStart?: (context: BrowserContext) => Promise<unknown>;
}

export const test = baseTest.extend<Fixtures>({
  expertSubjectId: ["economics", { option: true }],

  pair: async ({ expertSubjectId }, provide) => {
    await provide({
      student: await createStudent(),
      expert: await createExpert({ subjects: [expertSubjectId] }),
    });
  },

  openPhone: async ({ browser, baseURL }, provide) => {
    const contexts: BrowserContext[] = [];
    const uncaughtErrors: Error[] = [];
    await provide(async (account, { url = "/", beforeStart, ...options } = {}) => {
      const localStorage = account
        ? [
            { name: "auth_token", value: account.token },
            {
              name: "device/current-user",
              value: JSON.stringify({ version: 1, value: account.user }),
            },
          ]
        : [];
      const context = await browser.newContext({
        storageState: { cookies: [], origins: [{ origin: String(baseURL), localStorage }] },
        reducedMotion: "reduce",
        ...options,
      });
      contexts.push(context);
      await beforeStart?.(context);
      const page = await context.newPage();
      page.on("pageerror", (error) => uncaughtErrors.push(error));
      await page.goto(url);
      return new Phone(page);
    });
    for (const context of contexts) await context.close();
    expect(uncaughtErrors).toEqual([]);
  },
});
