from datetime import datetime

from sqlalchemy import bindparam
from sqlalchemy.orm import Session

from samjho.core.events import queue_event
from samjho.models.doubts import Doubt, DoubtEvent, DoubtEventType
from samjho.models.notifications import NotificationTargetType, NotificationType
from samjho.models.users import User
from samjho.schemas.events import Resource, ResourceChangedEvent
from samjho.services.authorization.conditions import select_eligible_expert_ids
from samjho.services.notifications.creation import NotificationTarget, create_notification

# These events neither add a doubt to the queue nor remove it.
PARTICIPANT_ONLY_EVENTS = {DoubtEventType.SOLVED, DoubtEventType.REOPENED, DoubtEventType.RATED}

_ELIGIBLE_EXPERT_IDS = select_eligible_expert_ids().where(Doubt.id == bindparam("doubt_id"))


def record_doubt_event(
    session: Session,
    doubt: Doubt,
    event_type: DoubtEventType,
    now: datetime,
    reason: str | None = None,
) -> None:
    """Append to the timeline of `doubt` and send `resource_changed` to the users who see it."""
    session.add(
        DoubtEvent(
            doubt_id=doubt.id,
            type=event_type,
            expert_id=doubt.expert_id,
            reason=reason,
            created_at=now,
        )
    )
    user_ids = [user_id for user_id in (doubt.student_id, doubt.expert_id) if user_id]
    if event_type not in PARTICIPANT_ONLY_EVENTS:
        user_ids += session.scalars(_ELIGIBLE_EXPERT_IDS, {"doubt_id": doubt.id})
    queue_event(session, user_ids, ResourceChangedEvent(resource=Resource.DOUBT, id=doubt.id))


def notify_about_doubt(
    session: Session,
    user_id: str,
    notification_type: NotificationType,
    doubt: Doubt,
    now: datetime,
    actor: User | None = None,
) -> None:
    target = NotificationTarget(NotificationTargetType.DOUBT, doubt.id, doubt.title)
    create_notification(session, user_id, notification_type, target, now, actor)
