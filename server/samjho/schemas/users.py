import re
from datetime import datetime
from typing import Annotated, Literal

from pydantic import AfterValidator, Field

from samjho.models.subjects import Board
from samjho.models.users import MAX_CLASS_LEVEL, ExpertStatus, Role
from samjho.schemas.base import ApiModel, Id

MAX_DISPLAY_NAME_LENGTH = 50
MAX_EXPERT_SUBJECT_COUNT = 8

_WHITESPACE_OR_CONTROL_PATTERN = re.compile(r"[\s\x00-\x1f\x7f-\x9f]+")


def normalize_display_name(name: str) -> str:
    if not any(char.isalnum() for char in name):
        raise ValueError("Your name needs at least one letter.")
    return _WHITESPACE_OR_CONTROL_PATTERN.sub(" ", name).strip()


DisplayName = Annotated[
    str,
    Field(min_length=1, max_length=MAX_DISPLAY_NAME_LENGTH),
    AfterValidator(normalize_display_name),
]


class StudentProfileRequest(ApiModel):
    role: Literal["student"]
    display_name: DisplayName
    board: Board
    class_level: int = Field(ge=1, le=MAX_CLASS_LEVEL, strict=True)


class ExpertProfileRequest(ApiModel):
    role: Literal["expert"]
    display_name: DisplayName
    subjects: list[Id] = Field(min_length=1, max_length=MAX_EXPERT_SUBJECT_COUNT)
    boards_served: list[Board] = Field(min_length=1, max_length=len(Board))


ProfileRequest = Annotated[
    StudentProfileRequest | ExpertProfileRequest, Field(discriminator="role")
]


class NotificationSettings(ApiModel):
    push_enabled: bool
    doubt_notifications_enabled: bool
    chat_notifications_enabled: bool
    homework_notifications_enabled: bool
    email_notifications_enabled: bool


class UserResponse(NotificationSettings):
    """The caller's own account. Other users appear in responses only by id and display name."""

    id: str
    email: str
    role: Role | None
    display_name: str
    board: Board | None
    class_level: int | None
    subjects: list[str] = Field(default_factory=list)
    unapproved_subjects: list[str] = Field(default_factory=list)
    boards_served: list[Board] = Field(default_factory=list)
    expert_status: ExpertStatus | None
    created_at: datetime
