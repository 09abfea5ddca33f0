"""The progress of a `Homework` row as SQL expressions, shared by filters and responses."""

from sqlalchemy import ColumnElement, bindparam, case, func, select

from samjho.models.homework import Homework, Submission
from samjho.schemas.homework import HomeworkStatus

_IS_OWN_SUBMISSION = Submission.homework_id == Homework.id

SUBMISSION_COUNT = select(func.count()).where(_IS_OWN_SUBMISSION).scalar_subquery()
LAST_SUBMITTED_AT = (
    select(func.max(Submission.submitted_at)).where(_IS_OWN_SUBMISSION).scalar_subquery()
)
# Only the newest submission can have a grade.
GRADE = select(func.max(Submission.grade)).where(_IS_OWN_SUBMISSION).scalar_subquery()

IS_OPEN = Homework.closed_at.is_(None) & Homework.reviewed_at.is_(None)
NEEDS_SUBMISSION = IS_OPEN & LAST_SUBMITTED_AT.is_(None)
NEEDS_REVIEW = IS_OPEN & LAST_SUBMITTED_AT.is_not(None)

# These two need the `now` parameter.
IS_PAST_DUE = Homework.due_at < bindparam("now")
STATUS: ColumnElement[str] = case(
    (Homework.reviewed_at.is_not(None), HomeworkStatus.REVIEWED.value),
    (Homework.due_at < LAST_SUBMITTED_AT, HomeworkStatus.LATE.value),
    (LAST_SUBMITTED_AT.is_not(None), HomeworkStatus.SUBMITTED.value),
    (IS_PAST_DUE, HomeworkStatus.LATE.value),
    else_=HomeworkStatus.PENDING.value,
)
