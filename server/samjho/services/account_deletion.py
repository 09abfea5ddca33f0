from datetime import datetime

from pydantic import SecretStr
from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from samjho.core.tokens import compute_keyed_hash
from samjho.models.auth import AuthSession, SignInCode, SuspendedEmail
from samjho.models.notifications import Notification
from samjho.models.users import ExpertBoard, ExpertStatus, ExpertSubject, User
from samjho.services.doubts.unassignment import cancel_unsolved_doubts, release_expert_doubts
from samjho.services.homework.closure import close_unreviewed_homework
from samjho.services.users import set_display_name

DELETED_USER_NAME = "Deleted user"


def delete_account(session: Session, user_id: str, secret: SecretStr, now: datetime) -> None:
    """End the open work of `user_id` and erase its identity. A job removes its files later."""
    user = session.get_one(User, user_id)
    if user.email and user.expert_status is ExpertStatus.SUSPENDED:
        session.merge(SuspendedEmail(email_hash=compute_keyed_hash(user.email, secret)))

    release_expert_doubts(session, user_id, now)
    cancel_unsolved_doubts(session, user_id, now)
    close_unreviewed_homework(session, [user_id], now)

    session.execute(delete(AuthSession).filter_by(user_id=user_id))
    session.execute(delete(SignInCode).filter_by(email=user.email))
    session.execute(delete(Notification).filter_by(user_id=user_id))
    session.execute(delete(ExpertSubject).filter_by(expert_id=user_id))
    session.execute(delete(ExpertBoard).filter_by(expert_id=user_id))
    set_display_name(session, user, DELETED_USER_NAME)
    user.email = None
    user.google_id = None
    user.deleted_at = user.deleted_at or now


def complete_console_deletions(session: Session, secret: SecretStr, now: datetime) -> None:
    """Delete each account whose `deleted_at` the admin set in the console."""
    statement = select(User.id).where(User.deleted_at.is_not(None), User.email.is_not(None))
    for user_id in session.scalars(statement).all():
        delete_account(session, user_id, secret, now)
