from datetime import datetime
from enum import StrEnum

from pydantic import Field

from samjho.models.doubts import MAX_RATING, DoubtEventType, DoubtStatus
from samjho.models.subjects import Board
from samjho.schemas.base import MAX_SEARCH_QUERY_LENGTH, ApiModel, Id, Page, UserText
from samjho.schemas.media import MAX_VOICE_SECONDS, ImageIds, ImageResponse
from samjho.schemas.solutions import SolutionResponse

MAX_TITLE_LENGTH = 120
MAX_TEXT_LENGTH = 2000
MAX_REASON_LENGTH = 500


class DoubtAction(StrEnum):
    CLAIM = "claim"
    RELEASE = "release"
    PUBLISH = "publish"
    CANCEL = "cancel"
    REOPEN = "reopen"
    RATE = "rate"


class DoubtRequest(ApiModel):
    client_id: Id
    subject_id: Id
    title: UserText = Field(min_length=1, max_length=MAX_TITLE_LENGTH)
    text: UserText = Field(default="", max_length=MAX_TEXT_LENGTH)
    image_ids: ImageIds = Field(default_factory=list)
    voice_id: Id | None = None
    voice_seconds: int | None = Field(default=None, ge=1, le=MAX_VOICE_SECONDS)


class ReasonRequest(ApiModel):
    reason: str | None = Field(default=None, max_length=MAX_REASON_LENGTH)


class RatingRequest(ApiModel):
    rating: int = Field(ge=1, le=MAX_RATING, strict=True)


class DoubtListQuery(ApiModel):
    status: DoubtStatus | None = None
    search_query: str = Field(default="", max_length=MAX_SEARCH_QUERY_LENGTH)
    is_bookmarked: bool | None = None
    subject_id: Id | None = None
    client_id: Id | None = None
    cursor: str | None = None


class QueueQuery(ApiModel):
    subject_id: Id | None = None
    cursor: str | None = None


class DoubtFields(ApiModel):
    """The attributes that are read from a `Doubt` row unchanged."""

    id: str
    client_id: str
    student_id: str
    subject_id: str
    board: Board
    class_level: int
    title: str
    text: str
    voice_id: str | None
    voice_seconds: int | None
    status: DoubtStatus
    expert_id: str | None
    created_at: datetime
    claimed_at: datetime | None
    solved_at: datetime | None
    claim_expires_at: datetime | None
    reopen_expires_at: datetime | None
    reopen_count: int
    rating: int | None


class DoubtSummary(DoubtFields):
    student_name: str
    expert_name: str | None
    subject_name: str
    image_ids: list[str]
    chat_id: str | None
    unread_message_count: int
    is_bookmarked: bool
    queue_position: int | None = Field(
        description="From 1, for the student's submitted doubt. Null if no expert covers it."
    )
    allowed_actions: list[DoubtAction]


class DoubtEventResponse(ApiModel):
    id: str
    type: DoubtEventType
    expert_name: str | None
    reason: str | None
    chat_id: str | None = Field(description="The chat with that expert, if the caller may read it.")
    created_at: datetime


class DoubtResponse(DoubtSummary):
    images: list[ImageResponse]
    is_voice_removed: bool
    solution: SolutionResponse | None
    earlier_solutions: list[SolutionResponse]
    timeline: list[DoubtEventResponse]


class DoubtPage(Page[DoubtSummary]):
    pass
