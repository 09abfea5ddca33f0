import AsyncStorage from "@react-native-async-storage/async-storage";

import { connectivityChanged } from "@/lib/store/device/device-slice";
import { saveImage, saveVoiceNote } from "@/lib/store/media/attachment-thunks";
import { itemRetried, selectOutboxItems } from "@/lib/store/outbox/outbox-slice";
import { enqueueOutboxItem, pauseForEditing } from "@/lib/store/outbox/outbox-thunks";
import type { AppStore } from "@/lib/store/store";
import { buildDoubtContent, buildSubmissionContent } from "@/tests/support/builders";
import type { Fault } from "@/tests/support/fake-server";
import { createSignedInDevice, type TestDevice } from "@/tests/support/test-device";

const CREATE_ROUTE = "POST /doubts";
const REFUSAL: Fault = [409, { code: "refused", message: "Refused.", fieldErrors: null }];

let device: TestDevice;
let store: AppStore;

beforeEach(async () => {
  device = await createSignedInDevice();
  store = await device.startStore();
});

const runAllRetries = () => jest.advanceTimersByTimeAsync(300_000);
const listItems = () => selectOutboxItems(store.getState());
const listCreatedTitles = () => [...device.server.doubts.values()].map(({ title }) => title);
const savePhoto = () => store.dispatch(saveImage("file:///cache/photo.jpg"));
const enqueueDoubt = (overrides: Parameters<typeof buildDoubtContent>[0] = {}) =>
  store.dispatch(enqueueOutboxItem(buildDoubtContent(overrides)));

describe("retries", () => {
  it.each<[string, Fault, number]>([
    ["a network error", "unreachable", 6],
    ["a proxy's 502 page", [502, "<html>"], 6],
    ["a Wi-Fi login page", [200, "<html>"], 6],
    ["a 429", [429, { code: "rate_limited", message: "Wait.", fieldErrors: null }], 6],
    ["a refusal", REFUSAL, 1],
  ])("leaves the item failed after %s", async (_name, fault, expectedAttemptCount) => {
    device.server.injectFault(CREATE_ROUTE, fault);

    await enqueueDoubt();
    await runAllRetries();

    expect(device.server.listBodies(CREATE_ROUTE)).toHaveLength(expectedAttemptCount);
    expect(listItems()).toMatchObject([{ status: "failed" }]);
  });

  it("uses none while offline", async () => {
    store.dispatch(connectivityChanged(false));

    await enqueueDoubt();
    await runAllRetries();

    expect(listItems()).toMatchObject([{ status: "queued", failureCount: 0 }]);
  });

  it("sends a failed item that the user retries", async () => {
    device.server.injectFault(CREATE_ROUTE, REFUSAL, 1);
    await enqueueDoubt({ clientId: "mine" });
    await runAllRetries();

    store.dispatch(itemRetried("mine"));
    await runAllRetries();

    expect(device.server.doubts.has("mine")).toBe(true);
  });

  it.each([
    ["doubts", CREATE_ROUTE, buildDoubtContent()],
    ["submissions", "POST /homework/homework/submissions", buildSubmissionContent()],
  ] as const)(
    "adds one record to %s when its response is lost",
    async (records, route, content) => {
      device.server.injectFault(route, "lost_response", 1);

      await store.dispatch(enqueueOutboxItem(content));
      await runAllRetries();

      expect(device.server[records].size).toBe(1);
      expect(listItems()).toEqual([]);
    },
  );
});

describe("order", () => {
  it.each<[string, Fault, string[]]>([
    ["waits behind an item that is being retried", "unreachable", ["first", "second"]],
    ["passes an item that has failed", REFUSAL, ["second"]],
  ])("%s", async (_name, fault, expectedTitles) => {
    device.server.injectFault(CREATE_ROUTE, fault, 1);

    await enqueueDoubt({ title: "first" });
    await enqueueDoubt({ title: "second" });
    await runAllRetries();

    expect(listCreatedTitles()).toEqual(expectedTitles);
  });

  it("replaces a queued submission for the same homework", async () => {
    store.dispatch(connectivityChanged(false));

    await store.dispatch(enqueueOutboxItem(buildSubmissionContent("first")));
    await store.dispatch(enqueueOutboxItem(buildSubmissionContent("second")));

    expect(listItems().map(({ content }) => content.text)).toEqual(["second"]);
  });
});

describe("files", () => {
  it("sends every file after a restart that moved the document directory", async () => {
    store.dispatch(connectivityChanged(false));
    await enqueueDoubt({
      images: [await savePhoto(), await savePhoto()],
      voiceNote: await store.dispatch(saveVoiceNote("file:///cache/voice.m4a", 9)),
    });
    device.fileStore.documentDirectory = "file:///container-2/Documents";

    await device.startStore();
    await runAllRetries();

    const uploadedUris = device.server
      .listBodies("POST /media")
      .map((form) => form instanceof FormData && form.get("file"));
    expect(uploadedUris).toEqual(Array(3).fill(expect.stringContaining("container-2")));
    expect(device.server.doubts.size).toBe(1);
  });

  it("does not repeat a finished upload after a restart", async () => {
    device.server.injectFault(CREATE_ROUTE, "unreachable", 1);
    await enqueueDoubt({ images: [await savePhoto()] });
    await jest.advanceTimersByTimeAsync(100);

    await device.startStore();
    await runAllRetries();

    expect(device.server.listBodies("POST /media")).toHaveLength(1);
  });

  it("uploads again what the server has since removed", async () => {
    device.server.injectFault(
      CREATE_ROUTE,
      [422, { code: "unknown_media", message: "Gone.", fieldErrors: null }],
      1,
    );

    await enqueueDoubt({ images: [await savePhoto()] });
    await runAllRetries();

    expect(device.server.listBodies("POST /media")).toHaveLength(2);
    expect(device.server.doubts.size).toBe(1);
  });

  it("fails at once when a file is missing", async () => {
    const photo = await savePhoto();
    device.fileStore.deleteFile(photo.path);

    await enqueueDoubt({ images: [photo] });
    await runAllRetries();

    expect(listItems()).toMatchObject([{ failureCount: 1, lastFailure: { code: "missing_file" } }]);
  });

  it("deletes the files of a sent item", async () => {
    await enqueueDoubt({ images: [await savePhoto()] });
    await runAllRetries();

    expect(device.fileStore.files.size).toBe(0);
  });
});

it("does not let the user edit a failed item that the server already has", async () => {
  device.server.injectFault(CREATE_ROUTE, "lost_response");
  await enqueueDoubt();
  await runAllRetries();

  const outcomes = await Promise.all(
    listItems().map((item) => store.dispatch(pauseForEditing(item))),
  );

  expect(outcomes).toEqual(["already_sent"]);
});

it("sends the other items when one stored item is unreadable", async () => {
  store.dispatch(connectivityChanged(false));
  await enqueueDoubt({ clientId: "damaged" });
  await enqueueDoubt({ title: "intact" });
  await AsyncStorage.setItem("student/outbox/damaged", '{"version":1,"val');

  await device.startStore();
  await runAllRetries();

  expect(listCreatedTitles()).toEqual(["intact"]);
});
