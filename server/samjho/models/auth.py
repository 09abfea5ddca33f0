from datetime import datetime

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from samjho.models.base import Base, Record


class SignInCode(Record):
    __tablename__ = "sign_in_codes"
    __table_args__ = (
        Index(None, "email", "created_at"),
        Index(None, "client_address", "created_at"),
    )

    email: Mapped[str]
    client_address: Mapped[str]
    code_hash: Mapped[str]
    failed_attempt_count: Mapped[int] = mapped_column(default=0)
    created_at: Mapped[datetime]
    used_at: Mapped[datetime | None]


class AuthSession(Record):
    """One issued token. Deleting the row revokes the token."""

    __tablename__ = "auth_sessions"

    user_id: Mapped[str] = mapped_column(ForeignKey("users.id"), index=True)
    expires_at: Mapped[datetime] = mapped_column(index=True)


class SuspendedEmail(Base):
    """The keyed hash of an address whose account was deleted while suspended."""

    __tablename__ = "suspended_emails"

    email_hash: Mapped[str] = mapped_column(primary_key=True)
