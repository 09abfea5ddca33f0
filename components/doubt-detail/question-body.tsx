import { ImageList } from "@/components/media/image-list";
import { Notice } from "@/components/ui/notice";
import { Text } from "@/components/ui/text";
import { RemoteVoicePlayer } from "@/components/voice/voice-player";
import type { DoubtResponse } from "@/lib/generated/types.gen";

export function QuestionBody({ doubt }: { doubt: DoubtResponse }) {
  const { text, images, voiceId, voiceSeconds } = doubt;
  return (
    <>
      {text !== "" && <Text selectable>{text}</Text>}
      <ImageList images={images} label="Question photo" />
      {doubt.isVoiceRemoved && (
        <Notice icon="mic-off-outline" message="This voice note was removed." />
      )}
      {!doubt.isVoiceRemoved && voiceId !== null && voiceSeconds !== null && (
        <RemoteVoicePlayer mediaId={voiceId} seconds={voiceSeconds} />
      )}
    </>
  );
}
