import type { Locator } from "@playwright/test";

import type { Position } from "@/e2e/support/phone";

/** Returns the colour, as `#RRGGBB`, at `position` of the image inside `container`. */
export function readImageColor(container: Locator, position: Position): Promise<string> {
  return container.locator("img").evaluate(async (image: HTMLImageElement, [x, y]) => {
    await image.decode();
    const context = new OffscreenCanvas(image.naturalWidth, image.naturalHeight).getContext("2d");
    context?.drawImage(image, 0, 0);
    const pixel = context?.getImageData(x * image.naturalWidth, y * image.naturalHeight, 1, 1).data;
    const channels = Array.from(pixel?.slice(0, 3) ?? [], (value) =>
      value.toString(16).padStart(2, "0"),
    );
    return `#${channels.join("").toUpperCase()}`;
  }, position);
}

export function readImageSize(container: Locator): Promise<number[]> {
  return container.locator("img").evaluate(async (image: HTMLImageElement) => {
    await image.decode();
    return [image.naturalWidth, image.naturalHeight];
  });
}
