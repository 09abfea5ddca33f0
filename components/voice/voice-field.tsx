import { View } from "react-native";

import { Card } from "@/components/ui/card";
import { mergeClasses } from "@/components/ui/class-names";
import { ConfirmationSheet } from "@/components/ui/confirmation";
import { Field } from "@/components/ui/field";
import { IconButton } from "@/components/ui/icon-button";
import { Text } from "@/components/ui/text";
import { LocalVoicePlayer } from "@/components/voice/voice-player";
import { useDisclosure } from "@/hooks/use-disclosure";
import {
  LEVEL_COUNT,
  type RecordingProgress,
  type useVoiceRecorder,
} from "@/hooks/use-voice-recorder";
import { LIMITS } from "@/lib/domain/limits";
import type { LocalAudio } from "@/lib/domain/local-media";
import { formatTimer } from "@/lib/domain/time-format";

interface VoiceFieldProps {
  voiceNote: LocalAudio | null;
  recorder: ReturnType<typeof useVoiceRecorder>;
  onDelete: () => void;
}

export function VoiceField({ voiceNote, recorder, onDelete }: VoiceFieldProps) {
  const { progress } = recorder;
  const deleteSheet = useDisclosure();
  return (
    <Field
      label="Voice note"
      hint={
        progress?.isInterrupted ? "Recording is paused. Stop to keep what you said." : undefined
      }
    >
      {progress && <RecordingBar progress={progress} onStop={recorder.stopRecording} />}
      {!progress && voiceNote && (
        <View className="flex-row items-center">
          <View className="flex-1">
            <LocalVoicePlayer voiceNote={voiceNote} />
          </View>
          <IconButton
            icon="trash-outline"
            label="Delete voice note"
            variant="plain"
            onPress={deleteSheet.open}
          />
        </View>
      )}
      {!progress && !voiceNote && (
        <Card className="flex-row items-center p-2">
          <IconButton
            icon="mic"
            label="Record a voice note"
            variant="primary"
            onPress={recorder.startRecording}
          />
          <Text color="muted" className="flex-1">
            Easier to say it? Up to {LIMITS.voiceSeconds / 60} minutes.
          </Text>
        </Card>
      )}
      {deleteSheet.isOpen && (
        <ConfirmationSheet
          icon="trash"
          title="Delete this voice note?"
          message="You can then record a new one."
          confirmLabel="Delete"
          onConfirm={onDelete}
          onClose={deleteSheet.close}
        />
      )}
    </Field>
  );
}

function RecordingBar({ progress, onStop }: { progress: RecordingProgress; onStop: () => void }) {
  return (
    <Card className="flex-row items-center border-error-soft bg-error-soft p-2 pr-stack">
      <IconButton icon="stop" label="Stop recording" variant="danger" onPress={onStop} />
      <View aria-hidden className="h-7 flex-1 flex-row items-center justify-between">
        {Array.from({ length: LEVEL_COUNT }, (_, index) => {
          const level = progress.levels[index];
          return (
            <View
              key={index}
              className={mergeClasses(
                "min-h-1 w-[3px] rounded-full",
                level === undefined ? "bg-muted/40" : "bg-error",
              )}
              style={{ height: `${(level ?? 0) * 100}%` }}
            />
          );
        })}
      </View>
      <Text role="timer" variant="label" color="muted">
        <Text variant="label">{formatTimer(progress.seconds)}</Text> /{" "}
        {formatTimer(LIMITS.voiceSeconds)}
      </Text>
    </Card>
  );
}
