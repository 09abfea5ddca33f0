from datetime import datetime

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from samjho.models.doubts import Doubt
from samjho.schemas.doubts import DoubtPage, QueueQuery
from samjho.services.authorization.accounts import require_expert
from samjho.services.authorization.conditions import USER_ID, is_doubt_in_queue
from samjho.services.doubts.summaries import build_doubt_summaries
from samjho.services.pagination import PagedQuery

_QUEUE = PagedQuery(
    select(Doubt.id).where(is_doubt_in_queue(USER_ID)),
    [Doubt.created_at, Doubt.id],
    is_descending=False,
)
_QUEUE_LENGTH = select(func.count()).where(is_doubt_in_queue(USER_ID))


def list_queue(session: Session, expert_id: str, query: QueueQuery, now: datetime) -> DoubtPage:
    """List the open doubts that `expert_id` may claim, oldest first."""
    expert = require_expert(session, expert_id)
    filters = [Doubt.subject_id == query.subject_id] if query.subject_id else []
    doubt_ids, next_cursor = _QUEUE.fetch_page(
        session, {"user_id": expert_id}, query.cursor, filters
    )
    items = build_doubt_summaries(session, doubt_ids, expert, now)
    return DoubtPage(items=items, next_cursor=next_cursor)


def count_queued_doubts(session: Session, expert_id: str) -> int:
    return session.scalars(_QUEUE_LENGTH, {"user_id": expert_id}).one()
