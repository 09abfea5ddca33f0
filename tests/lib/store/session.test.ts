import AsyncStorage from "@react-native-async-storage/async-storage";

import { api } from "@/lib/store/api/api";
import { foregroundChanged } from "@/lib/store/device/device-slice";
import { draftSaved } from "@/lib/store/drafts-slice";
import { saveImage } from "@/lib/store/media/attachment-thunks";
import { enqueueOutboxItem } from "@/lib/store/outbox/outbox-thunks";
import { signIn, signOut } from "@/lib/store/session/session-thunks";
import type { AppStore } from "@/lib/store/store";
import { buildDoubtContent, buildNotification, STUDENT } from "@/tests/support/builders";
import type { Fault } from "@/tests/support/fake-server";
import { createSignedInDevice, type TestDevice } from "@/tests/support/test-device";

const SIBLING = { token: "token-of-sibling", user: { ...STUDENT, id: "sibling" } };
const EXPIRED_TOKEN: Fault = [
  401,
  { code: "invalid_token", message: "Please sign in again.", fieldErrors: null },
];

let device: TestDevice;
let store: AppStore;

beforeEach(async () => {
  device = await createSignedInDevice();
  store = await device.startStore();
});

const settleRequests = () => jest.advanceTimersByTimeAsync(120_000);
const requestDoubt = () => store.dispatch(api.endpoints.getDoubt.initiate({ doubtId: "doubt" }));
const getUserId = () => store.getState().session.user?.id;

describe("a sibling signs in while the first student's requests are in flight", () => {
  beforeEach(async () => {
    device.server.delayMs = 5_000;
    const images = [await store.dispatch(saveImage("file:///cache/photo.jpg"))];
    await store.dispatch(enqueueOutboxItem(buildDoubtContent({ images })));
    void requestDoubt();
    await jest.advanceTimersByTimeAsync(1_000);
    await store.dispatch(signOut());
    await store.dispatch(signIn(SIBLING));
    await jest.advanceTimersByTimeAsync(20_000);
  });

  it("sends nothing of the first student as the sibling", () => {
    expect(
      device.server.requests.filter(
        ({ authorization }) => authorization === `Bearer ${SIBLING.token}`,
      ),
    ).toEqual([]);
  });

  it("holds nothing of the first student", () => {
    expect(JSON.stringify(store.getState())).not.toMatch(/Queued doubt|Block on a slope/);
  });
});

describe("an expired token", () => {
  beforeEach(async () => {
    device.server.injectFault("POST /doubts", EXPIRED_TOKEN, 1);
    await store.dispatch(enqueueOutboxItem(buildDoubtContent()));
    await settleRequests();
  });

  it("signs the user out", () => {
    expect([getUserId(), device.token]).toEqual([undefined, null]);
  });

  it("keeps the outbox for the same user's next sign-in", async () => {
    await store.dispatch(signIn({ token: "new-token", user: STUDENT }));
    await settleRequests();

    expect(device.server.doubts.size).toBe(1);
  });

  it("hides the outbox from another user", async () => {
    await store.dispatch(signIn(SIBLING));

    expect(store.getState().outbox.items).toEqual({});
  });
});

describe("signing out", () => {
  it("erases the user's records, files and displayed notifications", async () => {
    await requestDoubt();
    await store.dispatch(saveImage("file:///cache/photo.jpg"));
    await device.pushSender.send(buildNotification());
    store.dispatch(draftSaved({ key: "doubt", content: "{}" }));

    await store.dispatch(signOut());

    expect([
      await AsyncStorage.getAllKeys(),
      [...device.fileStore.files],
      device.pushSender.displayed,
    ]).toEqual([[], [], []]);
  });

  it("erases the originals of picked and recorded files", async () => {
    await store.dispatch(signOut());

    expect(device.fileStore.clearMediaCache).toHaveBeenCalled();
  });

  it("revokes the token", async () => {
    await store.dispatch(signOut());

    expect(device.server.requests).toMatchObject([
      { route: "POST /auth/sign-out", authorization: "Bearer token-of-student" },
    ]);
  });

  it("works while the server is unreachable", async () => {
    device.server.getFault = () => "unreachable";

    await store.dispatch(signOut());

    expect(device.token).toBeNull();
  });
});

it("stays signed in through a network failure", async () => {
  device.server.getFault = () => "unreachable";

  await requestDoubt();

  expect(getUserId()).toBe(STUDENT.id);
});

it("ignores a token that outlived an uninstall", async () => {
  await AsyncStorage.clear();

  store = await device.startStore();

  expect(getUserId()).toBeUndefined();
});

it("restores the session on the next foreground after the keychain was locked", async () => {
  jest.spyOn(console, "warn").mockImplementation();
  device.isKeychainLocked = true;
  store = await device.startStore();
  device.isKeychainLocked = false;

  store.dispatch(foregroundChanged(true));
  await settleRequests();

  expect(getUserId()).toBe(STUDENT.id);
});
