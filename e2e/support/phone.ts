import { expect, type Locator, type Page } from "@playwright/test";

type Name = string | RegExp;
/** A position inside an element, as fractions of its width and height. */
export type Position = [x: number, y: number];

/** Drives the app by what a user sees. Screens that are covered by another are ignored. */
export class Phone {
  constructor(readonly page: Page) {}

  getText(text: Name): Locator {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  getButton(name: Name): Locator {
    return this.page.getByRole("button", { name, exact: true });
  }

  getCard(title: string): Locator {
    return this.page.getByRole("button").filter({ hasText: title });
  }

  getInput(name: string): Locator {
    return this.page.getByRole("textbox", { name, exact: true });
  }

  getGraphic(name: Name): Locator {
    return this.page.getByRole("img", { name, exact: true });
  }

  async pressButton(name: Name): Promise<void> {
    await this.getButton(name).first().click();
  }

  async selectOption(name: Name): Promise<void> {
    const options = { name, exact: true };
    await this.page
      .getByRole("radio", options)
      .or(this.page.getByRole("checkbox", options))
      .last()
      .click();
  }

  async openTab(label: string): Promise<void> {
    await this.pressButton(new RegExp(`^${label} tab`));
  }

  async openCard(title: string): Promise<void> {
    await this.getCard(title).first().click();
  }

  async pickPhotos(buttonName: string, paths: string[]): Promise<void> {
    const fileChooser = this.page.waitForEvent("filechooser");
    await this.pressButton(buttonName);
    await (await fileChooser).setFiles(paths);
  }

  async dragAcross(element: Locator, start: Position, end: Position): Promise<void> {
    const { mouse } = this.page;
    await mouse.move(...(await getScreenPoint(element, start)));
    const target = await getScreenPoint(element, end);
    await mouse.down();
    await mouse.move(...target, { steps: 10 });
    await mouse.up();
  }

  async setOffline(isOffline: boolean): Promise<void> {
    await this.page.context().setOffline(isOffline);
  }
}

export async function getScreenPoint(
  element: Locator,
  [x, y]: Position,
): Promise<[number, number]> {
  await expect(element).toBeVisible();
  const box = await element.boundingBox();
  if (!box) throw new Error("The element has no bounding box.");
  return [box.x + box.width * x, box.y + box.height * y];
}
