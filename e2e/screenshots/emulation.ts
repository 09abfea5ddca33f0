import type { Page } from "@playwright/test";

const LARGE_TEXT_SCALE = 1.3;

/** Reserves an iPhone's status bar and home indicator. */
export async function emulateSafeArea(page: Page): Promise<void> {
  const session = await page.context().newCDPSession(page);
  await session.send("Emulation.setSafeAreaInsetsOverride", { insets: { top: 47, bottom: 34 } });
}

/** Enlarges the type scale as a phone's text size setting does. Titles and tabs keep theirs. */
export async function emulateLargeText(page: Page): Promise<void> {
  await page.evaluate((scale) => {
    const typeRules = Array.from(document.styleSheets)
      .flatMap((sheet) => Array.from(sheet.cssRules))
      .filter((rule) => rule instanceof CSSStyleRule)
      .filter((rule) => /^\.(leading|text)-(?!display|header|tab)/.test(rule.selectorText));
    for (const { style } of typeRules) {
      style.fontSize &&= `calc(${style.fontSize} * ${scale})`;
      style.lineHeight &&= `calc(${style.lineHeight} * ${scale})`;
    }
  }, LARGE_TEXT_SCALE);
}
