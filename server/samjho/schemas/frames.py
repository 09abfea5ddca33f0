"""The frames that the app sends on `/ws`."""

from typing import Annotated, Literal, Self

from pydantic import Field, model_validator

from samjho.core.text import is_blank
from samjho.schemas.auth import MAX_TOKEN_LENGTH
from samjho.schemas.base import ApiModel, Id

MAX_MESSAGE_LENGTH = 2000


class AuthFrame(ApiModel):
    type: Literal["auth"]
    token: str = Field(max_length=MAX_TOKEN_LENGTH)


class PingFrame(ApiModel):
    type: Literal["ping"]


class MessageFrame(ApiModel):
    type: Literal["message"]
    chat_id: Id
    client_id: Id
    body: str | None = Field(default=None, max_length=MAX_MESSAGE_LENGTH)
    media_id: Id | None = None

    @model_validator(mode="after")
    def require_content(self) -> Self:
        if is_blank(self.body or "") and not self.media_id:
            raise ValueError("Type a message or add a photo.")
        return self


class TypingFrame(ApiModel):
    type: Literal["typing"]
    chat_id: Id


class ReadFrame(ApiModel):
    type: Literal["read"]
    chat_id: Id
    message_id: Id


class FrameReference(ApiModel):
    """The part of a refused frame that its `error` event echoes."""

    client_id: Id


ClientFrame = Annotated[
    PingFrame | MessageFrame | TypingFrame | ReadFrame, Field(discriminator="type")
]
