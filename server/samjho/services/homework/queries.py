from datetime import datetime

from sqlalchemy import case, extract, func, select
from sqlalchemy.orm import Session

from samjho.models.homework import Homework
from samjho.models.users import Role, User
from samjho.schemas.homework import HomeworkListQuery, HomeworkPage, HomeworkResponse
from samjho.services.authorization.accounts import require_active_user
from samjho.services.authorization.conditions import is_homework_visible
from samjho.services.authorization.records import get_visible_homework
from samjho.services.homework.responses import build_homework_response, build_homework_summaries
from samjho.services.homework.status import NEEDS_REVIEW, NEEDS_SUBMISSION, build_status_expression
from samjho.services.pagination import fetch_page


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
    statement = select(Homework).where(is_homework_visible(user_id))
    if query.status:
        statement = statement.where(build_status_expression(now) == query.status.value)
    if query.needs_review:
        statement = statement.where(NEEDS_REVIEW)
    is_past = Homework.due_at < now
    due_seconds = extract("epoch", Homework.due_at)
    sort_keys = [is_past, case((is_past, -due_seconds), else_=due_seconds), Homework.id]
    homework_rows, next_cursor = fetch_page(
        session, statement, sort_keys, query.cursor, is_descending=False
    )
    items = build_homework_summaries(session, homework_rows, user, now)
    return HomeworkPage(items=items, next_cursor=next_cursor)


def count_open_homework(session: Session, user: User) -> int:
    """Count the homework that is waiting for `user`: to hand in, or to review."""
    is_waiting = NEEDS_SUBMISSION if user.role is Role.STUDENT else NEEDS_REVIEW
    return session.scalars(
        select(func.count(Homework.id)).where(is_homework_visible(user.id), is_waiting)
    ).one()
