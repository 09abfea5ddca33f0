import { screen } from "@testing-library/react-native";

import { pressControls, renderApp } from "@/tests/support/render-app";
import { createSignedInDevice } from "@/tests/support/test-device";

jest.mock("@/app/screens/doubts/search-screen", () => ({
  SearchScreen: () => {
    throw new Error("Render failed");
  },
}));

it("leads back to Home after a screen fails to render", async () => {
  jest.spyOn(console, "error").mockImplementation();
  await renderApp(await createSignedInDevice());

  await pressControls("Search", "Back to start");

  expect(screen.getByText("Hi, Aarav")).toBeOnTheScreen();
});
