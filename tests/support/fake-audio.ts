/** Stands in for expo-audio, with the strictest behaviour of either platform. */

import type { AudioMode, RecordingStartOptions, RecordingStatus } from "expo-audio";

const DURATION_SECONDS = 42;

class FakeRecorder {
  private isPrepared = false;
  private startedAt: number | null = null;
  private recordedMs = 0;
  private stopTimer: ReturnType<typeof setTimeout> | undefined;
  private readonly listeners = new Set<(status: RecordingStatus) => void>();
  hasError = false;

  prepareToRecordAsync(options?: object): Promise<void> {
    if (this.isPrepared || !options || !audio.mode?.allowsRecording) {
      return Promise.reject(
        new Error("Preparing needs options, the recording mode and an idle recorder."),
      );
    }
    this.isPrepared = true;
    return Promise.resolve();
  }

  record({ forDuration }: RecordingStartOptions = {}): void {
    if (!this.isPrepared) return;
    this.startedAt = Date.now();
    if (forDuration) this.stopTimer = setTimeout(() => void this.stop(), forDuration * 1000);
  }

  /** As a phone call does on iOS: without an event, and cancelling `forDuration`. */
  interrupt(): void {
    this.recordedMs = this.getStatus().durationMillis;
    this.startedAt = null;
    clearTimeout(this.stopTimer);
  }

  stop(): Promise<void> {
    this.interrupt();
    this.isPrepared = false;
    this.recordedMs = 0;
    const status = {
      id: "1",
      isFinished: true,
      hasError: this.hasError,
      error: null,
      url: this.hasError ? null : "file:///cache/voice.m4a",
    };
    // Android can report one stop twice.
    for (const listener of [...this.listeners, ...this.listeners]) listener(status);
    return Promise.resolve();
  }

  getStatus() {
    const runningMs = this.startedAt === null ? 0 : Date.now() - this.startedAt;
    return { isRecording: this.startedAt !== null, durationMillis: this.recordedMs + runningMs };
  }

  addListener(_event: string, listener: (status: RecordingStatus) => void) {
    this.listeners.add(listener);
    return { remove: () => this.listeners.delete(listener) };
  }
}

class FakePlayer {
  readonly status = { playing: false, currentTime: 0, duration: DURATION_SECONDS };
  readonly playbacks: { startSeconds: number; isAudible: boolean }[] = [];
  readonly pause = jest.fn();
  readonly setPlaybackRate = jest.fn();

  /** Plays to the end at once, and stays there. */
  play(): void {
    this.playbacks.push({
      startSeconds: this.status.currentTime,
      isAudible: audio.mode?.playsInSilentMode === true,
    });
    this.status.currentTime = DURATION_SECONDS;
  }

  seekTo(seconds: number): Promise<void> {
    this.status.currentTime = seconds;
    return Promise.resolve();
  }
}

class FakeAudio {
  isPermissionGranted = true;
  mode: Partial<AudioMode> | null = null;
  recorder = new FakeRecorder();
  player = new FakePlayer();
}

export const audio = new FakeAudio();

export function resetAudio(): void {
  Object.assign(audio, new FakeAudio());
}

export const expoAudio = {
  AudioQuality: { HIGH: 96 },
  IOSOutputFormat: { MPEG4AAC: "aac " },
  requestRecordingPermissionsAsync: () => Promise.resolve({ granted: audio.isPermissionGranted }),
  setAudioModeAsync: (mode: Partial<AudioMode>) => Promise.resolve((audio.mode = mode)),
  useAudioRecorder: () => audio.recorder,
  useAudioPlayer: () => audio.player,
  useAudioPlayerStatus: (player: FakePlayer) => player.status,
};
