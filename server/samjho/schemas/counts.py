from pydantic import Field

from samjho.schemas.base import ApiModel


class DoubtCounts(ApiModel):
    submitted: int = 0
    assigned: int = 0
    solved: int = 0
    cancelled: int = 0


class CountsResponse(ApiModel):
    doubts: DoubtCounts
    max_assigned_doubts: int
    queued_doubts: int
    open_homework: int = Field(description="To hand in for a student; to review for an expert.")
    unread_notifications: int
