from datetime import datetime

from sqlalchemy import select
from sqlalchemy.orm import Session

from samjho.core.errors import ConflictError
from samjho.models.homework import Homework
from samjho.models.notifications import NotificationType
from samjho.services.authorization.conditions import is_homework_visible
from samjho.services.homework.events import notify_about_homework
from samjho.services.homework.status import IS_OPEN


def close_unreviewed_homework(session: Session, participant_ids: list[str], now: datetime) -> None:
    """Close the open homework in which every user of `participant_ids` takes part."""
    conditions = [is_homework_visible(user_id) for user_id in participant_ids]
    for homework in session.scalars(select(Homework).where(IS_OPEN, *conditions)).all():
        homework.closed_at = now
        notify_about_homework(session, homework, NotificationType.HOMEWORK_UPDATED, now)


def require_open_homework(homework: Homework) -> None:
    """Raise `ConflictError` if `homework` is closed or reviewed."""
    if homework.closed_at is not None:
        raise ConflictError("homework_closed", "This homework is closed.")
    if homework.reviewed_at is not None:
        raise ConflictError("already_reviewed", "This homework has already been reviewed.")
