from datetime import datetime

from sqlalchemy import select
from sqlalchemy.orm import Session

from samjho.core.events import queue_event
from samjho.models.notifications import NotificationTargetType, NotificationType
from samjho.models.users import ExpertStatus, Role, User
from samjho.schemas.events import Resource, ResourceChangedEvent
from samjho.services.doubts.unassignment import release_expert_doubts
from samjho.services.homework.closure import close_unreviewed_homework
from samjho.services.notifications.creation import NotificationTarget, create_notification


def apply_status_changes(session: Session, now: datetime) -> None:
    """Apply the effects of each approval or suspension that the admin typed into the console."""
    statement = select(User).where(User.expert_status.is_distinct_from(User.processed_status))
    for user in session.scalars(statement).all():
        user.processed_status = user.expert_status
        queue_event(session, [user.id], ResourceChangedEvent(resource=Resource.ACCOUNT, id=user.id))
        if user.expert_status is ExpertStatus.APPROVED:
            target = NotificationTarget(
                NotificationTargetType.ACCOUNT, user.id, "Your queue is open"
            )
            create_notification(session, user.id, NotificationType.ACCOUNT_APPROVED, target, now)
        elif user.role is Role.EXPERT:
            release_expert_doubts(session, user.id, now)
            close_unreviewed_homework(session, [user.id], now)
