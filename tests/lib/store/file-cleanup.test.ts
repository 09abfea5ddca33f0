import { addDays } from "date-fns/addDays";

import { draftSaved } from "@/lib/store/drafts-slice";
import { saveImage } from "@/lib/store/media/attachment-thunks";
import { createSignedInDevice } from "@/tests/support/test-device";

it("deletes old attachments unless a draft refers to them", async () => {
  const device = await createSignedInDevice();
  const store = await device.startStore();
  await store.dispatch(saveImage("file:///cache/removed.jpg"));
  const image = await store.dispatch(saveImage("file:///cache/kept.jpg"));
  store.dispatch(draftSaved({ key: "doubt", content: JSON.stringify({ images: [image] }) }));
  jest.setSystemTime(addDays(new Date(), 8));

  await device.startStore();

  expect([...device.fileStore.files.keys()]).toEqual([image.path]);
});

it("deletes the oldest downloads past the size limit", async () => {
  const device = await createSignedInDevice();
  for (const modifiedAt of [1, 2]) {
    device.fileStore.files.set(`student/downloads/${modifiedAt}.jpg`, {
      content: "",
      byteCount: 100_000_000,
      modifiedAt,
    });
  }

  await device.startStore();

  expect([...device.fileStore.files.keys()]).toEqual(["student/downloads/2.jpg"]);
});
