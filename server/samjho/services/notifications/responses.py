from samjho.models.notifications import Notification, NotificationType
from samjho.schemas.notifications import NotificationResponse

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
SEVERAL_MESSAGES_TEMPLATE = "{count} new messages from {actor}"


def build_notification_response(notification: Notification) -> NotificationResponse:
    return NotificationResponse(
        id=notification.id,
        user_id=notification.user_id,
        type=notification.type,
        target_type=notification.target_type,
        target_id=notification.target_id,
        title=_build_title(notification),
        body=notification.body,
        read=notification.is_read,
        created_at=notification.created_at,
    )


def _build_title(notification: Notification) -> str:
    count = notification.event_count
    template = SEVERAL_MESSAGES_TEMPLATE if count > 1 else TITLE_TEMPLATES[notification.type]
    actor_name = notification.actor.display_name if notification.actor else None
    return template.format(actor=actor_name, count=count)
