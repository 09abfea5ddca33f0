import { useIsFocused } from "@react-navigation/native";
import { useAudioPlayer, useAudioPlayerStatus } from "expo-audio";
import { useEffect, useState } from "react";
import { Pressable, View } from "react-native";

import { UploadOverlay } from "@/components/media/upload-overlay";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { IconButton } from "@/components/ui/icon-button";
import { Pill } from "@/components/ui/pill";
import { Text } from "@/components/ui/text";
import { SeekBar } from "@/components/voice/seek-bar";
import { useAction } from "@/hooks/use-action";
import { useServices } from "@/hooks/use-services";
import { setAudioMode } from "@/lib/device/recording-options";
import type { LocalAudio } from "@/lib/domain/local-media";
import { formatTimer } from "@/lib/domain/time-format";
import { downloadsApi } from "@/lib/store/media/downloads-api";

const NEXT_RATES: Record<number, number> = { 1: 1.5, 1.5: 2 };
const END_TOLERANCE_SECONDS = 0.1;

export function RemoteVoicePlayer({ mediaId, seconds }: { mediaId: string; seconds: number }) {
  const {
    currentData: uri,
    isFetching,
    refetch,
  } = downloadsApi.useGetMediaUriQuery({ mediaId, variant: "audio" });
  if (uri) return <VoicePlayer uri={uri} seconds={seconds} />;
  return (
    <Button
      label="Load voice note"
      icon="refresh"
      variant="soft"
      isBusy={isFetching}
      onPress={() => void refetch()}
    />
  );
}

export function LocalVoicePlayer({ voiceNote }: { voiceNote: LocalAudio }) {
  const { fileStore } = useServices();
  return (
    <View className="overflow-hidden rounded-card">
      <VoicePlayer uri={fileStore.getUri(voiceNote.path)} seconds={voiceNote.durationSeconds} />
      <UploadOverlay file={voiceNote} />
    </View>
  );
}

function VoicePlayer({ uri, seconds }: { uri: string; seconds: number }) {
  // Otherwise iOS deactivates the audio session after a pause, which cuts off a new recording.
  const player = useAudioPlayer(uri, { keepAudioSessionActive: true, updateInterval: 200 });
  const { playing, currentTime, duration } = useAudioPlayerStatus(player);
  const [rate, setRate] = useState(1);
  const isFocused = useIsFocused();

  useEffect(() => {
    if (!isFocused) player.pause();
  }, [isFocused, player]);

  const play = useAction(async () => {
    await setAudioMode("playback");
    if (currentTime > 0 && currentTime >= duration - END_TOLERANCE_SECONDS) await player.seekTo(0);
    player.play();
  });

  function cycleRate() {
    const nextRate = NEXT_RATES[rate] ?? 1;
    player.setPlaybackRate(nextRate, "high");
    setRate(nextRate);
  }

  return (
    <Card className="flex-row items-center p-2">
      <IconButton
        icon={playing ? "pause" : "play"}
        label={playing ? "Pause voice note" : "Play voice note"}
        variant="primary"
        onPress={playing ? () => player.pause() : play.run}
      />
      <SeekBar
        position={currentTime}
        duration={seconds}
        onSeek={(position) => void player.seekTo(position)}
      />
      <Text variant="caption">
        {formatTimer(currentTime > 0 ? Math.min(Math.round(currentTime), seconds) : seconds)}
      </Text>
      <Pressable
        role="button"
        aria-label={`Speed ${rate}×`}
        onPress={cycleRate}
        className="min-h-touch min-w-touch items-center justify-center active:opacity-70"
      >
        <Pill label={`${rate}×`} tone="neutral" />
      </Pressable>
    </Card>
  );
}
