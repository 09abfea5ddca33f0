from datetime import datetime

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from samjho.models.base import Base, Record, build_time_checks
from samjho.models.media import Media

MAX_GRADE = 10


class Homework(Record):
    __tablename__ = "homework"
    __table_args__ = (
        UniqueConstraint("expert_id", "client_id"),
        *build_time_checks("homework", "due_at"),
    )

    expert_id: Mapped[str] = mapped_column(ForeignKey("users.id"))
    client_id: Mapped[str]
    student_id: Mapped[str] = mapped_column(ForeignKey("users.id"))
    subject_id: Mapped[str] = mapped_column(ForeignKey("subjects.id"))
    title: Mapped[str]
    instructions: Mapped[str]
    due_at: Mapped[datetime] = mapped_column(index=True)
    created_at: Mapped[datetime]
    reminded_at: Mapped[datetime | None]
    # The reviewed submission's time, so that lists and counts read no reviewed submission.
    reviewed_at: Mapped[datetime | None]
    # Set when a participant is suspended, deleted or blocked.
    closed_at: Mapped[datetime | None]


# Latest first, as lists show past homework, which is most of it.
_LIST_COLUMNS = (Homework.due_at.desc(), Homework.id, Homework.closed_at, Homework.reviewed_at)
Index("ix_homework_student_list", Homework.student_id, *_LIST_COLUMNS)
Index("ix_homework_expert_list", Homework.expert_id, *_LIST_COLUMNS)


class HomeworkImage(Base):
    __tablename__ = "homework_images"

    homework_id: Mapped[str] = mapped_column(ForeignKey("homework.id"), primary_key=True)
    position: Mapped[int] = mapped_column(primary_key=True)
    media_id: Mapped[str] = mapped_column(ForeignKey("media.id"), index=True)


class Submission(Record):
    __tablename__ = "submissions"
    __table_args__ = (
        UniqueConstraint("student_id", "client_id"),
        Index(None, "homework_id", "grade", "submitted_at", "reviewed_at"),
        CheckConstraint(f"grade BETWEEN 0 AND {MAX_GRADE}", "ck_submissions_grade"),
    )

    homework_id: Mapped[str] = mapped_column(ForeignKey("homework.id"))
    student_id: Mapped[str] = mapped_column(ForeignKey("users.id"))
    client_id: Mapped[str]
    text: Mapped[str]
    submitted_at: Mapped[datetime]
    grade: Mapped[int | None]
    feedback: Mapped[str | None]
    reviewed_at: Mapped[datetime | None]

    images: Mapped[list["SubmissionImage"]] = relationship(
        lazy="raise", order_by="SubmissionImage.position"
    )


class SubmissionImage(Base):
    __tablename__ = "submission_images"

    submission_id: Mapped[str] = mapped_column(ForeignKey("submissions.id"), primary_key=True)
    position: Mapped[int] = mapped_column(primary_key=True)
    media_id: Mapped[str] = mapped_column(ForeignKey("media.id"), index=True)
    # The reviewer's marked-up copy of `media_id`.
    marked_media_id: Mapped[str | None] = mapped_column(ForeignKey("media.id"), index=True)

    media: Mapped[Media] = relationship(lazy="raise", foreign_keys=media_id)
    marked_media: Mapped[Media | None] = relationship(lazy="raise", foreign_keys=marked_media_id)
