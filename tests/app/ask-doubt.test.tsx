import AsyncStorage from "@react-native-async-storage/async-storage";
import { fireEvent, screen } from "@testing-library/react-native";

import { buildDoubt, buildPage } from "@/tests/support/builders";
import {
  advanceTime,
  pressControls,
  recreateActivity,
  renderApp,
  restartApp,
  setOnline,
  typeText,
} from "@/tests/support/render-app";
import { createSignedInDevice, type TestDevice } from "@/tests/support/test-device";

const TITLE = "Why sin θ?";
const LIMIT_REFUSAL = {
  code: "unsolved_limit_reached",
  message: "You have 20 unsolved doubts.",
  fieldErrors: null,
};

let device: TestDevice;

beforeEach(async () => {
  device = await createSignedInDevice();
  await renderApp(device);
  await pressControls("+ Ask", "Physics");
  await typeText("Title", TITLE);
  await typeText("Your question", "x + 1");
});

const countPhotos = () => screen.queryAllByLabelText(/^Crop photo \d/).length;

describe("submitting", () => {
  it("needs text, a photo or a voice note", async () => {
    await typeText("Your question", "  ");

    await pressControls("Submit doubt");

    expect(
      screen.getByText("Type your question, or add a photo or a voice note."),
    ).toBeOnTheScreen();
  });

  it("creates one doubt for three presses during a slow response", async () => {
    device.server.delayMs = 2_000;

    for (let count = 0; count < 3; count++) fireEvent.press(screen.getByText("Submit doubt"));
    await advanceTime(10_000);

    expect(device.server.listBodies("POST /doubts")).toHaveLength(1);
  });

  it("keeps the form and shows the reason when the server refuses", async () => {
    device.server.injectFault("POST /doubts", [409, LIMIT_REFUSAL]);

    await pressControls("Submit doubt");

    expect(screen.getByText(LIMIT_REFUSAL.message)).toBeOnTheScreen();
    expect(screen.getByLabelText("Title")).toHaveDisplayValue(TITLE);
  });

  it("keeps a refused doubt as the draft and not in the outbox", async () => {
    device.server.injectFault("POST /doubts", [409, LIMIT_REFUSAL]);
    await pressControls("Submit doubt");

    await restartApp(device);

    expect(screen.queryByText("Not sent yet")).toBeNull();
    await pressControls("+ Ask");
    expect(screen.getByLabelText("Title")).toHaveDisplayValue(TITLE);
  });

  it("keeps the form and asks for space when the outbox cannot be stored", async () => {
    jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error("database or disk is full"));

    await pressControls("Submit doubt");

    expect(screen.getByText(/Free up some space/)).toBeOnTheScreen();
    expect(screen.getByLabelText("Title")).toHaveDisplayValue(TITLE);
  });

  it("starts the next doubt with an empty form", async () => {
    await pressControls("Submit doubt", "Back", "+ Ask");

    expect(screen.getByLabelText("Title")).toHaveDisplayValue("");
  });

  it("sends text that was typed during a slow submit as a second doubt", async () => {
    device.server.delayMs = 2_000;
    await pressControls("Submit doubt");
    await typeText("Title", "Another doubt");
    await advanceTime(5_000);

    await pressControls("Back", "+ Ask", "Submit doubt");

    expect(device.server.doubts.size).toBe(2);
  });

  it("turns a queued doubt into the real one when the network returns", async () => {
    await setOnline(false);
    await pressControls("Submit doubt");

    await setOnline(true);

    expect(screen.getByText("Timeline")).toBeOnTheScreen();
  });

  it("sends a queued doubt as it was edited", async () => {
    await setOnline(false);
    await pressControls("Submit doubt", "Edit");
    await typeText("Title", "Edited title");
    await pressControls("Submit doubt");

    await setOnline(true);

    expect(device.server.listBodies("POST /doubts")).toMatchObject([{ title: "Edited title" }]);
  });

  it("never sends a discarded doubt", async () => {
    await setOnline(false);
    await pressControls("Submit doubt", "Discard", "Yes, discard it");

    await setOnline(true);

    expect(device.server.doubts.size).toBe(0);
  });

  it("never sends a doubt that was discarded after Android recreated the activity", async () => {
    device.server.injectFault("POST /doubts", "unreachable", 1);
    await pressControls("Submit doubt");
    await recreateActivity();

    await pressControls(TITLE, "Discard", "Yes, discard it");
    await advanceTime(60_000);

    expect(device.server.doubts.size).toBe(0);
  });

  it("sends the doubt as soon as its failed photo is retried", async () => {
    device.server.injectFault("POST /media", "unreachable", 1);
    await pressControls("Gallery", "Submit doubt");

    await pressControls("Retry upload");

    expect(device.server.doubts.size).toBe(1);
  });
});

