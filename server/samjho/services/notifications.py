from dataclasses import dataclass
from datetime import datetime

from sqlalchemy import func, select
from sqlalchemy.orm import Session, joinedload

from samjho.core.events import queue_event
from samjho.models.notifications import Notification, NotificationTargetType, NotificationType
from samjho.models.users import User
from samjho.schemas.events import NotificationEvent
from samjho.schemas.notifications import NotificationPage, NotificationResponse
from samjho.services.authorization.accounts import require_active_user
from samjho.services.pagination import fetch_page

TITLE_TEMPLATES = {
    NotificationType.DOUBT_ASSIGNED: "{actor} picked up your doubt",
    NotificationType.DOUBT_SOLVED: "{actor} solved your doubt",
    NotificationType.DOUBT_RELEASED: "Your doubt is back in the queue",
    NotificationType.DOUBT_REOPENED: "{actor} reopened a doubt",
    NotificationType.DOUBT_CANCELLED: "A doubt you claimed was cancelled",
    NotificationType.CLAIM_EXPIRING: "Your time on a doubt is almost up",
    NotificationType.NEW_MESSAGE: "New message from {actor}",
    NotificationType.HOMEWORK_SET: "New homework from {actor}",
    NotificationType.HOMEWORK_DUE: "Homework due within a day",
    NotificationType.HOMEWORK_UPDATED: "Your homework has changed",
    NotificationType.SUBMISSION_RECEIVED: "{actor} handed in homework",
    NotificationType.SUBMISSION_REVIEWED: "{actor} graded your work",
    NotificationType.ACCOUNT_APPROVED: "You’re approved as an expert",
}


@dataclass(frozen=True)
class NotificationTarget:
    """The record that a notification opens. `body` is the line shown under the title."""

    type: NotificationTargetType
    id: str
    body: str


def create_notification(
    session: Session,
    user_id: str,
    notification_type: NotificationType,
    target: NotificationTarget,
    now: datetime,
    actor: User | None = None,
) -> None:
    notification = Notification(
        user_id=user_id,
        type=notification_type,
        target_type=target.type,
        target_id=target.id,
        body=target.body,
        actor=actor,
        created_at=now,
    )
    session.add(notification)
    session.flush()
    queue_event(session, [user_id], NotificationEvent(notification=_build_response(notification)))


def list_notifications(session: Session, user_id: str, cursor: str | None) -> NotificationPage:
    require_active_user(session, user_id)
    notifications, next_cursor = fetch_page(
        session,
        select(Notification).filter_by(user_id=user_id).options(joinedload(Notification.actor)),
        [Notification.created_at, Notification.id],
        cursor,
        is_descending=True,
    )
    items = [_build_response(notification) for notification in notifications]
    return NotificationPage(items=items, next_cursor=next_cursor)


def count_unread_notifications(session: Session, user_id: str) -> int:
    return session.scalars(
        select(func.count()).select_from(Notification).filter_by(user_id=user_id, is_read=False)
    ).one()


def _build_response(notification: Notification) -> NotificationResponse:
    actor_name = notification.actor.display_name if notification.actor else None
    return NotificationResponse(
        id=notification.id,
        user_id=notification.user_id,
        type=notification.type,
        target_type=notification.target_type,
        target_id=notification.target_id,
        title=TITLE_TEMPLATES[notification.type].format(actor=actor_name),
        body=notification.body,
        read=notification.is_read,
        created_at=notification.created_at,
    )
