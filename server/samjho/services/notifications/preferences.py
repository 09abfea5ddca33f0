from samjho.models.notifications import NotificationTargetType
from samjho.models.users import User


def is_category_enabled(user: User, target_type: NotificationTargetType) -> bool:
    """Whether `user` has enabled banners and emails for `target_type`."""
    match target_type:
        case NotificationTargetType.DOUBT:
            return user.doubt_notifications_enabled
        case NotificationTargetType.CHAT:
            return user.chat_notifications_enabled
        case NotificationTargetType.HOMEWORK:
            return user.homework_notifications_enabled
        case NotificationTargetType.ACCOUNT:
            return True