describe("photos", () => {
  it("falls back to the gallery when the camera is denied", async () => {
    device.imagePicker.takePhoto.mockResolvedValue("unavailable");

    await pressControls("Camera");

    expect(countPhotos()).toBe(1);
  });

  it("does not submit without a photo that is still being compressed", async () => {
    device.imageEditor.editImage.mockReturnValue(new Promise(() => undefined));

    await pressControls("Gallery", "Submit doubt");

    expect(device.server.doubts.size).toBe(0);
  });

  it("clears the missing-content error when a photo is added", async () => {
    await typeText("Your question", "");

    await pressControls("Submit doubt", "Gallery");

    expect(screen.queryByText(/Type your question, or add/)).toBeNull();
  });

  it("keeps five of six photos and says so", async () => {
    device.imagePicker.pickFromGallery.mockResolvedValue(
      Array<string>(6).fill("file:///cache/a.jpg"),
    );

    await pressControls("Gallery");

    expect(countPhotos()).toBe(5);
    expect(screen.getByText("There was room for only 5 photos.")).toBeOnTheScreen();
  });

  it("keeps the other photos when one cannot be opened", async () => {
    device.imagePicker.pickFromGallery.mockResolvedValue(["file:///bad.jpg", "file:///good.jpg"]);
    device.imageEditor.editImage.mockRejectedValueOnce(new Error("Decoding failed"));

    await pressControls("Gallery");

    expect(countPhotos()).toBe(1);
  });

  it("asks for space when a photo cannot be stored", async () => {
    device.fileStore.isFull = true;

    await pressControls("Gallery");

    expect(screen.getByText(/Free up some space/)).toBeOnTheScreen();
  });

  it("returns with the text and one new photo after Android ends the app behind the camera", async () => {
    device.imagePicker.takePhoto.mockReturnValue(new Promise(() => undefined));
    await pressControls("Close", "Ask with the camera");
    device.imagePicker.takePendingResult.mockResolvedValueOnce(["file:///cache/camera.jpg"]);

    await restartApp(device);

    expect(screen.getByLabelText("Title")).toHaveDisplayValue(TITLE);
    expect(countPhotos()).toBe(1);
  });

  it("asks for the photo again when Android ended the app and none can be recovered", async () => {
    device.imagePicker.pickFromGallery.mockReturnValue(new Promise(() => undefined));
    await pressControls("Gallery");

    await restartApp(device);

    expect(screen.getByText(/closed Samjho before the photo was added/)).toBeOnTheScreen();
  });
});

it("offers only the subjects of the student's board", async () => {
  await pressControls("All subjects");

  expect(screen.queryByText("Spanish")).toBeNull();
});

it("lists the subject of the newest doubt first", async () => {
  device.server.responses["GET /doubts"] = buildPage(
    buildDoubt(),
    buildDoubt({ id: "newest", subjectId: "spanish", createdAt: new Date().toISOString() }),
  );
  await restartApp(device);

  await pressControls("+ Ask");

  expect(screen.getAllByRole("radio")[0]).toHaveAccessibleName("Spanish");
});

it("inserts maths symbols at the cursor", async () => {
  fireEvent(screen.getByLabelText("Your question"), "selectionChange", {
    nativeEvent: { selection: { start: 1, end: 1 } },
  });

  await pressControls("Maths symbols", "a²", "θ");

  expect(screen.getByLabelText("Your question")).toHaveDisplayValue("x²θ + 1");
});
