import os
from pathlib import Path
from typing import Literal, get_args

Variant = Literal["original", "thumbnail"]


class FileStorage:
    """Media files on disk. Every method blocks; call it from a worker thread."""

    def __init__(self, directory: Path) -> None:
        self._directory = directory

    def get_path(self, media_id: str, variant: Variant) -> Path:
        # The end of an id is random, so it spreads files evenly over subdirectories.
        return self._directory / media_id[-2:] / f"{media_id}.{variant}"

    def write_files(self, media_id: str, contents: dict[Variant, bytes]) -> None:
        """Write each variant durably, so that a committed media row always has its files."""
        for variant, content in contents.items():
            path = self.get_path(media_id, variant)
            path.parent.mkdir(parents=True, exist_ok=True)
            with path.open("wb") as file:
                file.write(content)
                file.flush()
                os.fsync(file.fileno())
        _sync_directory(self.get_path(media_id, "original").parent)
        _sync_directory(self._directory)

    def delete_files(self, media_id: str) -> None:
        for variant in get_args(Variant):
            self.get_path(media_id, variant).unlink(missing_ok=True)


def _sync_directory(directory: Path) -> None:
    """Without this, a power failure can lose the name of a synced file."""
    # Windows cannot open a directory.
    if os.name == "posix":
        descriptor = os.open(directory, os.O_RDONLY)
        try:
            os.fsync(descriptor)
        finally:
            os.close(descriptor)
