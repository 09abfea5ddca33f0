from datetime import datetime

from sqlalchemy import Select, case, extract, func, select
from sqlalchemy.orm import Session

from samjho.models.homework import Homework
from samjho.models.users import Role, User
from samjho.schemas.homework import HomeworkListQuery, HomeworkPage, HomeworkResponse
from samjho.services.authorization.accounts import require_active_user
from samjho.services.authorization.conditions import USER_ID, Condition
from samjho.services.authorization.records import get_visible_homework
from samjho.services.homework.responses import build_homework_response, build_homework_summaries
from samjho.services.homework.status import IS_PAST_DUE, NEEDS_REVIEW, NEEDS_SUBMISSION, STATUS
from samjho.services.pagination import PagedQuery

_DUE_SECONDS = extract("epoch", Homework.due_at)
_SORT_KEYS = (IS_PAST_DUE, case((IS_PAST_DUE, -_DUE_SECONDS), else_=_DUE_SECONDS), Homework.id)
_HOMEWORK_BY_ROLE: dict[Role | None, PagedQuery[str]] = {
    role: PagedQuery(select(Homework.id).where(column == USER_ID), _SORT_KEYS, is_descending=False)
    for role, column in ((Role.STUDENT, Homework.student_id), (Role.EXPERT, Homework.expert_id))
}
_OPEN_COUNT_BY_ROLE: dict[Role | None, Select[int]] = {
    Role.STUDENT: select(func.count()).where(Homework.student_id == USER_ID, NEEDS_SUBMISSION),
    Role.EXPERT: select(func.count()).where(Homework.expert_id == USER_ID, NEEDS_REVIEW),
}


def get_homework(
    session: Session, user_id: str, homework_id: str, now: datetime
) -> HomeworkResponse:
    user = require_active_user(session, user_id)
    homework = get_visible_homework(session, user, homework_id)
    return build_homework_response(session, homework, user, now)


def list_homework(
    session: Session, user_id: str, query: HomeworkListQuery, now: datetime
) -> HomeworkPage:
    """List upcoming homework, soonest first, and then past homework, latest first."""
    user = require_active_user(session, user_id)
    filters: list[Condition] = []
    if query.status:
        filters.append(STATUS.in_([query.status.value]))
    if query.needs_review:
        filters.append(NEEDS_REVIEW)
    homework_ids, next_cursor = _HOMEWORK_BY_ROLE[user.role].fetch_page(
        session, {"user_id": user_id, "now": now}, query.cursor, filters
    )
    items = build_homework_summaries(session, homework_ids, user, now)
    return HomeworkPage(items=items, next_cursor=next_cursor)


def count_open_homework(session: Session, user: User) -> int:
    """Count the homework that is waiting for `user`: to hand in, or to review."""
    return session.scalars(_OPEN_COUNT_BY_ROLE[user.role], {"user_id": user.id}).one()
