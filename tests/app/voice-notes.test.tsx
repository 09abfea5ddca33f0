import { screen } from "@testing-library/react-native";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";

import { buildDoubt, EXPERT } from "@/tests/support/builders";
import { audio } from "@/tests/support/fake-audio";
import {
  advanceTime,
  pressControls,
  renderApp,
  setAppState,
  simulateLayout,
  typeText,
} from "@/tests/support/render-app";
import { createSignedInDevice, type TestDevice } from "@/tests/support/test-device";

let device: TestDevice;

describe("recording", () => {
  beforeEach(async () => {
    device = await createSignedInDevice();
    await renderApp(device);
    await pressControls("+ Ask", "Physics");
    await typeText("Title", "Spoken question");
  });

  async function recordFor(seconds: number) {
    await pressControls("Record a voice note");
    await advanceTime(seconds * 1000);
  }

  async function getSubmittedSeconds() {
    await pressControls("Submit doubt");
    return [...device.server.doubts.values()][0]?.voiceSeconds;
  }

  it("asks the recorder for mono AAC at 64 kbps", async () => {
    const prepare = jest.spyOn(audio.recorder, "prepareToRecordAsync");

    await recordFor(1);

    expect(prepare.mock.calls).toMatchObject([
      [
        {
          numberOfChannels: 1,
          bitRate: 64_000,
          android: { outputFormat: "mpeg4", audioEncoder: "aac" },
          ios: { outputFormat: "aac " },
        },
      ],
    ]);
  });

  it("stops at 120 s", async () => {
    await recordFor(130);

    expect(await getSubmittedSeconds()).toBe(120);
  });

  it("stops at 120 s after iOS resumes without the limit", async () => {
    await recordFor(20);
    audio.recorder.interrupt();
    audio.recorder.record();

    await advanceTime(110_000);

    expect(await getSubmittedSeconds()).toBe(120);
  });

  it("keeps the note when the screen locks", async () => {
    await recordFor(40);

    await setAppState("background");
    await advanceTime(180_000);
    await setAppState("active");

    expect(await getSubmittedSeconds()).toBe(40);
  });

  it("keeps the screen awake only while recording", async () => {
    await recordFor(1);

    await setAppState("background");

    expect(device.system.setKeepAwake.mock.calls).toEqual([[true], [false]]);
  });

  it("stops the timer when a call pauses the recorder", async () => {
    await recordFor(20);

    audio.recorder.interrupt();
    await advanceTime(15_000);

    expect(screen.getByRole("timer")).toHaveTextContent("0:20 / 2:00");
  });

  it("submits what was recorded before a call", async () => {
    await recordFor(20);
    audio.recorder.interrupt();
    await advanceTime(15_000);

    await pressControls("Stop recording");

    expect(await getSubmittedSeconds()).toBe(20);
  });

  it("keeps the note when the student leaves while recording", async () => {
    await recordFor(5);

    await pressControls("Close");

    expect(await getSubmittedSeconds()).toBe(5);
  });

  it("records again after a deletion", async () => {
    await recordFor(9);
    await pressControls("Stop recording", "Delete voice note", "Delete");

    await recordFor(3);
    await pressControls("Stop recording");

    expect(await getSubmittedSeconds()).toBe(3);
  });

  it("reports a recording that failed", async () => {
    audio.recorder.hasError = true;
    await recordFor(1);

    await pressControls("Stop recording");

    expect(screen.getByText("That didn’t record. Please try again.")).toBeOnTheScreen();
  });

  it("links to Settings when the microphone is denied", async () => {
    audio.isPermissionGranted = false;

    await pressControls("Record a voice note", "Open Settings");

    expect(device.system.openSettings).toHaveBeenCalled();
  });
});

describe("playback", () => {
  beforeEach(async () => {
    device = await createSignedInDevice(EXPERT);
    device.server.responses["GET /doubts/open"] = buildDoubt({
      voiceId: "voice",
      voiceSeconds: 42,
    });
    await renderApp(device);
    await pressControls("Open doubt");
  });

  it("is audible in silent mode for an expert who never recorded", async () => {
    await pressControls("Play voice note");

    expect(audio.player.playbacks).toEqual([{ startSeconds: 0, isAudible: true }]);
  });

  it("starts from zero after reaching the end", async () => {
    await pressControls("Play voice note", "Play voice note");

    expect(audio.player.playbacks.map(({ startSeconds }) => startSeconds)).toEqual([0, 0]);
  });

  it("seeks to the tapped position", async () => {
    await simulateLayout();

    fireGestureHandler(getByGestureTestId("seek"), [{ x: 150 }]);

    expect(audio.player.status.currentTime).toBe(21);
  });

  it("cycles through the speeds", async () => {
    await pressControls("Speed 1×", "Speed 1.5×", "Speed 2×");

    expect(audio.player.setPlaybackRate.mock.calls).toEqual([
      [1.5, "high"],
      [2, "high"],
      [1, "high"],
    ]);
  });
});
