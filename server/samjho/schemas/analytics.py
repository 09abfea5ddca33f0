from itertools import pairwise

from pydantic import Field, field_validator

from samjho.schemas.base import ApiModel, Timestamp

WEEK_COUNT = 8


class AnalyticsQuery(ApiModel):
    week_starts: list[Timestamp] = Field(
        min_length=WEEK_COUNT,
        max_length=WEEK_COUNT,
        description="Monday midnights in the device's zone, oldest first, up to the current week.",
    )

    @field_validator("week_starts")
    @classmethod
    def require_ascending_order(cls, week_starts: list[Timestamp]) -> list[Timestamp]:
        if any(earlier >= later for earlier, later in pairwise(week_starts)):
            raise ValueError("List the weeks oldest first.")
        return week_starts


class SubjectCount(ApiModel):
    subject_id: str
    subject_name: str
    solved_count: int


class AnalyticsResponse(ApiModel):
    solved_count: int
    weekly_solved_counts: list[int]
    median_solve_seconds: float | None
    average_rating: float | None
    rating_count: int
    reviewed_homework_count: int
    subject_counts: list[SubjectCount]
