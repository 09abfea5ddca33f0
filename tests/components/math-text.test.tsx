import { render, screen } from "@testing-library/react-native";

import { MathText } from "@/components/math/math-text";
import { advanceTime } from "@/tests/support/render-app";

it("draws a valid formula", async () => {
  render(<MathText text="So $$x^2$$" />);
  await advanceTime();

  expect(screen.getByLabelText("Formula: x^2")).toBeOnTheScreen();
});

it("shows an invalid formula as typed", async () => {
  render(<MathText text="So $$x^$$" />);
  await advanceTime();

  expect(screen.getByText("$$x^$$")).toBeOnTheScreen();
});
