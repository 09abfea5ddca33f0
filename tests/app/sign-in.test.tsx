import { screen } from "@testing-library/react-native";

import { STUDENT } from "@/tests/support/builders";
import { advanceTime, pressControls, renderApp, typeText } from "@/tests/support/render-app";
import { TestDevice } from "@/tests/support/test-device";

let device: TestDevice;

beforeEach(async () => {
  device = new TestDevice();
  device.server.responses["POST /auth/verify"] = { token: "new-token", user: STUDENT };
  await renderApp(device);
});

async function requestCode(email = STUDENT.email) {
  await typeText("Email", email);
  await pressControls("Send code");
}

it("sends the email trimmed and in lower case", async () => {
  await requestCode("  Aarav@Example.COM ");

  expect(device.server.listBodies("POST /auth/code")).toEqual([{ email: "aarav@example.com" }]);
});

it("keeps the email when the server is unreachable", async () => {
  device.server.injectFault("POST /auth/code", "unreachable");

  await requestCode();

  expect(screen.getByText(/Samjho can’t be reached/)).toBeOnTheScreen();
  expect(screen.getByLabelText("Email")).toHaveDisplayValue(STUDENT.email);
});

it("signs in with a pasted code that contains spaces", async () => {
  await requestCode();

  await typeText("Code", " 481 907 ");

  expect(device.server.listBodies("POST /auth/verify")).toEqual([
    { email: STUDENT.email, code: "481907" },
  ]);
  expect(device.token).toBe("new-token");
});

it("shows a wrong code's refusal beside the field", async () => {
  device.server.injectFault("POST /auth/verify", [
    422,
    { code: "wrong_code", message: "Wrong", fieldErrors: { code: "4 tries left." } },
  ]);
  await requestCode();

  await typeText("Code", "000000");

  expect(screen.getByText("4 tries left.")).toBeOnTheScreen();
});

it.each([
  { delayMs: 0, expectedRequestCount: 1 },
  { delayMs: 30_000, expectedRequestCount: 2 },
])(
  "makes $expectedRequestCount code requests when the user goes back and resends after $delayMs ms",
  async ({ delayMs, expectedRequestCount }) => {
    await requestCode();
    await pressControls("Back");
    await advanceTime(delayMs);

    await pressControls("Send code");

    expect(screen.getByLabelText("Code")).toBeOnTheScreen();
    expect(device.server.listBodies("POST /auth/code")).toHaveLength(expectedRequestCount);
  },
);

it("has no Google button without a client id", () => {
  expect(screen.queryByText("Continue with Google")).toBeNull();
});
