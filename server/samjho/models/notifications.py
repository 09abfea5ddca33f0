from datetime import datetime
from enum import StrEnum

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column, relationship

from samjho.models.base import Record
from samjho.models.users import User


class NotificationType(StrEnum):
    DOUBT_ASSIGNED = "doubt_assigned"
    DOUBT_SOLVED = "doubt_solved"
    DOUBT_RELEASED = "doubt_released"
    DOUBT_REOPENED = "doubt_reopened"
    DOUBT_CANCELLED = "doubt_cancelled"
    CLAIM_EXPIRING = "claim_expiring"
    NEW_MESSAGE = "new_message"
    HOMEWORK_SET = "homework_set"
    HOMEWORK_DUE = "homework_due"
    HOMEWORK_UPDATED = "homework_updated"
    SUBMISSION_RECEIVED = "submission_received"
    SUBMISSION_REVIEWED = "submission_reviewed"
    ACCOUNT_APPROVED = "account_approved"


class NotificationTargetType(StrEnum):
    DOUBT = "doubt"
    CHAT = "chat"
    HOMEWORK = "homework"
    ACCOUNT = "account"


class Notification(Record):
    """The title is not stored: it is built from `actor` on read, so a deleted name disappears."""

    __tablename__ = "notifications"
    __table_args__ = (
        Index(None, "user_id", "created_at", "id"),
        Index(None, "user_id", "is_read", "target_id"),
        Index(None, "created_at"),
    )

    user_id: Mapped[str] = mapped_column(ForeignKey("users.id"))
    type: Mapped[NotificationType]
    target_type: Mapped[NotificationTargetType]
    target_id: Mapped[str]
    actor_id: Mapped[str | None] = mapped_column(ForeignKey("users.id"))
    body: Mapped[str]
    # The number of events that this row stands for; above 1 only for `new_message`.
    event_count: Mapped[int] = mapped_column(default=1)
    is_read: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[datetime]
    emailed_at: Mapped[datetime | None]

    actor: Mapped[User | None] = relationship(lazy="raise", foreign_keys=actor_id)
