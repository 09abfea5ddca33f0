import AsyncStorage from "@react-native-async-storage/async-storage";

import { api } from "@/lib/store/api/api";
import { buildDoubt } from "@/tests/support/builders";
import { createSignedInDevice } from "@/tests/support/test-device";

/** Caches twelve doubts of 600 kB each. Only the first is bookmarked. */
async function fillCache(): Promise<string> {
  const device = await createSignedInDevice();
  const store = await device.startStore();
  for (let index = 0; index < 12; index++) {
    const doubtId = `large-${index}`;
    device.server.responses[`GET /doubts/${doubtId}`] = buildDoubt({
      id: doubtId,
      text: "क".repeat(200_000),
      isBookmarked: index === 0,
    });
    await store.dispatch(api.endpoints.getDoubt.initiate({ doubtId }));
    await jest.advanceTimersByTimeAsync(1_000);
  }
  return JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
}

it("stays within half of Android's 6 MB of storage", async () => {
  expect(Buffer.byteLength(await fillCache())).toBeLessThan(3 * 1024 * 1024);
});

it("evicts the oldest entries but keeps a bookmarked one", async () => {
  const storedIds = new Set((await fillCache()).match(/large-\d+/g));

  expect(storedIds).toEqual(new Set(["large-0", "large-9", "large-10", "large-11"]));
});
