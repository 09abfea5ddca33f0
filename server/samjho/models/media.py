from datetime import datetime
from enum import StrEnum

from sqlalchemy import ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from samjho.models.base import Record, build_time_checks


class MediaKind(StrEnum):
    IMAGE = "image"
    AUDIO = "audio"
    DRAWING = "drawing"


class Media(Record):
    __tablename__ = "media"
    __table_args__ = (
        UniqueConstraint("owner_id", "client_id"),
        Index(None, "owner_id", "created_at"),
        Index(None, "is_attached", "created_at"),
        *build_time_checks("media", "hidden_at"),
    )

    owner_id: Mapped[str] = mapped_column(ForeignKey("users.id"))
    client_id: Mapped[str]
    kind: Mapped[MediaKind]
    mime: Mapped[str]
    byte_count: Mapped[int]
    width: Mapped[int | None]
    height: Mapped[int | None]
    duration_seconds: Mapped[int | None]
    # The photo that this drawing is a marked-up copy of.
    source_media_id: Mapped[str | None] = mapped_column(ForeignKey("media.id"), index=True)
    is_attached: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[datetime]
    # Set by the admin. The files stay on disk as evidence.
    hidden_at: Mapped[datetime | None]
    # Set when the files were deleted from disk.
    removed_at: Mapped[datetime | None]

    @property
    def is_available(self) -> bool:
        return self.hidden_at is None and self.removed_at is None
