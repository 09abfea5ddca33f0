from datetime import datetime

from sqlalchemy import case, func, select
from sqlalchemy.orm import Session

from samjho.models.doubts import Doubt, DoubtStatus
from samjho.models.users import Role, User
from samjho.schemas.counts import DoubtCounts
from samjho.schemas.doubts import DoubtListQuery, DoubtPage, DoubtResponse
from samjho.services.authorization.accounts import require_active_user
from samjho.services.authorization.conditions import Condition
from samjho.services.authorization.records import get_visible_doubt
from samjho.services.doubts.responses import build_doubt_response
from samjho.services.doubts.search import build_search_conditions
from samjho.services.doubts.summaries import build_doubt_summaries
from samjho.services.pagination import fetch_page

# Lists show the highest rank first.
STATUS_RANK = case(
    {DoubtStatus.ASSIGNED: 3, DoubtStatus.SUBMITTED: 2, DoubtStatus.SOLVED: 1},
    value=Doubt.status,
    else_=0,
)


def get_doubt(session: Session, user_id: str, doubt_id: str, now: datetime) -> DoubtResponse:
    user = require_active_user(session, user_id)
    return build_doubt_response(session, get_visible_doubt(session, user, doubt_id), user, now)


def list_doubts(session: Session, user_id: str, query: DoubtListQuery, now: datetime) -> DoubtPage:
    """List the doubts that `user_id` asked or holds, by status group and then newest first."""
    user = require_active_user(session, user_id)
    statement = select(Doubt).where(_is_participant(user))
    if query.status:
        statement = statement.where(Doubt.status == query.status)
    if query.search_query:
        statement = statement.where(*build_search_conditions(query.search_query))
    if query.is_bookmarked is not None:
        is_bookmarked = Doubt.is_bookmarked & (Doubt.student_id == user_id)
        statement = statement.where(is_bookmarked if query.is_bookmarked else ~is_bookmarked)
    if query.subject_id:
        statement = statement.where(Doubt.subject_id == query.subject_id)
    if query.client_id:
        statement = statement.where(Doubt.client_id == query.client_id)
    doubts, next_cursor = fetch_page(
        session,
        statement,
        [STATUS_RANK, Doubt.created_at, Doubt.id],
        query.cursor,
        is_descending=True,
    )
    items = build_doubt_summaries(session, doubts, user, now)
    return DoubtPage(items=items, next_cursor=next_cursor)


def count_doubts_by_status(session: Session, user: User) -> DoubtCounts:
    rows = session.execute(
        select(Doubt.status, func.count()).where(_is_participant(user)).group_by(Doubt.status)
    )
    return DoubtCounts(**{status.value: count for status, count in rows})


def _is_participant(user: User) -> Condition:
    column = Doubt.student_id if user.role is Role.STUDENT else Doubt.expert_id
    return column == user.id
