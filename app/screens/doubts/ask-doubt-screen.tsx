import { usePreventRemove } from "@react-navigation/native";
import { Controller } from "react-hook-form";

import type { ScreenProps } from "@/app/navigation/routes";
import { PhotoField } from "@/components/media/photo-field";
import { SubjectPicker } from "@/components/subjects/subject-picker";
import { Button } from "@/components/ui/button";
import { ChoiceField } from "@/components/ui/choice-field";
import { ClearDraftButton } from "@/components/ui/clear-draft-button";
import { BackHeader } from "@/components/ui/header";
import { Screen } from "@/components/ui/screen";
import { ScrollBody } from "@/components/ui/scroll-body";
import { TextField } from "@/components/ui/text-field";
import { MicrophoneSheet } from "@/components/voice/microphone-sheet";
import { VoiceField } from "@/components/voice/voice-field";
import { SYMBOL_GROUPS } from "@/constants/symbols";
import { useDisclosure } from "@/hooks/use-disclosure";
import { useDoubtForm } from "@/hooks/use-doubt-form";
import { useRecentSubjectIds } from "@/hooks/use-recent-subject-ids";
import { useVoiceRecorder } from "@/hooks/use-voice-recorder";
import { LIMITS } from "@/lib/domain/limits";

export function AskDoubtScreen({ navigation, route }: ScreenProps<"AskDoubt">) {
  const recentSubjectIds = useRecentSubjectIds();
  const microphoneSheet = useDisclosure();
  const { form, draft, submit } = useDoubtForm(
    route.params?.outboxClientId,
    ({ clientId, recordId: doubtId }) => {
      if (!navigation.isFocused()) return;
      if (route.params?.outboxClientId) navigation.goBack();
      else if (doubtId) navigation.replace("DoubtDetail", { doubtId });
      else navigation.replace("QueuedDoubt", { clientId });
    },
  );
  const { control } = form;
  const recorder = useVoiceRecorder({
    onRecorded: (voiceNote) => form.setValue("voiceNote", voiceNote),
    onPermissionDenied: microphoneSheet.open,
  });
  const isRecording = recorder.progress !== null;
  // Leaving would release the recorder, so the first attempt only stops it and keeps the note.
  usePreventRemove(isRecording, () => recorder.stopRecording());

  return (
    <Screen
      header={
        <BackHeader
          variant="close"
          title="Ask a doubt"
          caption={draft.isSaved ? "Draft saved" : undefined}
        >
          {!route.params?.outboxClientId && <ClearDraftButton draft={draft} />}
        </BackHeader>
      }
    >
      <ScrollBody
        footer={
          <Button
            label={isRecording ? "Stop recording to submit" : "Submit doubt"}
            icon="paper-plane"
            isDisabled={isRecording}
            isBusy={submit.isBusy}
            onPress={submit.run}
          />
        }
      >
        <ChoiceField control={control} name="subjectId" label="Subject">
          {(choice) => <SubjectPicker suggestedIds={recentSubjectIds} {...choice} />}
        </ChoiceField>
        <TextField
          control={control}
          name="title"
          label="Title"
          placeholder="What are you stuck on?"
          characterLimit={LIMITS.titleLength}
          symbolGroups={SYMBOL_GROUPS}
        />
        <TextField
          control={control}
          name="text"
          label="Your question"
          placeholder="Say what you tried and where it stopped making sense"
          multiline
          characterLimit={LIMITS.textLength}
          symbolGroups={SYMBOL_GROUPS}
        />
        <Controller
          control={control}
          name="images"
          rules={{ deps: "text" }}
          render={({ field }) => (
            <PhotoField
              value={field.value}
              onChange={field.onChange}
              shouldOpenCamera={route.params?.shouldOpenCamera}
            />
          )}
        />
        <Controller
          control={control}
          name="voiceNote"
          render={({ field }) => (
            <VoiceField
              voiceNote={field.value}
              recorder={recorder}
              onDelete={() => field.onChange(null)}
            />
          )}
        />
      </ScrollBody>
      {microphoneSheet.isOpen && <MicrophoneSheet onClose={microphoneSheet.close} />}
    </Screen>
  );
}
