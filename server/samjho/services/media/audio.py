from io import BytesIO
from typing import BinaryIO

from tinytag import TinyTag, TinyTagException

from samjho.core.errors import ContentTooLargeError, InvalidInputError, UnsupportedMediaError
from samjho.schemas.media import MAX_VOICE_SECONDS
from samjho.services.media.processed_file import MEGABYTE, ProcessedFile

MAX_AUDIO_MEGABYTES = 2
# Android stops a recording on a timer, slightly after the limit.
STOP_TOLERANCE_SECONDS = 3
AAC_MIME_PREFIX = 'audio/mp4; codecs="mp4a.40.'


class UnsupportedAudioError(UnsupportedMediaError):
    def __init__(self) -> None:
        super().__init__("unsupported_audio", "A voice note must be AAC audio in an M4A file.")


def process_audio(file: BinaryIO) -> ProcessedFile:
    """Accept `file` unchanged if it is AAC in MP4 with a known duration within the limit."""
    content = file.read()
    if len(content) > MAX_AUDIO_MEGABYTES * MEGABYTE:
        raise ContentTooLargeError(
            "audio_too_large", f"That voice note is over {MAX_AUDIO_MEGABYTES} MB."
        )
    duration_seconds = _read_aac_duration(content)
    if duration_seconds > MAX_VOICE_SECONDS + STOP_TOLERANCE_SECONDS:
        raise InvalidInputError(
            "audio_too_long",
            f"That voice note is longer than {MAX_VOICE_SECONDS} seconds.",
            field="file",
        )
    return ProcessedFile(
        mime="audio/mp4",
        contents={"original": content},
        duration_seconds=min(max(round(duration_seconds), 1), MAX_VOICE_SECONDS),
    )


def _read_aac_duration(content: bytes) -> float:
    # Any MP4 brand is accepted: Android writes `mp42`, iOS `M4A `.
    if content[4:8] != b"ftyp":
        raise UnsupportedAudioError
    try:
        metadata = TinyTag.get("voice.m4a", file_obj=BytesIO(content), tags=False)
    except TinyTagException as error:
        raise UnsupportedAudioError from error
    if not (metadata.mime_type or "").startswith(AAC_MIME_PREFIX):
        raise UnsupportedAudioError
    if not metadata.duration:
        raise UnsupportedMediaError(
            "unknown_audio_duration", "We can’t tell how long that voice note is. Record it again."
        )
    return metadata.duration
