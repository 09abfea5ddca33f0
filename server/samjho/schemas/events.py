from enum import StrEnum
from typing import Literal

from samjho.schemas.base import ApiModel
from samjho.schemas.notifications import NotificationResponse


class Resource(StrEnum):
    """Each value is also the OpenAPI tag, and so the app's cache tag, of the routes serving it."""

    ACCOUNT = "account"
    CHAT = "chat"
    DOUBT = "doubt"
    HOMEWORK = "homework"
    NOTIFICATION = "notification"


class ResourceChangedEvent(ApiModel):
    type: Literal["resource_changed"] = "resource_changed"
    resource: Resource
    id: str


class NotificationEvent(ApiModel):
    type: Literal["notification"] = "notification"
    notification: NotificationResponse
