import { saveImage } from "@/lib/store/media/attachment-thunks";
import { createSignedInDevice } from "@/tests/support/test-device";

it.each([
  [5 * 1024 * 1024, "image/png"],
  [5 * 1024 * 1024 + 1, "image/jpeg"],
])("saves a PNG of %i bytes as %s", async (byteCount, expectedMime) => {
  const device = await createSignedInDevice();
  const store = await device.startStore();
  jest.spyOn(device.fileStore, "getByteCount").mockReturnValueOnce(byteCount);

  const image = await store.dispatch(saveImage("file:///cache/screenshot.png"));

  expect(image.mime).toBe(expectedMime);
});
