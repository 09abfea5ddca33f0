import { ImageManipulator, type ImageRef, SaveFormat } from "expo-image-manipulator";

import type { ImageEditor } from "@/lib/device/device-services";
import { toPixelRectangle } from "@/lib/domain/crop";

const MAX_SIDE_PIXELS = 1600;
const JPEG_QUALITY = 0.8;

export const imageEditor: ImageEditor = {
  async editImage(uri, { format, rotationDegrees, cropArea }) {
    const context = ImageManipulator.manipulate(uri);
    const renderedImages: ImageRef[] = [];
    const renderImage = async () => {
      const renderedImage = await context.renderAsync();
      renderedImages.push(renderedImage);
      return renderedImage;
    };

    try {
      if (rotationDegrees) context.rotate(rotationDegrees);
      let image = await renderImage();
      if (cropArea) {
        context.crop(toPixelRectangle(cropArea, image));
        image = await renderImage();
      }
      if (Math.max(image.width, image.height) > MAX_SIDE_PIXELS) {
        context.resize(
          image.width >= image.height ? { width: MAX_SIDE_PIXELS } : { height: MAX_SIDE_PIXELS },
        );
        image = await renderImage();
      }
      return await image.saveAsync({
        format: format === "png" ? SaveFormat.PNG : SaveFormat.JPEG,
        compress: JPEG_QUALITY,
      });
    } finally {
      // A decoded 48-megapixel photo holds about 190 MB of native memory.
      for (const resource of [context, ...renderedImages]) resource.release();
    }
  },
};
