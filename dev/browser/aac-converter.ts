/** A browser records WebM, and the server accepts only the AAC in MP4 that phones record. */
export async function convertToAac(recording: Blob): Promise<Blob> {
  const {
    ALL_FORMATS,
    BlobSource,
    BufferTarget,
    Conversion,
    Input,
    Mp4OutputFormat,
    Output,
    Quality,
  } = await import("mediabunny");
  (await import("@mediabunny/aac-encoder")).registerAacEncoder();

  const target = new BufferTarget();
  const conversion = await Conversion.init({
    input: new Input({ source: new BlobSource(recording), formats: ALL_FORMATS }),
    output: new Output({ format: new Mp4OutputFormat(), target }),
    audio: { codec: "aac", numberOfChannels: 1, quality: new Quality({ bitrate: 64_000 }) },
  });
  await conversion.execute();
  return new Blob(target.buffer ? [target.buffer] : [], { type: "audio/mp4" });
}
