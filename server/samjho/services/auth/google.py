from datetime import datetime

from pydantic import SecretStr
from sqlalchemy import select
from sqlalchemy.orm import Session

from samjho.core.google import GoogleIdentity
from samjho.models.users import User
from samjho.schemas.auth import SignInResponse
from samjho.services.auth.sessions import create_auth_session, get_or_create_user


def sign_in_with_google(
    session: Session, identity: GoogleIdentity, secret: SecretStr, now: datetime
) -> SignInResponse:
    """Sign in to the account linked to `identity`, linking by its verified email the first time."""
    user = session.scalar(select(User).filter_by(google_id=identity.google_id))
    if user is None:
        user = get_or_create_user(session, identity.email, secret, now)
        user.google_id = identity.google_id
    return create_auth_session(session, user, secret, now)
