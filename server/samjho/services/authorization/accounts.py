from sqlalchemy import select
from sqlalchemy.orm import Session

from samjho.core.errors import ForbiddenError, InvalidTokenError
from samjho.models.users import ExpertStatus, Role, User
from samjho.services.authorization.conditions import USER_ID

_USER = select(User).where(User.id == USER_ID)


def require_active_user(session: Session, user_id: str) -> User:
    """Return a student or an approved expert. Raises `ForbiddenError` for any other account."""
    user = require_unsuspended_user(session, user_id)
    if user.role not in (Role.STUDENT, Role.EXPERT):
        raise ForbiddenError("profile_required", "Finish setting up your profile first.")
    if user.expert_status is ExpertStatus.PENDING:
        raise ForbiddenError("approval_pending", "Your account is waiting for approval.")
    return user


def require_student(session: Session, user_id: str) -> User:
    user = require_active_user(session, user_id)
    if user.role is not Role.STUDENT:
        raise ForbiddenError("student_required", "Only students can do this.")
    return user


def require_expert(session: Session, user_id: str) -> User:
    user = require_active_user(session, user_id)
    if user.role is not Role.EXPERT:
        raise ForbiddenError("expert_required", "Only experts can do this.")
    return user


def require_unsuspended_user(session: Session, user_id: str) -> User:
    user = session.scalars(_USER, {"user_id": user_id}).one()
    if user.deleted_at is not None:
        raise InvalidTokenError
    if user.expert_status is ExpertStatus.SUSPENDED:
        raise ForbiddenError("account_suspended", "Your account is suspended.")
    return user
