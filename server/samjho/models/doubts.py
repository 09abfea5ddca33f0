from datetime import datetime, timedelta
from enum import StrEnum

from sqlalchemy import (
    CheckConstraint,
    ForeignKey,
    Index,
    UniqueConstraint,
)
from sqlalchemy.orm import Mapped, mapped_column

from samjho.models.base import Base, Record, build_time_checks
from samjho.models.subjects import Board
from samjho.models.users import MAX_CLASS_LEVEL

CLAIM_DURATION = timedelta(hours=24)
REOPEN_WINDOW = timedelta(hours=48)
MAX_REOPEN_COUNT = 2
MAX_RATING = 5


class DoubtStatus(StrEnum):
    SUBMITTED = "submitted"
    ASSIGNED = "assigned"
    SOLVED = "solved"
    CANCELLED = "cancelled"


class Doubt(Record):
    __tablename__ = "doubts"
    __table_args__ = (
        UniqueConstraint("student_id", "client_id"),
        # The trailing columns let the queue and the analytics filter within the index.
        Index(None, "status", "subject_id", "board", "created_at", "id", "student_id"),
        Index(None, "expert_id", "status", "solved_at", "claimed_at", "subject_id"),
        Index(None, "rated_expert_id", "solved_at", "rating"),
        CheckConstraint(f"class_level BETWEEN 1 AND {MAX_CLASS_LEVEL}", "ck_doubts_class_level"),
        CheckConstraint(f"rating BETWEEN 1 AND {MAX_RATING}", "ck_doubts_rating"),
        CheckConstraint(f"reopen_count BETWEEN 0 AND {MAX_REOPEN_COUNT}", "ck_doubts_reopen_count"),
        *build_time_checks("doubts", "claimed_at", "solved_at", "reopened_at"),
    )

    student_id: Mapped[str] = mapped_column(ForeignKey("users.id"))
    client_id: Mapped[str]
    subject_id: Mapped[str] = mapped_column(ForeignKey("subjects.id"))
    board: Mapped[Board]
    class_level: Mapped[int]
    title: Mapped[str]
    text: Mapped[str]
    voice_id: Mapped[str | None] = mapped_column(ForeignKey("media.id"), index=True)
    voice_seconds: Mapped[int | None]
    status: Mapped[DoubtStatus]
    expert_id: Mapped[str | None] = mapped_column(ForeignKey("users.id"))
    created_at: Mapped[datetime]
    claimed_at: Mapped[datetime | None]
    solved_at: Mapped[datetime | None]
    reopened_at: Mapped[datetime | None]
    expiry_warned_at: Mapped[datetime | None]
    reopen_count: Mapped[int] = mapped_column(default=0)
    rating: Mapped[int | None]
    rated_expert_id: Mapped[str | None] = mapped_column(ForeignKey("users.id"))
    is_bookmarked: Mapped[bool] = mapped_column(default=False)
    # The normalised subject, title, text and solution texts.
    search_text: Mapped[str] = mapped_column(deferred=True)

    @property
    def claim_expires_at(self) -> datetime | None:
        if self.status is not DoubtStatus.ASSIGNED or self.claimed_at is None:
            return None
        return max(self.claimed_at, self.reopened_at or self.claimed_at) + CLAIM_DURATION

    @property
    def reopen_expires_at(self) -> datetime | None:
        if self.status is not DoubtStatus.SOLVED or self.solved_at is None:
            return None
        return self.solved_at + REOPEN_WINDOW if self.reopen_count < MAX_REOPEN_COUNT else None


# Newest first: the first entries fill a page, and the sort discards the rest at once.
_LIST_ORDER = (Doubt.status, Doubt.created_at.desc(), Doubt.id)
Index("ix_doubts_student_list", Doubt.student_id, *_LIST_ORDER, Doubt.is_bookmarked)
Index("ix_doubts_expert_list", Doubt.expert_id, *_LIST_ORDER)


class DoubtImage(Base):
    __tablename__ = "doubt_images"

    doubt_id: Mapped[str] = mapped_column(ForeignKey("doubts.id"), primary_key=True)
    position: Mapped[int] = mapped_column(primary_key=True)
    media_id: Mapped[str] = mapped_column(ForeignKey("media.id"), index=True)


class DoubtEventType(StrEnum):
    SUBMITTED = "submitted"
    ASSIGNED = "assigned"
    RELEASED = "released"
    CLAIM_EXPIRED = "claim_expired"
    # The expert was suspended, deleted or blocked.
    EXPERT_REMOVED = "expert_removed"
    SOLVED = "solved"
    REOPENED = "reopened"
    RATED = "rated"
    CANCELLED = "cancelled"


class DoubtEvent(Record):
    """One entry of a doubt's append-only timeline."""

    __tablename__ = "doubt_events"

    doubt_id: Mapped[str] = mapped_column(ForeignKey("doubts.id"), index=True)
    type: Mapped[DoubtEventType]
    # The expert who held the doubt when the event happened.
    expert_id: Mapped[str | None] = mapped_column(ForeignKey("users.id"))
    reason: Mapped[str | None]
    created_at: Mapped[datetime]
