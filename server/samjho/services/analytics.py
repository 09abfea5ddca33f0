from collections import Counter
from datetime import datetime
from statistics import median

from sqlalchemy import bindparam, case, extract, func, select
from sqlalchemy.orm import Session

from samjho.models.base import UtcDateTime
from samjho.models.doubts import Doubt, DoubtStatus
from samjho.models.homework import Homework
from samjho.models.subjects import Subject
from samjho.schemas.analytics import WEEK_COUNT, AnalyticsResponse, SubjectCount
from samjho.services.authorization.accounts import require_expert
from samjho.services.authorization.conditions import USER_ID

_WEEK_STARTS = [bindparam(f"week_start_{index}", type_=UtcDateTime) for index in range(WEEK_COUNT)]
_RANGE_START = _WEEK_STARTS[0]
_WEEK_INDEX = case(
    *((Doubt.solved_at < week_end, index) for index, week_end in enumerate(_WEEK_STARTS[1:])),
    else_=WEEK_COUNT - 1,
)
_SOLVE_SECONDS = extract("epoch", Doubt.solved_at) - extract("epoch", Doubt.claimed_at)
_SOLVES = select(Doubt.subject_id, _WEEK_INDEX, _SOLVE_SECONDS).where(
    Doubt.expert_id == USER_ID, Doubt.status == DoubtStatus.SOLVED, Doubt.solved_at >= _RANGE_START
)
_RATINGS = select(func.count(Doubt.rating), func.avg(Doubt.rating)).where(
    Doubt.rated_expert_id == USER_ID, Doubt.solved_at >= _RANGE_START
)
_REVIEW_COUNT = select(func.count()).where(
    Homework.expert_id == USER_ID, Homework.reviewed_at >= _RANGE_START
)


def get_analytics(
    session: Session, expert_id: str, week_starts: list[datetime]
) -> AnalyticsResponse:
    """Summarize the expert's work since `week_starts[0]`. The last week runs to the present."""
    require_expert(session, expert_id)
    parameters = {"user_id": expert_id} | {
        parameter.key: start for parameter, start in zip(_WEEK_STARTS, week_starts, strict=True)
    }
    solves = session.execute(_SOLVES, parameters).all()
    rating_count, average_rating = session.execute(_RATINGS, parameters).one()
    week_counts = Counter(week_index for _, week_index, _ in solves)
    durations = [seconds for _, _, seconds in solves if seconds is not None]
    return AnalyticsResponse(
        solved_count=len(solves),
        weekly_solved_counts=[week_counts[index] for index in range(WEEK_COUNT)],
        median_solve_seconds=median(durations) if durations else None,
        average_rating=average_rating,
        rating_count=rating_count,
        reviewed_homework_count=session.scalars(_REVIEW_COUNT, parameters).one(),
        subject_counts=_count_subjects(session, [subject_id for subject_id, _, _ in solves]),
    )


def _count_subjects(session: Session, subject_ids: list[str]) -> list[SubjectCount]:
    names = {row.id: row.name for row in session.execute(select(Subject.id, Subject.name))}
    return [
        SubjectCount(subject_id=subject_id, subject_name=names[subject_id], solved_count=count)
        for subject_id, count in Counter(subject_ids).most_common()
    ]
