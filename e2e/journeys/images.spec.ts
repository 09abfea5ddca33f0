import { expect, type Locator } from "@playwright/test";

import * as api from "@/e2e/support/api";
import { test } from "@/e2e/support/fixtures";
import { getScreenPoint, type Phone } from "@/e2e/support/phone";
import { readImageColor } from "@/e2e/support/pixels";
import { openCanvas } from "@/e2e/support/steps";
import { inkColors } from "@/theme.config";

const TOUCH_STEP_COUNT = 14;
const PHOTOS = { landscape: api.PHOTO_PATHS.slope, portrait: "e2e/support/portrait.png" };

/** From the centre of `element`, moves two fingers apart by `spread` and right by `shift` pixels. */
async function moveTwoFingers(
  phone: Phone,
  element: Locator,
  { spread = 0, shift = 0 },
): Promise<void> {
  const session = await phone.page.context().newCDPSession(phone.page);
  const [x, y] = await getScreenPoint(element, [0.5, 0.5]);
  for (let step = 0; step <= TOUCH_STEP_COUNT; step++) {
    const fraction = step / TOUCH_STEP_COUNT;
    const touchPoints = [-1, 1].map((side, id) => ({
      id,
      y,
      x: x + shift * fraction + side * (30 + spread * fraction),
    }));
    await session.send("Input.dispatchTouchEvent", {
      type: step === 0 ? "touchStart" : "touchMove",
      touchPoints,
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
      await moveTwoFingers(phone, page, { spread: 70 });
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

test.describe("canvas on a photo", () => {
  let phone: Phone;
  let page: Locator;

  test.beforeEach(async ({ openPhone, pair }) => {
    await api.createAssignedDoubt(pair, {
      imageIds: [await api.uploadPhoto(pair.student, PHOTOS.portrait)],
    });
    phone = await openPhone(pair.expert, { hasTouch: true });
    await openCanvas(phone);
    await phone.selectOption("Photo 1");
    page = phone.getGraphic("Drawing page");
  });

  test("two fingers pan the zoomed page without drawing", async () => {
    await moveTwoFingers(phone, page, { spread: 70 });
    const getPhotoLeft = async () => (await getScreenPoint(page.locator("img"), [0, 0]))[0];
    const initialLeft = await getPhotoLeft();

    await moveTwoFingers(phone, page, { shift: 120 });

    await expect.poll(getPhotoLeft).toBeGreaterThan(initialLeft + 40);
    await expect(phone.getButton("Undo")).toBeDisabled();
  });

  test("the eraser removes ink and leaves the photo", async () => {
    for (const y of [0.3, 0.8]) await phone.dragAcross(page, [0.2, y], [0.8, y]);
    await phone.selectOption("Eraser");

    await phone.dragAcross(page, [0.5, 0.2], [0.5, 0.4]);

    await phone.pressButton("Save");
    expect(await readImageColor(phone.getButton("View photo"), [0.5, 0.3])).toBe("#F7F1E3");
  });
});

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
    await moveTwoFingers(phone, image, { spread: 70 });

    await expect.poll(getImageWidth).toBeGreaterThan(600);
  });
});
