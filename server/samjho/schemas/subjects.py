from samjho.models.subjects import Board
from samjho.schemas.base import ApiModel, Page


class SubjectResponse(ApiModel):
    id: str
    name: str
    boards: list[Board]


class SubjectPage(Page[SubjectResponse]):
    pass
