from datetime import datetime

from samjho.models.notifications import NotificationTargetType, NotificationType
from samjho.schemas.base import ApiModel, Page


class NotificationResponse(ApiModel):
    id: str
    user_id: str
    type: NotificationType
    target_type: NotificationTargetType
    target_id: str
    title: str
    body: str
    read: bool
    created_at: datetime


class NotificationPage(Page[NotificationResponse]):
    pass
