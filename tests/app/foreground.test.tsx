import { screen } from "@testing-library/react-native";
import { addHours } from "date-fns/addHours";

import { buildDoubt, buildPage } from "@/tests/support/builders";
import { renderApp, setAppState } from "@/tests/support/render-app";
import { createSignedInDevice, type TestDevice } from "@/tests/support/test-device";

let device: TestDevice;

beforeEach(async () => {
  device = await createSignedInDevice();
  await renderApp(device);
  await setAppState("background");
});

it("shows what changed in the background when the student returns", async () => {
  device.server.responses["GET /doubts"] = buildPage(buildDoubt({ status: "solved" }));

  await setAppState("active");

  expect(screen.getByText("by Meera")).toBeOnTheScreen();
});

it("renews ages when the student returns from the background", async () => {
  jest.setSystemTime(addHours(new Date(), 2));

  await setAppState("active");

  expect(screen.getByText("Physics · 3 h ago")).toBeOnTheScreen();
});
