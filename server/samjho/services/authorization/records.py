"""Look-ups that raise `NotFoundError` for an absent record and an invisible one alike."""

from sqlalchemy import bindparam, select
from sqlalchemy.orm import Session

from samjho.core.errors import NotFoundError
from samjho.models.doubts import Doubt
from samjho.models.homework import Homework
from samjho.models.media import Media
from samjho.models.users import User
from samjho.services.authorization.conditions import (
    USER_ID,
    is_doubt_visible,
    is_eligible_expert,
    is_homework_visible,
    is_media_visible,
    is_user_visible,
)

_VISIBLE_DOUBT = select(Doubt).where(Doubt.id == bindparam("doubt_id"), is_doubt_visible(USER_ID))
_ELIGIBLE_DOUBT = select(Doubt).where(
    Doubt.id == bindparam("doubt_id"), is_eligible_expert(USER_ID) | (Doubt.expert_id == USER_ID)
)
_VISIBLE_MEDIA = select(Media).where(Media.id == bindparam("media_id"), is_media_visible(USER_ID))


class DoubtNotFoundError(NotFoundError):
    def __init__(self) -> None:
        super().__init__("doubt_not_found", "This doubt is no longer available.")


def get_visible_doubt(session: Session, user: User, doubt_id: str) -> Doubt:
    doubt = session.scalar(_VISIBLE_DOUBT, {"doubt_id": doubt_id, "user_id": user.id})
    if doubt is None:
        raise DoubtNotFoundError
    return doubt


def get_eligible_doubt(session: Session, expert: User, doubt_id: str) -> Doubt:
    """Ignores the doubt's status, so that the loser of a claim gets 409 and not 404."""
    doubt = session.scalar(_ELIGIBLE_DOUBT, {"doubt_id": doubt_id, "user_id": expert.id})
    if doubt is None:
        raise DoubtNotFoundError
    return doubt


def get_visible_homework(session: Session, user: User, homework_id: str) -> Homework:
    homework = session.scalar(
        select(Homework).where(Homework.id == homework_id, is_homework_visible(user.id))
    )
    if homework is None:
        raise NotFoundError("homework_not_found", "This homework is no longer available.")
    return homework


def get_visible_user(session: Session, viewer: User, user_id: str) -> User:
    user = session.scalar(select(User).where(User.id == user_id, is_user_visible(viewer.id)))
    if user is None:
        raise NotFoundError("user_not_found", "We couldn’t find that person.")
    return user


def get_visible_media(session: Session, user: User, media_id: str) -> Media:
    media = session.scalar(_VISIBLE_MEDIA, {"media_id": media_id, "user_id": user.id})
    if media is None or not media.is_available:
        raise NotFoundError("media_not_found", "This file is no longer available.")
    return media
