import { screen } from "@testing-library/react-native";

import { EXPERT } from "@/tests/support/builders";
import { pressControls, renderApp, setOnline, typeText } from "@/tests/support/render-app";
import { createSignedInDevice } from "@/tests/support/test-device";

it("warns of an unsent doubt before signing out", async () => {
  await renderApp(await createSignedInDevice());
  await setOnline(false);
  await pressControls("+ Ask", "Physics", "Gallery");
  await typeText("Title", "Why sin θ?");
  await pressControls("Submit doubt", "Back");

  await pressControls("Settings tab", "Sign out");

  expect(screen.getByText(/You have 1 unsent item\./)).toBeOnTheScreen();
});

it("offers Science to a Physics expert", async () => {
  const device = await createSignedInDevice(EXPERT);
  device.server.responses["PUT /me/profile"] = EXPERT;
  await renderApp(device);

  await pressControls("Settings tab", "Edit profile", "Add Science", "Save changes");

  expect(device.server.listBodies("PUT /me/profile")).toMatchObject([
    { subjects: ["physics", "science"] },
  ]);
});

it("shows which subject waits for approval", async () => {
  await renderApp(await createSignedInDevice({ ...EXPERT, unapprovedSubjects: ["physics"] }));

  await pressControls("Settings tab", "Edit profile");

  expect(screen.getByText("Waiting for approval: Physics")).toBeOnTheScreen();
});
