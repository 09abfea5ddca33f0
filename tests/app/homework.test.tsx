import { fireEvent, screen } from "@testing-library/react-native";
import { addHours } from "date-fns/addHours";

import { getPresetDeadline } from "@/lib/domain/deadlines";
import { zHomeworkRequest } from "@/lib/generated/zod.gen";
import {
  buildHomework,
  buildPage,
  buildSubmission,
  buildSubmittedHomework,
  EXPERT,
} from "@/tests/support/builders";
import {
  advanceTime,
  pressControls,
  renderApp,
  setOnline,
  typeText,
} from "@/tests/support/render-app";
import { createSignedInDevice, type TestDevice } from "@/tests/support/test-device";

let device: TestDevice;

describe("Set Homework", () => {
  beforeEach(async () => {
    device = await createSignedInDevice(EXPERT);
    device.server.responses["POST /homework"] = buildHomework();
    await renderApp(device);
    await pressControls("Homework tab", "Set homework", "Choose a student", "Aarav");
    await typeText("Title", "Lenses");
    await typeText("Instructions", "Draw the rays.");
  });

  it("presets the subject of the student's last solved doubt", () => {
    expect(screen.getByLabelText("Physics")).toBeChecked();
  });

  it("sets homework once for three presses during a slow response", async () => {
    device.server.delayMs = 2_000;

    for (let count = 0; count < 3; count++) fireEvent.press(screen.getByLabelText("Set homework"));
    await advanceTime(10_000);

    expect(device.server.listBodies("POST /homework")).toHaveLength(1);
  });

  it.each([
    ["Lenses", 1],
    ["Mirrors", 2],
  ])(
    "resends the title %s after a lost response with %i distinct client ids",
    async (title, expectedCount) => {
      device.server.injectFault("POST /homework", "lost_response", 1);
      await pressControls("Set homework");

      await typeText("Title", title);
      await pressControls("Set homework");

      const clientIds = device.server
        .listBodies("POST /homework")
        .map((body) => zHomeworkRequest.parse(body).clientId);
      expect(new Set(clientIds).size).toBe(expectedCount);
    },
  );

  it("refuses a deadline that is no longer an hour ahead", async () => {
    await pressControls("Tomorrow");
    jest.setSystemTime(addHours(getPresetDeadline(new Date(), 1), -0.5));

    await pressControls("Set homework");

    expect(screen.getByText("Pick a deadline at least 1 hour from now.")).toBeOnTheScreen();
  });

  it("shows the server's refusal of the student and keeps the form", async () => {
    device.server.injectFault("POST /homework", [
      422,
      {
        code: "unknown_student",
        message: "Refused",
        fieldErrors: { studentId: "Pick a student you helped." },
      },
    ]);

    await pressControls("Set homework");

    expect(screen.getByText("Pick a student you helped.")).toBeOnTheScreen();
    expect(screen.getByLabelText("Title")).toHaveDisplayValue("Lenses");
  });
});

describe("Submit", () => {
  async function openForm(homework = buildHomework()) {
    device = await createSignedInDevice();
    device.server.responses["GET /homework/homework"] = homework;
    await renderApp(device);
    await pressControls("Homework tab", "Friction problems", /Add your work|Hand in again/);
  }

  it("needs text or a photo", async () => {
    await openForm();

    await pressControls("Hand in");

    expect(screen.getByText("Type your answer or add a photo.")).toBeOnTheScreen();
  });

  it("warns that handing in again would be late", async () => {
    await openForm(
      buildSubmittedHomework({ dueAt: "2027-01-13T08:30:00Z", allowedActions: ["submit"] }),
    );

    expect(screen.getByText(/Handing in again now will be marked late/)).toBeOnTheScreen();
  });

  it("says that work queued offline counts from its arrival", async () => {
    await openForm();
    await typeText("Your answer", "42");
    await setOnline(false);

    await pressControls("Hand in");

    expect(screen.getByText("Your work counts from when it reaches us.")).toBeOnTheScreen();
  });
});

describe("Review", () => {
  beforeEach(async () => {
    const nextHomework = buildSubmittedHomework({ id: "next", title: "Optics" });
    device = await createSignedInDevice(EXPERT);
    Object.assign(device.server.responses, {
      "GET /homework": buildPage(buildSubmittedHomework(), nextHomework),
      "GET /homework/homework": buildSubmittedHomework(),
      "GET /homework/next": nextHomework,
      "POST /submissions/submission/review": buildSubmission(),
    });
    await renderApp(device);
    await pressControls("Homework tab", "Friction problems", "Review");
  });

  it("needs a grade", async () => {
    await pressControls("Mark reviewed");

    expect(screen.getByText("Pick a grade from 0 to 10.")).toBeOnTheScreen();
  });

  it.each([
    { pressCount: 1, expectedReviewCount: 0 },
    { pressCount: 2, expectedReviewCount: 1 },
  ])(
    "sends $expectedReviewCount reviews for $pressCount presses after a new version arrives",
    async ({ pressCount, expectedReviewCount }) => {
      await pressControls("Grade 3");
      device.server.responses["GET /homework/homework"] = buildSubmittedHomework({
        submissions: [buildSubmission({ id: "newer" })],
      });
      device.server.responses["POST /submissions/newer/review"] = buildSubmission();
      device.socketServer.emitEvent({
        type: "resource_changed",
        resource: "homework",
        id: "homework",
      });
      await advanceTime();

      for (let count = 0; count < pressCount; count++) await pressControls("Mark reviewed");

      expect(device.server.listBodies("POST /submissions/newer/review")).toHaveLength(
        expectedReviewCount,
      );
    },
  );

  it("moves on to the next work with an empty grade", async () => {
    await pressControls("Grade 0", "Mark reviewed");

    expect(screen.getByText("Aarav · Optics")).toBeOnTheScreen();
    expect(screen.getByLabelText("Grade 0")).not.toBeChecked();
  });
});
