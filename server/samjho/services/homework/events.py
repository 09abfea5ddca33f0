from datetime import datetime

from sqlalchemy.orm import Session

from samjho.core.events import queue_event
from samjho.models.homework import Homework
from samjho.models.notifications import NotificationTargetType, NotificationType
from samjho.models.users import User
from samjho.schemas.events import Resource, ResourceChangedEvent
from samjho.services.notifications.creation import NotificationTarget, create_notification


def notify_about_homework(
    session: Session,
    homework: Homework,
    notification_type: NotificationType,
    now: datetime,
    actor: User | None = None,
) -> None:
    """Notify the expert of a submission or the student of anything else, and refresh both."""
    is_for_expert = notification_type is NotificationType.SUBMISSION_RECEIVED
    recipient_id = homework.expert_id if is_for_expert else homework.student_id
    target = NotificationTarget(NotificationTargetType.HOMEWORK, homework.id, homework.title)
    create_notification(session, recipient_id, notification_type, target, now, actor)
    event = ResourceChangedEvent(resource=Resource.HOMEWORK, id=homework.id)
    queue_event(session, [homework.student_id, homework.expert_id], event)
