from datetime import datetime
from enum import StrEnum

from sqlalchemy import ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from samjho.models.base import Record


class ReportTargetType(StrEnum):
    MESSAGE = "message"
    DOUBT = "doubt"
    SOLUTION = "solution"
    HOMEWORK = "homework"
    USER = "user"


class ReportReason(StrEnum):
    BULLYING = "bullying"
    INAPPROPRIATE = "inappropriate"
    CONTACT_DETAILS = "contact_details"
    SPAM = "spam"
    OTHER = "other"


class ReportStatus(StrEnum):
    OPEN = "open"
    CLOSED = "closed"


class Report(Record):
    __tablename__ = "reports"
    __table_args__ = (
        UniqueConstraint("reporter_id", "client_id"),
        Index(None, "reporter_id", "target_id"),
    )

    # `reporter_id` and `client_id` are NULL in a report that the server filed.
    reporter_id: Mapped[str | None] = mapped_column(ForeignKey("users.id"))
    client_id: Mapped[str | None]
    reported_user_id: Mapped[str] = mapped_column(ForeignKey("users.id"))
    target_type: Mapped[ReportTargetType]
    target_id: Mapped[str]
    target_text: Mapped[str]
    reason: Mapped[ReportReason]
    note: Mapped[str | None]
    status: Mapped[ReportStatus] = mapped_column(default=ReportStatus.OPEN)
    created_at: Mapped[datetime]
    emailed_at: Mapped[datetime | None] = mapped_column(index=True)
