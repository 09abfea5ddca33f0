import { RECORDING_OPTIONS } from "@/lib/device/recording-options";

const MAX_INT16 = 32_767;

/** A browser records WebM, and the server accepts only the AAC in MP4 that phones record. */
export async function convertToAac(recording: Blob): Promise<Blob> {
  const { AudioBufferSource, BufferTarget, Mp4OutputFormat, Output, Quality } =
    await import("mediabunny");
  (await import("@mediabunny/aac-encoder")).registerAacEncoder();

  const target = new BufferTarget();
  const output = new Output({ format: new Mp4OutputFormat(), target });
  const source = new AudioBufferSource({
    codec: "aac",
    quality: new Quality({ bitrate: RECORDING_OPTIONS.bitRate }),
  });
  output.addAudioTrack(source);
  await output.start();
  await source.add(await decodeFirstChannel(recording));
  await output.finalize();
  return new Blob(target.buffer ? [target.buffer] : [], { type: "audio/mp4" });
}

async function decodeFirstChannel(recording: Blob): Promise<AudioBuffer> {
  const context = new OfflineAudioContext(1, 1, RECORDING_OPTIONS.sampleRate);
  const decoded = await context.decodeAudioData(await recording.arrayBuffer());
  const mono = context.createBuffer(1, decoded.length, decoded.sampleRate);
  // The encoder can hang on the vanishingly small samples in decoded silence. 16 bits have none.
  const samples = decoded
    .getChannelData(0)
    .map((sample) => Math.round(sample * MAX_INT16) / MAX_INT16);
  mono.copyToChannel(samples, 0);
  return mono;
}
