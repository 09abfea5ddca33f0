from datetime import datetime, timedelta

from pydantic import SecretStr
from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from samjho.core.errors import InvalidTokenError
from samjho.core.tokens import TokenClaims, encode_token
from samjho.models.auth import AuthSession
from samjho.models.users import User
from samjho.schemas.auth import SignInResponse
from samjho.services.users import build_user_response

TOKEN_LIFETIME = timedelta(days=30)


def get_or_create_user(session: Session, email: str, now: datetime) -> User:
    user = session.scalar(select(User).filter_by(email=email))
    if user is None:
        user = User(email=email, created_at=now)
        session.add(user)
        session.flush()
    return user


def create_auth_session(
    session: Session, user: User, secret: SecretStr, now: datetime
) -> SignInResponse:
    auth_session = AuthSession(user_id=user.id, expires_at=now + TOKEN_LIFETIME)
    session.add(auth_session)
    session.flush()
    token = encode_token(TokenClaims(user.id, auth_session.id, auth_session.expires_at), secret)
    return SignInResponse(token=token, user=build_user_response(session, user))


def require_auth_session(session: Session, claims: TokenClaims) -> None:
    """Raise `InvalidTokenError` if the token was revoked or its account deleted."""
    user_id = session.scalar(
        select(User.id)
        .join(AuthSession)
        .where(AuthSession.id == claims.auth_session_id, User.deleted_at.is_(None))
    )
    if user_id != claims.user_id:
        raise InvalidTokenError


def revoke_auth_session(session: Session, auth_session_id: str) -> None:
    session.execute(delete(AuthSession).filter_by(id=auth_session_id))
