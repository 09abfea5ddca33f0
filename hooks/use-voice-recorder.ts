import {
  type RecordingStatus,
  requestRecordingPermissionsAsync,
  useAudioRecorder,
} from "expo-audio";
import { useEffect, useEffectEvent, useRef, useState } from "react";

import { useAction } from "@/hooks/use-action";
import { useAppStateListener } from "@/hooks/use-app-state-listener";
import { useServices } from "@/hooks/use-services";
import { useAppDispatch } from "@/hooks/use-store";
import { RECORDING_OPTIONS, setAudioMode } from "@/lib/device/recording-options";
import { FailureError } from "@/lib/domain/failure";
import { clamp } from "@/lib/domain/geometry";
import { LIMITS } from "@/lib/domain/limits";
import type { LocalAudio } from "@/lib/domain/local-media";
import { RECORDING_FAILURE, saveVoiceNote } from "@/lib/store/media/attachment-thunks";

const POLL_INTERVAL_MS = 100;
const SILENCE_DECIBELS = -60;
export const LEVEL_COUNT = 24;

export interface RecordingProgress {
  seconds: number;
  /** The latest input levels from 0 to 1, oldest first. */
  levels: number[];
  /** The system paused the recorder, as it does for a phone call. */
  isInterrupted: boolean;
}

interface VoiceRecorderOptions {
  onRecorded: (voiceNote: LocalAudio) => void;
  onPermissionDenied: () => void;
}

/** Records one voice note. `progress` is null unless a recording is under way or being saved. */
export function useVoiceRecorder({ onRecorded, onPermissionDenied }: VoiceRecorderOptions) {
  const dispatch = useAppDispatch();
  const { system } = useServices();
  const recorder = useAudioRecorder(RECORDING_OPTIONS);
  const [progress, setProgress] = useState<RecordingProgress | null>(null);
  const recordedSeconds = useRef(0);

  const start = useAction(async () => {
    const permission = await requestRecordingPermissionsAsync();
    if (!permission.granted) {
      onPermissionDenied();
      return;
    }
    await setAudioMode("recording");
    // Without the options, iOS overwrites the previous recording's file.
    await recorder.prepareToRecordAsync(RECORDING_OPTIONS);
    recorder.record({ forDuration: LIMITS.voiceSeconds });
    recordedSeconds.current = 0;
    setProgress({ seconds: 0, levels: [], isInterrupted: false });
  });

  // Every kind of stop ends here. Android can report one stop twice.
  const finish = useAction(async ({ hasError, url }: RecordingStatus) => {
    if (!progress) return;
    try {
      await setAudioMode("playback");
      if (hasError || !url) throw new FailureError(RECORDING_FAILURE);
      onRecorded(await dispatch(saveVoiceNote(url, recordedSeconds.current)));
    } finally {
      setProgress(null);
    }
  });

  const isRecording = progress !== null && !finish.isBusy;
  const stop = useAction(async () => {
    if (isRecording) await recorder.stop();
  });

  const handleStatus = useEffectEvent((status: RecordingStatus) => {
    if (status.isFinished || status.hasError) finish.run(status);
  });
  useEffect(() => {
    const subscription = recorder.addListener("recordingStatusUpdate", (status) =>
      handleStatus(status),
    );
    return () => subscription.remove();
  }, [recorder]);

  const pollRecorder = useEffectEvent(() => {
    const status = recorder.getStatus();
    // The duration reads 0 once the recorder has stopped itself.
    const seconds = clamp(
      status.durationMillis / 1000,
      recordedSeconds.current,
      LIMITS.voiceSeconds,
    );
    recordedSeconds.current = seconds;
    const level = clamp(1 - (status.metering ?? SILENCE_DECIBELS) / SILENCE_DECIBELS, 0, 1);
    setProgress(
      (previous) =>
        previous && {
          seconds,
          levels: [...previous.levels, level].slice(-LEVEL_COUNT),
          isInterrupted: !status.isRecording,
        },
    );
    // iOS forgets `forDuration` after a pause.
    if (status.isRecording && seconds >= LIMITS.voiceSeconds) stop.run();
  });
  useAppStateListener((appState) => {
    if (appState === "background") stop.run();
  });
  useEffect(() => {
    if (!isRecording) return;
    const timer = setInterval(() => pollRecorder(), POLL_INTERVAL_MS);
    system.setKeepAwake(true);
    return () => {
      clearInterval(timer);
      system.setKeepAwake(false);
    };
  }, [isRecording, system]);

  return { progress, startRecording: start.run, stopRecording: stop.run };
}
