from datetime import datetime
from enum import StrEnum

from sqlalchemy import ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from samjho.models.base import Record
from samjho.models.media import Media
from samjho.models.users import User


class BlockType(StrEnum):
    TEXT = "text"
    IMAGE = "image"
    DRAWING = "drawing"


class SolutionBlock(Record):
    __tablename__ = "solution_blocks"
    __table_args__ = (UniqueConstraint("solution_id", "position"),)

    solution_id: Mapped[str] = mapped_column(ForeignKey("solutions.id"))
    position: Mapped[int]
    type: Mapped[BlockType]
    text: Mapped[str | None]
    media_id: Mapped[str | None] = mapped_column(ForeignKey("media.id"), index=True)
    strokes_json: Mapped[str | None] = mapped_column(deferred=True, deferred_raiseload=True)

    media: Mapped[Media | None] = relationship(lazy="raise")


class Solution(Record):
    __tablename__ = "solutions"
    __table_args__ = (
        UniqueConstraint("expert_id", "client_id"),
        Index("ix_solutions_student_list", "expert_id", "student_search_name", "student_id"),
        Index(None, "student_id", "expert_id"),
    )

    doubt_id: Mapped[str] = mapped_column(ForeignKey("doubts.id"), index=True)
    expert_id: Mapped[str] = mapped_column(ForeignKey("users.id"))
    # The doubt's student and their normalized name, so that one index lists an expert's students
    # in order. `set_display_name` keeps the name current.
    student_id: Mapped[str] = mapped_column(ForeignKey("users.id"))
    student_search_name: Mapped[str] = mapped_column(server_default="")
    client_id: Mapped[str]
    published_at: Mapped[datetime]

    expert: Mapped[User] = relationship(lazy="raise", foreign_keys=expert_id)
    blocks: Mapped[list[SolutionBlock]] = relationship(
        lazy="raise", order_by=SolutionBlock.position
    )
