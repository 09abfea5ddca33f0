from datetime import datetime

from sqlalchemy import ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from samjho.models.base import Record, build_time_checks
from samjho.models.media import Media


class Chat(Record):
    __tablename__ = "chats"
    __table_args__ = (UniqueConstraint("doubt_id", "expert_id"),)

    doubt_id: Mapped[str] = mapped_column(ForeignKey("doubts.id"))
    expert_id: Mapped[str] = mapped_column(ForeignKey("users.id"))


class Message(Record):
    __tablename__ = "messages"
    __table_args__ = (
        UniqueConstraint("author_id", "client_id"),
        Index(None, "chat_id", "id"),
        Index(None, "chat_id", "read_at", "id", "author_id"),
        Index(None, "author_id", "sent_at"),
        *build_time_checks("messages", "hidden_at"),
    )

    chat_id: Mapped[str] = mapped_column(ForeignKey("chats.id"))
    author_id: Mapped[str] = mapped_column(ForeignKey("users.id"))
    client_id: Mapped[str]
    body: Mapped[str | None]
    is_masked: Mapped[bool] = mapped_column(default=False)
    media_id: Mapped[str | None] = mapped_column(ForeignKey("media.id"), index=True)
    sent_at: Mapped[datetime]
    # A chat has two participants, so a message has one reader.
    read_at: Mapped[datetime | None]
    # Set by the admin.
    hidden_at: Mapped[datetime | None]

    media: Mapped[Media | None] = relationship(lazy="raise")
