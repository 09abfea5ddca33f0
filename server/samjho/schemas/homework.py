from datetime import datetime
from enum import StrEnum
from typing import Literal

from pydantic import Field

from samjho.models.homework import MAX_GRADE
from samjho.schemas.base import MAX_SEARCH_QUERY_LENGTH, ApiModel, Id, Page, Timestamp, UserText
from samjho.schemas.doubts import MAX_TEXT_LENGTH, MAX_TITLE_LENGTH
from samjho.schemas.media import ImageIds, ImageResponse

MAX_SUBMISSION_LENGTH = 5000


class HomeworkStatus(StrEnum):
    PENDING = "pending"
    SUBMITTED = "submitted"
    LATE = "late"
    REVIEWED = "reviewed"


class HomeworkAction(StrEnum):
    SUBMIT = "submit"
    REVIEW = "review"
    EXTEND = "extend"


class HomeworkRequest(ApiModel):
    client_id: Id
    student_id: Id
    subject_id: Id
    title: UserText = Field(min_length=1, max_length=MAX_TITLE_LENGTH)
    instructions: UserText = Field(min_length=1, max_length=MAX_TEXT_LENGTH)
    image_ids: ImageIds = Field(default_factory=list)
    due_at: Timestamp


class DeadlineRequest(ApiModel):
    due_at: Timestamp


class SubmissionRequest(ApiModel):
    client_id: Id
    text: UserText = Field(default="", max_length=MAX_SUBMISSION_LENGTH)
    image_ids: ImageIds = Field(default_factory=list)


class ReviewRequest(ApiModel):
    grade: int = Field(ge=0, le=MAX_GRADE, strict=True)
    feedback: str = Field(default="", max_length=MAX_TEXT_LENGTH)
    marked_image_ids: ImageIds = Field(
        default_factory=list, description="Drawings whose source is an image of the submission."
    )


class HomeworkListQuery(ApiModel):
    status: HomeworkStatus | None = None
    needs_review: bool = False
    cursor: str | None = None


class StudentListQuery(ApiModel):
    search_query: str = Field(default="", max_length=MAX_SEARCH_QUERY_LENGTH)
    cursor: str | None = None


class SubmissionResponse(ApiModel):
    id: str
    client_id: str
    homework_id: str
    student_id: str
    text: str
    image_ids: list[str]
    images: list[ImageResponse]
    marked_images: list[ImageResponse]
    submitted_at: datetime
    late: bool
    status: Literal["submitted", "reviewed"]
    grade: int | None
    feedback: str | None
    reviewed_at: datetime | None


class HomeworkFields(ApiModel):
    """The attributes that are read from a `Homework` row unchanged."""

    id: str
    expert_id: str
    student_id: str
    subject_id: str
    title: str
    instructions: str
    due_at: datetime
    created_at: datetime
    closed_at: datetime | None


class HomeworkSummary(HomeworkFields):
    expert_name: str
    student_name: str
    subject_name: str
    status: HomeworkStatus
    submission_count: int
    last_submitted_at: datetime | None
    grade: int | None
    allowed_actions: list[HomeworkAction]


class HomeworkResponse(HomeworkSummary):
    image_ids: list[str]
    images: list[ImageResponse]
    submissions: list[SubmissionResponse]


class HomeworkPage(Page[HomeworkSummary]):
    pass


class StudentResponse(ApiModel):
    id: str
    display_name: str
    class_level: int | None
    solved_doubt_count: int
    last_subject_id: str


class StudentPage(Page[StudentResponse]):
    pass
