from bisect import bisect_right
from collections import Counter
from datetime import datetime
from statistics import median

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from samjho.models.doubts import Doubt, DoubtStatus
from samjho.models.homework import Homework, Submission
from samjho.schemas.analytics import AnalyticsResponse, SubjectCount
from samjho.services.authorization.accounts import require_expert
from samjho.services.subjects import get_subject_names


def get_analytics(
    session: Session, expert_id: str, week_starts: list[datetime]
) -> AnalyticsResponse:
    """Summarise the expert's work since `week_starts[0]`. The last week runs to the present."""
    require_expert(session, expert_id)
    range_start = week_starts[0]
    solves = session.execute(
        select(Doubt.subject_id, Doubt.claimed_at, Doubt.solved_at).where(
            Doubt.expert_id == expert_id,
            Doubt.status == DoubtStatus.SOLVED,
            Doubt.solved_at >= range_start,
        )
    ).all()
    rating_count, average_rating = session.execute(
        select(func.count(Doubt.rating), func.avg(Doubt.rating)).where(
            Doubt.rated_expert_id == expert_id, Doubt.solved_at >= range_start
        )
    ).one()
    week_counts = Counter(
        bisect_right(week_starts, solved_at) - 1 for _, _, solved_at in solves if solved_at
    )
    durations = [
        (solved_at - claimed_at).total_seconds()
        for _, claimed_at, solved_at in solves
        if claimed_at and solved_at
    ]
    return AnalyticsResponse(
        solved_count=len(solves),
        weekly_solved_counts=[week_counts[index] for index in range(len(week_starts))],
        median_solve_seconds=median(durations) if durations else None,
        average_rating=average_rating,
        rating_count=rating_count,
        reviewed_homework_count=_count_reviews(session, expert_id, range_start),
        subject_counts=_count_subjects(session, [subject_id for subject_id, _, _ in solves]),
    )


def _count_reviews(session: Session, expert_id: str, range_start: datetime) -> int:
    return session.scalars(
        select(func.count())
        .join_from(Submission, Homework)
        .where(Homework.expert_id == expert_id, Submission.reviewed_at >= range_start)
    ).one()


def _count_subjects(session: Session, subject_ids: list[str]) -> list[SubjectCount]:
    names = get_subject_names(session)
    return [
        SubjectCount(subject_id=subject_id, subject_name=names[subject_id], solved_count=count)
        for subject_id, count in Counter(subject_ids).most_common()
    ]
