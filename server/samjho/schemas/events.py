"""The frames that the server sends on `/ws`."""

from datetime import datetime
from enum import StrEnum
from typing import Literal

from pydantic import Field

from samjho.schemas.base import ApiModel
from samjho.schemas.chat import MessageResponse
from samjho.schemas.notifications import NotificationResponse


class Resource(StrEnum):
    """Each value is also the OpenAPI tag, and so the app's cache tag, of the routes serving it."""

    ACCOUNT = "account"
    CHAT = "chat"
    DOUBT = "doubt"
    HOMEWORK = "homework"
    NOTIFICATION = "notification"


class AuthenticatedEvent(ApiModel):
    type: Literal["authenticated"] = "authenticated"


class PongEvent(ApiModel):
    type: Literal["pong"] = "pong"


class AckEvent(ApiModel):
    type: Literal["ack"] = "ack"
    client_id: str
    message: MessageResponse


class MessageEvent(ApiModel):
    type: Literal["message"] = "message"
    message: MessageResponse


class TypingEvent(ApiModel):
    type: Literal["typing"] = "typing"
    chat_id: str
    user_id: str


class ReadEvent(ApiModel):
    """`user_id` has read every message up to and including `message_id`."""

    type: Literal["read"] = "read"
    chat_id: str
    user_id: str
    message_id: str
    read_at: datetime


class NotificationEvent(ApiModel):
    type: Literal["notification"] = "notification"
    notification: NotificationResponse
    should_alert: bool = Field(description="Whether the recipient's toggles allow a banner.")


class ResourceChangedEvent(ApiModel):
    type: Literal["resource_changed"] = "resource_changed"
    resource: Resource
    id: str


class ErrorEvent(ApiModel):
    type: Literal["error"] = "error"
    client_id: str | None
    code: str
    message: str
    is_retryable: bool


ServerEvent = (
    AuthenticatedEvent
    | PongEvent
    | AckEvent
    | MessageEvent
    | TypingEvent
    | ReadEvent
    | NotificationEvent
    | ResourceChangedEvent
    | ErrorEvent
)
