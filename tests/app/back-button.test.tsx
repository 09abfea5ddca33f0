import { screen } from "@testing-library/react-native";

import { STUDENT } from "@/tests/support/builders";
import { pressControls, pressHardwareBack, renderApp, typeText } from "@/tests/support/render-app";
import { createSignedInDevice, type TestDevice } from "@/tests/support/test-device";

let device: TestDevice;

beforeEach(async () => {
  device = await createSignedInDevice();
  await renderApp(device);
});

it.each([
  ["a tab", ["Settings tab"], "Hi, Aarav"],
  ["a pushed screen", ["Block on a slope", "Chat with Meera"], "Timeline"],
])("returns from %s to the screen before it", async (_name, path, expectedText) => {
  await pressControls(...path);

  await pressHardwareBack();

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it("closes a sheet and stays on its screen", async () => {
  await pressControls("+ Ask", "All subjects");

  await pressHardwareBack();

  expect(screen.queryByLabelText("Search subjects")).toBeNull();
  expect(screen.getByText("Ask a doubt")).toBeOnTheScreen();
});

it("skips the form of a submitted doubt", async () => {
  await pressControls("+ Ask", "Physics", "Gallery");
  await typeText("Title", "Why sin θ?");
  await pressControls("Submit doubt");

  await pressHardwareBack();

  expect(screen.getByText("Hi, Aarav")).toBeOnTheScreen();
});

describe("an edited profile", () => {
  beforeEach(async () => {
    await pressControls("Settings tab", "Edit profile");
    await typeText("Display name", "Aarav Shah");
  });

  it("keeps the edit when the user decides to stay", async () => {
    await pressHardwareBack();
    await pressControls("Not now");

    expect(screen.getByLabelText("Display name")).toHaveDisplayValue("Aarav Shah");
  });

  it("is left once the user discards the edit", async () => {
    await pressHardwareBack();
    await pressControls("Discard changes");

    expect(screen.queryByLabelText("Display name")).toBeNull();
  });

  it("is left without a question after saving", async () => {
    device.server.responses["PUT /me/profile"] = STUDENT;

    await pressControls("Save changes");

    expect(screen.queryByLabelText("Display name")).toBeNull();
  });
});
