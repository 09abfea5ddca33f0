from datetime import datetime
from enum import StrEnum

from samjho.schemas.base import ApiModel, Page
from samjho.schemas.media import ImageResponse


class ChatClosure(StrEnum):
    """The reason why a chat is read-only."""

    EXPIRED = "expired"
    RELEASED = "released"
    # Also covers a block, so that the blocked person is not told of it.
    PARTNER_UNAVAILABLE = "partner_unavailable"


class ChatResponse(ApiModel):
    id: str
    doubt_id: str
    doubt_title: str
    subject_id: str
    partner_id: str
    partner_name: str
    closure: ChatClosure | None


class MessageResponse(ApiModel):
    id: str
    client_id: str
    chat_id: str
    author_id: str
    body: str | None
    media_id: str | None
    media: ImageResponse | None
    is_masked: bool
    is_hidden: bool
    sent_at: datetime
    read_by: dict[str, datetime]


class MessagePage(Page[MessageResponse]):
    pass
