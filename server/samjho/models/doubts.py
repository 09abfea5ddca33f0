from datetime import datetime, timedelta
from enum import StrEnum

from sqlalchemy import CheckConstraint, Computed, ForeignKey, Index, UniqueConstraint, case, column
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


# Lists show the highest rank first.
STATUS_RANKS = {
    DoubtStatus.CANCELLED: 0,
    DoubtStatus.SOLVED: 1,
    DoubtStatus.SUBMITTED: 2,
    DoubtStatus.ASSIGNED: 3,
}
_LIST_ORDER = ("status_rank", "created_at", "id")


class Doubt(Record):
    __tablename__ = "doubts"
    __table_args__ = (
        UniqueConstraint("student_id", "client_id"),
        # The trailing columns let lists, search, the queue and analytics filter within the index.
        Index("ix_doubts_student_list", "student_id", *_LIST_ORDER, "is_bookmarked", "search_text"),
        Index("ix_doubts_expert_list", "expert_id", *_LIST_ORDER, "search_text"),
        Index(None, "student_id", "status"),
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
    status_rank: Mapped[int] = mapped_column(
        Computed(case(STATUS_RANKS, value=column("status"))), deferred=True
    )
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
    # The normalized subject, title, text and solution texts.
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
