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
    unread_notifications: int
