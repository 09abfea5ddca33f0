import {
  AudioQuality,
  IOSOutputFormat,
  type RecordingOptions,
  setAudioModeAsync,
} from "expo-audio";

/** Mono AAC at 64 kbps. Neither of expo-audio's presets gives that on both platforms. */
export const RECORDING_OPTIONS: RecordingOptions = {
  extension: ".m4a",
  sampleRate: 44_100,
  numberOfChannels: 1,
  bitRate: 64_000,
  isMeteringEnabled: true,
  android: { outputFormat: "mpeg4", audioEncoder: "aac" },
  ios: { outputFormat: IOSOutputFormat.MPEG4AAC, audioQuality: AudioQuality.HIGH },
  web: {},
};

/** Always sends the whole mode, because iOS resets each omitted flag to false. */
export function setAudioMode(mode: "recording" | "playback"): Promise<void> {
  return setAudioModeAsync({
    allowsRecording: mode === "recording",
    playsInSilentMode: true,
    shouldRouteThroughEarpiece: false,
  });
}
