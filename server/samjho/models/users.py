from datetime import datetime
from enum import StrEnum

from sqlalchemy import CheckConstraint, ForeignKey, true
from sqlalchemy.orm import Mapped, mapped_column

from samjho.models.base import Base, Record, build_time_checks
from samjho.models.subjects import Board

MAX_CLASS_LEVEL = 12


class Role(StrEnum):
    STUDENT = "student"
    EXPERT = "expert"
    ADMIN = "admin"


class ExpertStatus(StrEnum):
    PENDING = "pending"
    APPROVED = "approved"
    SUSPENDED = "suspended"


class User(Record):
    __tablename__ = "users"
    __table_args__ = (
        CheckConstraint(f"class_level BETWEEN 1 AND {MAX_CLASS_LEVEL}", "ck_users_class_level"),
        CheckConstraint(
            "CASE WHEN role = 'expert' THEN expert_status IS NOT NULL"
            " ELSE expert_status IS NULL OR expert_status = 'suspended' END",
            "ck_users_status_matches_role",
        ),
        *build_time_checks("users", "deleted_at"),
    )

    email: Mapped[str | None] = mapped_column(unique=True)
    google_id: Mapped[str | None] = mapped_column(unique=True)
    role: Mapped[Role | None]
    display_name: Mapped[str] = mapped_column(default="")
    board: Mapped[Board | None]
    class_level: Mapped[int | None]
    # For a student: NULL, or `suspended`.
    expert_status: Mapped[ExpertStatus | None] = mapped_column(index=True)
    # The last `expert_status` whose effects were applied. A console edit runs no code.
    processed_status: Mapped[str | None]
    push_enabled: Mapped[bool] = mapped_column(server_default=true())
    doubt_notifications_enabled: Mapped[bool] = mapped_column(server_default=true())
    chat_notifications_enabled: Mapped[bool] = mapped_column(server_default=true())
    homework_notifications_enabled: Mapped[bool] = mapped_column(server_default=true())
    email_notifications_enabled: Mapped[bool] = mapped_column(server_default=true())
    application_emailed_at: Mapped[datetime | None]
    queue_emailed_at: Mapped[datetime | None]
    created_at: Mapped[datetime]
    deleted_at: Mapped[datetime | None]

    @property
    def is_active(self) -> bool:
        return self.deleted_at is None and self.expert_status is not ExpertStatus.SUSPENDED


class ExpertSubject(Base):
    __tablename__ = "expert_subjects"

    expert_id: Mapped[str] = mapped_column(ForeignKey("users.id"), primary_key=True)
    subject_id: Mapped[str] = mapped_column(ForeignKey("subjects.id"), primary_key=True, index=True)
    is_approved: Mapped[bool]


class ExpertBoard(Base):
    __tablename__ = "expert_boards"

    expert_id: Mapped[str] = mapped_column(ForeignKey("users.id"), primary_key=True)
    board: Mapped[Board] = mapped_column(primary_key=True)


class UserBlock(Base):
    __tablename__ = "user_blocks"

    blocker_id: Mapped[str] = mapped_column(ForeignKey("users.id"), primary_key=True)
    blocked_id: Mapped[str] = mapped_column(ForeignKey("users.id"), primary_key=True, index=True)
    created_at: Mapped[datetime]
