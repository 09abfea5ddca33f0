from datetime import datetime

from pydantic import Field

from samjho.models.reports import ReportReason, ReportTargetType
from samjho.schemas.base import ApiModel, Id, Page

MAX_NOTE_LENGTH = 500


class ReportRequest(ApiModel):
    client_id: Id
    target_type: ReportTargetType
    target_id: Id
    reason: ReportReason
    note: str | None = Field(default=None, max_length=MAX_NOTE_LENGTH)


class ReportResponse(ApiModel):
    id: str
    created_at: datetime


class BlockedUserResponse(ApiModel):
    id: str
    display_name: str


class BlockedUserPage(Page[BlockedUserResponse]):
    pass
