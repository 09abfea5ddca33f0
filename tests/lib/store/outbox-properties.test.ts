import AsyncStorage from "@react-native-async-storage/async-storage";
import * as fc from "fast-check";

import { connectivityChanged } from "@/lib/store/device/device-slice";
import { saveImage } from "@/lib/store/media/attachment-thunks";
import { selectOutboxItems } from "@/lib/store/outbox/outbox-slice";
import { enqueueOutboxItem } from "@/lib/store/outbox/outbox-thunks";
import { buildDoubtContent } from "@/tests/support/builders";
import type { Fault } from "@/tests/support/fake-server";
import { createSignedInDevice } from "@/tests/support/test-device";

const STEPS = [
  "enqueue",
  "enqueue_with_photo",
  "wait",
  "toggle_network",
  "toggle_latency",
  "restart",
] as const;
const REQUEST_TIMEOUT_MS = 15_000;

const stepLists = fc.array(fc.constantFrom(...STEPS), { minLength: 5, maxLength: 25 });
const faultLists = fc.array(
  fc.constantFrom<Fault | undefined>(undefined, "lost_response", "unreachable", [503], [500]),
  { minLength: 5, maxLength: 40, size: "max" },
);

it("creates each item once and in order, or leaves it visibly failed", async () => {
  const property = fc.asyncProperty(stepLists, faultLists, async (steps, faults) => {
    const { enqueuedTitles, createdTitles, remainingItems } = await runScenario(steps, faults);

    const remainingTitles = remainingItems.map(({ content }) => content.title);
    expect(createdTitles).toEqual(enqueuedTitles.filter((title) => createdTitles.includes(title)));
    expect(new Set([...createdTitles, ...remainingTitles])).toEqual(new Set(enqueuedTitles));
    expect(
      remainingItems.filter(({ status, lastFailure }) => status !== "failed" || !lastFailure),
    ).toEqual([]);
  });

  await fc.assert(property, { seed: 20270113, numRuns: 100 });
});

async function runScenario(steps: (typeof STEPS)[number][], faults: (Fault | undefined)[]) {
  await AsyncStorage.clear();
  const device = await createSignedInDevice();
  const { server } = device;
  server.getFault = () => faults[server.requests.length - 1];
  let store = await device.startStore();
  const enqueuedTitles: string[] = [];

  for (const step of steps) {
    if (step === "wait") await jest.advanceTimersByTimeAsync(9_000);
    if (step === "restart") store = await device.startStore();
    if (step === "toggle_network") {
      store.dispatch(connectivityChanged((device.isOnline = !device.isOnline)));
    }
    // A fault after this delay is what a timeout looks like.
    if (step === "toggle_latency") server.delayMs = REQUEST_TIMEOUT_MS - server.delayMs;
    if (step.startsWith("enqueue")) {
      const title = `Doubt ${enqueuedTitles.length}`;
      const images =
        step === "enqueue" ? [] : [await store.dispatch(saveImage("file:///cache/photo.jpg"))];
      await store.dispatch(enqueueOutboxItem(buildDoubtContent({ title, images })));
      enqueuedTitles.push(title);
    }
  }
  store.dispatch(connectivityChanged(true));
  await jest.advanceTimersByTimeAsync(3_600_000);

  const remainingItems = selectOutboxItems(store.getState());
  device.stopStore();
  return {
    enqueuedTitles,
    createdTitles: [...server.doubts.values()].map(({ title }) => title),
    remainingItems,
  };
}
