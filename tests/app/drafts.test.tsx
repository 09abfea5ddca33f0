import { screen } from "@testing-library/react-native";

import { buildSubmittedHomework, EXPERT, STUDENT } from "@/tests/support/builders";
import { pressControls, renderApp, restartApp, typeText } from "@/tests/support/render-app";
import { createSignedInDevice } from "@/tests/support/test-device";

it.each([
  ["Your question", STUDENT, ["+ Ask"]],
  ["Message", STUDENT, ["Block on a slope", "Chat with Meera"]],
  ["Your answer", STUDENT, ["Homework tab", "Friction problems", "Add your work"]],
  ["Instructions", EXPERT, ["Homework tab", "Set homework"]],
  ["Feedback", EXPERT, ["Homework tab", "Friction problems", "Review"]],
])("restores %s after a restart", async (label, user, path) => {
  const device = await createSignedInDevice(user);
  if (user === EXPERT) device.server.responses["GET /homework/homework"] = buildSubmittedHomework();
  await renderApp(device);
  await pressControls(...path);
  await typeText(label, "आधा लिखा ");

  await restartApp(device);

  await pressControls(...path);
  expect(screen.getByLabelText(label)).toHaveDisplayValue("आधा लिखा ");
});

it("starts again after the draft is cleared", async () => {
  await renderApp(await createSignedInDevice());
  await pressControls("+ Ask");
  await typeText("Title", "Never mind");

  await pressControls("Clear", "Clear draft");

  expect(screen.getByLabelText("Title")).toHaveDisplayValue("");
  expect(screen.queryByText("Draft saved")).toBeNull();
});
