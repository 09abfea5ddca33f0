import { screen } from "@testing-library/react-native";

import type { UserResponse } from "@/lib/generated/types.gen";
import { ANALYTICS, buildSubmittedHomework, EXPERT, STUDENT } from "@/tests/support/builders";
import { pressControls, renderApp, simulateLayout } from "@/tests/support/render-app";
import { createSignedInDevice } from "@/tests/support/test-device";

const NEW_USER: UserResponse = { ...STUDENT, role: null };

it.each<
  [name: string, user: UserResponse, path: (string | RegExp)[], expectedText: string | RegExp]
>([
  ["Role choice", NEW_USER, [], "I’m an expert"],
  ["Profile setup", NEW_USER, ["Continue"], "About you"],
  ["Pending approval", { ...EXPERT, expertStatus: "pending" }, [], "Pending approval"],
  ["Suspended", { ...STUDENT, expertStatus: "suspended" }, [], "Your account is suspended"],
  ["Home", STUDENT, [], "Meera is on it"],
  ["Ask Doubt", STUDENT, ["+ Ask"], "Submit doubt"],
  ["Crop editor", STUDENT, ["Ask with the camera", "Crop photo 1"], "Rotate"],
  ["Doubt Detail", STUDENT, ["Block on a slope"], "Working on your doubt"],
  ["Chat", STUDENT, ["Block on a slope", "Chat with Meera"], /Keep the chat about schoolwork/],
  ["Search", STUDENT, ["Search"], "Block on a slope"],
  ["Saved", STUDENT, ["Saved tab"], "Nothing saved yet"],
  ["Notifications", STUDENT, [/^Notifications/], "Meera Iyer picked up your doubt"],
  ["Homework list", STUDENT, ["Homework tab"], "From Meera Iyer"],
  ["Homework Detail", STUDENT, ["Homework tab", "Friction problems"], "Solve Q1 to Q5."],
  ["Submit Homework", STUDENT, ["Homework tab", "Friction problems", "Add your work"], "Hand in"],
  ["Settings", STUDENT, ["Settings tab"], "Delete account"],
  ["Edit profile", EXPERT, ["Settings tab", "Edit profile"], "Boards you teach"],
  ["Blocked people", STUDENT, ["Settings tab", "Blocked people"], "You haven’t blocked anyone"],
  ["Safety", STUDENT, ["Settings tab", "Safety and privacy"], "Experts are real people"],
  ["Queue", EXPERT, [], "Open doubt"],
  ["My Assigned", EXPERT, ["Assigned tab"], /h left$/],
  ["Compose Solution", EXPERT, ["Assigned tab", "Solve"], "Publish"],
  ["Solution preview", EXPERT, ["Assigned tab", "Solve", "Text", "Preview"], "Meera’s solution"],
  ["Drawing Canvas", EXPERT, ["Assigned tab", "Solve", "Add drawing"], "Highlighter"],
  ["Set Homework", EXPERT, ["Homework tab", "Set homework"], "Deadline"],
  ["Review Submission", EXPERT, ["Homework tab", "Friction problems", "Review"], "Mark reviewed"],
  ["Analytics", EXPERT, ["Analytics tab"], "1 more this week"],
])("%s renders", async (_name, user, path, expectedText) => {
  const device = await createSignedInDevice(user);
  device.server.responses["GET /analytics"] = ANALYTICS;
  if (user.role === "expert") {
    device.server.responses["GET /homework/homework"] = buildSubmittedHomework();
  }
  await renderApp(device);

  await pressControls(...path);
  await simulateLayout();

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});
