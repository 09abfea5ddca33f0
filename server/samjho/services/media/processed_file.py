from dataclasses import dataclass

from samjho.core.file_storage import Variant

MEGABYTE = 1024 * 1024


@dataclass(frozen=True)
class ProcessedFile:
    """A validated upload in the form in which it is stored."""

    mime: str
    contents: dict[Variant, bytes]
    width: int | None = None
    height: int | None = None
    duration_seconds: int | None = None
