import { expect, type Locator } from "@playwright/test";

import * as api from "@/e2e/support/api";
import { test } from "@/e2e/support/fixtures";
import { getScreenPoint, type Phone } from "@/e2e/support/phone";
import { readImageColor } from "@/e2e/support/pixels";
import { openCanvas } from "@/e2e/support/steps";
import { inkColors } from "@/theme.config";

const PHOTOS = { landscape: api.PHOTO_PATHS.slope, portrait: "e2e/support/portrait.png" };

/** Spreads two fingers from the centre of `element`. */
async function pinchOpen(phone: Phone, element: Locator): Promise<void> {
  const session = await phone.page.context().newCDPSession(phone.page);
  const [x, y] = await getScreenPoint(element, [0.5, 0.5]);
  const getTouchPoints = (offset: number) => [
    { id: 0, x: x - offset, y },
    { id: 1, x: x + offset, y },
  ];
  await session.send("Input.dispatchTouchEvent", {
    type: "touchStart",
    touchPoints: getTouchPoints(30),
  });
  for (let offset = 35; offset <= 100; offset += 5) {
    await session.send("Input.dispatchTouchEvent", {
      type: "touchMove",
      touchPoints: getTouchPoints(offset),
    });
  }
  await session.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] });
}

for (const [orientation, path] of Object.entries(PHOTOS)) {
  for (const width of [320, 430]) {
    test(`marks land on the touched spot of a ${orientation} photo at ${width} px, zoomed or not`, async ({
      openPhone,
      pair,
    }) => {
      await api.createAssignedDoubt(pair, {
        imageIds: [await api.uploadPhoto(pair.student, path)],
      });
      const phone = await openPhone(pair.expert, {
        viewport: { width, height: 800 },
        hasTouch: true,
        deviceScaleFactor: 2,
      });
      await openCanvas(phone);
      for (const option of ["Photo 1", "Red", "Thick"]) await phone.selectOption(option);
      const page = phone.getGraphic("Drawing page");

      await phone.page.touchscreen.tap(...(await getScreenPoint(page.locator("img"), [0.2, 0.25])));
      await pinchOpen(phone, page);
      await expect(phone.getButton("Fit page")).toBeVisible();
      await phone.page.touchscreen.tap(
        ...(await getScreenPoint(page.locator("img"), [0.45, 0.58])),
      );
      await phone.pressButton("Save");
      await phone.pressButton("Publish");

      const drawing = phone.getButton("Drawing");
      expect(await readImageColor(drawing, [0.2, 0.25])).toBe(inkColors.Red);
      expect(await readImageColor(drawing, [0.45, 0.58])).toBe(inkColors.Red);
    });
  }
}

test.describe("image viewer", () => {
  let phone: Phone;
  let image: Locator;
  const getImageWidth = async () => (await image.boundingBox())?.width;

  test.beforeEach(async ({ openPhone, pair }) => {
    const imageIds = [await api.uploadPhoto(pair.student), await api.uploadPhoto(pair.student)];
    const { title } = await api.createDoubt(pair.student, { imageIds });
    phone = await openPhone(pair.student, { hasTouch: true });
    await phone.openCard(title);
    await phone.pressButton("Question photo 1");
    image = phone.page.getByRole("dialog").locator("img").first();
  });

  test("a swipe shows the next photo", async () => {
    await phone.dragAcross(image, [0.9, 0.5], [0.1, 0.5]);

    await expect(phone.getText("Photo 2 of 2")).toBeVisible();
  });

  test("a double tap zooms", async () => {
    await phone.page.mouse.dblclick(...(await getScreenPoint(image, [0.5, 0.5])));

    await expect.poll(getImageWidth).toBeGreaterThan(600);
  });

  test("a pinch zooms", async () => {
    await pinchOpen(phone, image);

    await expect.poll(getImageWidth).toBeGreaterThan(600);
  });
});
