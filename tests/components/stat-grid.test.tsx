import { render, screen } from "@testing-library/react-native";

import { StatGrid } from "@/components/analytics/stat-grid";
import { ANALYTICS } from "@/tests/support/builders";

it("shows a dash for each figure without data", async () => {
  render(<StatGrid analytics={{ ...ANALYTICS, solvedCount: 0, medianSolveSeconds: null }} />);

  expect(await screen.findAllByText("–")).toHaveLength(4);
});
