from sqlalchemy import Update, bindparam, func, select, update
from sqlalchemy.orm import Session, joinedload

from samjho.core.errors import NotFoundError
from samjho.core.events import queue_event
from samjho.models.notifications import Notification
from samjho.schemas.events import Resource, ResourceChangedEvent
from samjho.schemas.notifications import NotificationPage
from samjho.services.authorization.accounts import require_active_user
from samjho.services.authorization.conditions import USER_ID
from samjho.services.notifications.responses import build_notification_response
from samjho.services.pagination import PagedQuery

_NOTIFICATIONS = PagedQuery(
    select(Notification).filter_by(user_id=USER_ID).options(joinedload(Notification.actor)),
    [Notification.created_at, Notification.id],
    is_descending=True,
)
_MARK_ALL_READ = (
    update(Notification)
    .filter_by(user_id=bindparam("reader_id"), is_read=False)
    .values(is_read=True)
    .execution_options(synchronize_session=False)
)
_MARK_ONE_READ = _MARK_ALL_READ.filter_by(id=bindparam("notification_id"))
_MARK_TARGET_READ = _MARK_ALL_READ.filter_by(target_id=bindparam("read_target_id"))


def list_notifications(session: Session, user_id: str, cursor: str | None) -> NotificationPage:
    require_active_user(session, user_id)
    notifications, next_cursor = _NOTIFICATIONS.fetch_page(session, {"user_id": user_id}, cursor)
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
    _mark_read(session, user_id, _MARK_ONE_READ, notification_id=notification_id)


def mark_all_notifications_read(session: Session, user_id: str, target_id: str | None) -> None:
    """Mark the user's notifications as read: those about `target_id`, or else all of them."""
    require_active_user(session, user_id)
    if target_id:
        mark_target_notifications_read(session, user_id, target_id)
    else:
        _mark_read(session, user_id, _MARK_ALL_READ)


def mark_target_notifications_read(session: Session, user_id: str, target_id: str) -> None:
    _mark_read(session, user_id, _MARK_TARGET_READ, read_target_id=target_id)


def _mark_read(session: Session, user_id: str, statement: Update, **parameters: str) -> None:
    session.execute(statement, {"reader_id": user_id, **parameters})
    queue_event(
        session, [user_id], ResourceChangedEvent(resource=Resource.NOTIFICATION, id=user_id)
    )
