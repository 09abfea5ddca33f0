from datetime import datetime, timedelta

from pydantic import SecretStr
from sqlalchemy import bindparam, delete, select
from sqlalchemy.orm import Session

from samjho.core.errors import ConflictError, ForbiddenError, InvalidTokenError
from samjho.core.tokens import TokenClaims, compute_keyed_hash, encode_token
from samjho.models.auth import AuthSession, SuspendedEmail
from samjho.models.users import User
from samjho.schemas.auth import SignInResponse
from samjho.services.users import build_user_response

TOKEN_LIFETIME = timedelta(days=30)

_SESSION_USER_ID = (
    select(User.id)
    .join(AuthSession)
    .where(AuthSession.id == bindparam("auth_session_id"), User.deleted_at.is_(None))
)


def get_or_create_user(session: Session, email: str, secret: SecretStr, now: datetime) -> User:
    """Raises `ForbiddenError` if the last account of `email` was deleted while suspended."""
    user = session.scalar(select(User).filter_by(email=email))
    if user is None:
        if session.get(SuspendedEmail, compute_keyed_hash(email, secret)):
            raise ForbiddenError("email_suspended", "This email can’t be used on Samjho.")
        user = User(email=email, created_at=now)
        session.add(user)
        session.flush()
    return user


def create_auth_session(
    session: Session, user: User, secret: SecretStr, now: datetime
) -> SignInResponse:
    """Raises `ConflictError` while the admin's deletion of `user` waits for its sweep."""
    if user.deleted_at:
        raise ConflictError(
            "deletion_pending", "This account is being deleted. Try again in a minute."
        )
    auth_session = AuthSession(user_id=user.id, expires_at=now + TOKEN_LIFETIME)
    session.add(auth_session)
    session.flush()
    token = encode_token(TokenClaims(user.id, auth_session.id, auth_session.expires_at), secret)
    return SignInResponse(token=token, user=build_user_response(session, user))


def require_auth_session(session: Session, claims: TokenClaims) -> None:
    """Raise `InvalidTokenError` if the token was revoked or its account deleted."""
    user_id = session.scalar(_SESSION_USER_ID, {"auth_session_id": claims.auth_session_id})
    if user_id != claims.user_id:
        raise InvalidTokenError


def revoke_auth_session(session: Session, auth_session_id: str) -> None:
    session.execute(delete(AuthSession).filter_by(id=auth_session_id))


def delete_expired_auth_sessions(session: Session, now: datetime) -> None:
    session.execute(delete(AuthSession).where(AuthSession.expires_at <= now))
