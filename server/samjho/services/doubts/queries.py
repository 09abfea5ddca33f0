from datetime import datetime

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from samjho.models.doubts import STATUS_RANKS, Doubt
from samjho.models.users import Role, User
from samjho.schemas.counts import DoubtCounts
from samjho.schemas.doubts import DoubtListQuery, DoubtPage, DoubtResponse
from samjho.services.authorization.accounts import require_active_user
from samjho.services.authorization.conditions import USER_ID, Condition
from samjho.services.authorization.records import get_visible_doubt
from samjho.services.doubts.responses import build_doubt_response
from samjho.services.doubts.summaries import build_doubt_summaries
from samjho.services.pagination import PagedQuery
from samjho.services.search import build_search_conditions

_IS_PARTICIPANT: dict[Role | None, Condition] = {
    Role.STUDENT: Doubt.student_id == USER_ID,
    Role.EXPERT: Doubt.expert_id == USER_ID,
}
_DOUBTS_BY_ROLE = {
    role: PagedQuery(
        select(Doubt.id).where(is_participant),
        [Doubt.status_rank, Doubt.created_at, Doubt.id],
        is_descending=True,
    )
    for role, is_participant in _IS_PARTICIPANT.items()
}
_COUNTS_BY_ROLE = {
    role: select(Doubt.status, func.count()).where(is_participant).group_by(Doubt.status)
    for role, is_participant in _IS_PARTICIPANT.items()
}


def get_doubt(session: Session, user_id: str, doubt_id: str, now: datetime) -> DoubtResponse:
    user = require_active_user(session, user_id)
    return build_doubt_response(session, get_visible_doubt(session, user, doubt_id), user, now)


def list_doubts(session: Session, user_id: str, query: DoubtListQuery, now: datetime) -> DoubtPage:
    """List the doubts that `user_id` asked or holds, by status group and then newest first."""
    user = require_active_user(session, user_id)
    doubt_ids, next_cursor = _DOUBTS_BY_ROLE[user.role].fetch_page(
        session, {"user_id": user_id}, query.cursor, _build_filters(query)
    )
    items = build_doubt_summaries(session, doubt_ids, user, now)
    return DoubtPage(items=items, next_cursor=next_cursor)


def count_doubts_by_status(session: Session, user: User) -> DoubtCounts:
    rows = session.execute(_COUNTS_BY_ROLE[user.role], {"user_id": user.id})
    return DoubtCounts(**{status.value: count for status, count in rows})


def _build_filters(query: DoubtListQuery) -> list[Condition]:
    filters = build_search_conditions(Doubt.search_text, query.search_query)
    if query.status:
        filters.append(Doubt.status_rank == STATUS_RANKS[query.status])
    if query.is_bookmarked is not None:
        is_bookmarked = Doubt.is_bookmarked & (Doubt.student_id == USER_ID)
        filters.append(is_bookmarked if query.is_bookmarked else ~is_bookmarked)
    if query.subject_id:
        filters.append(Doubt.subject_id == query.subject_id)
    if query.client_id:
        filters.append(Doubt.client_id == query.client_id)
    return filters
