from datetime import datetime, timedelta

from sqlalchemy import select
from sqlalchemy.orm import Session

from samjho.models.homework import Homework
from samjho.models.notifications import NotificationType
from samjho.services.homework.events import notify_about_homework
from samjho.services.homework.status import NEEDS_SUBMISSION

REMINDER_LEAD_TIME = timedelta(hours=24)


def send_due_reminders(session: Session, now: datetime) -> None:
    """Remind once of unsubmitted homework, unless it was set within `REMINDER_LEAD_TIME`."""
    statement = select(Homework).where(
        Homework.due_at.between(now, now + REMINDER_LEAD_TIME),
        Homework.reminded_at.is_(None),
        NEEDS_SUBMISSION,
    )
    for homework in session.scalars(statement).all():
        if homework.due_at - homework.created_at >= REMINDER_LEAD_TIME:
            homework.reminded_at = now
            notify_about_homework(session, homework, NotificationType.HOMEWORK_DUE, now)
