from sqlalchemy import func, select, update
from sqlalchemy.orm import Session, joinedload

from samjho.core.errors import NotFoundError
from samjho.core.events import queue_event
from samjho.models.notifications import Notification
from samjho.schemas.events import Resource, ResourceChangedEvent
from samjho.schemas.notifications import NotificationPage
from samjho.services.authorization.accounts import require_active_user
from samjho.services.authorization.conditions import Condition
from samjho.services.notifications.responses import build_notification_response
from samjho.services.pagination import fetch_page


def list_notifications(session: Session, user_id: str, cursor: str | None) -> NotificationPage:
    require_active_user(session, user_id)
    notifications, next_cursor = fetch_page(
        session,
        select(Notification).filter_by(user_id=user_id).options(joinedload(Notification.actor)),
        [Notification.created_at, Notification.id],
        cursor,
        is_descending=True,
    )
    items = [build_notification_response(notification) for notification in notifications]
    return NotificationPage(items=items, next_cursor=next_cursor)


def count_unread_notifications(session: Session, user_id: str) -> int:
    return session.scalars(
        select(func.count()).select_from(Notification).filter_by(user_id=user_id, is_read=False)
    ).one()


def mark_notification_read(session: Session, user_id: str, notification_id: str) -> None:
    require_active_user(session, user_id)
    if not session.scalar(select(Notification.id).filter_by(id=notification_id, user_id=user_id)):
        raise NotFoundError("notification_not_found", "This notification is no longer available.")
    _mark_read(session, user_id, Notification.id == notification_id)


def mark_all_notifications_read(session: Session, user_id: str) -> None:
    require_active_user(session, user_id)
    _mark_read(session, user_id)


def mark_target_notifications_read(session: Session, user_id: str, target_id: str) -> None:
    _mark_read(session, user_id, Notification.target_id == target_id)


def _mark_read(session: Session, user_id: str, *conditions: Condition) -> None:
    unread = update(Notification).filter_by(user_id=user_id, is_read=False)
    session.execute(unread.where(*conditions).values(is_read=True))
    queue_event(
        session, [user_id], ResourceChangedEvent(resource=Resource.NOTIFICATION, id=user_id)
    )
