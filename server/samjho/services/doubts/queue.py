from datetime import datetime

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from samjho.models.doubts import Doubt
from samjho.schemas.doubts import DoubtPage, QueueQuery
from samjho.services.authorization.accounts import require_expert
from samjho.services.authorization.conditions import is_doubt_in_queue
from samjho.services.doubts.summaries import build_doubt_summaries
from samjho.services.pagination import fetch_page


def list_queue(session: Session, expert_id: str, query: QueueQuery, now: datetime) -> DoubtPage:
    """List the open doubts that `expert_id` may claim, oldest first."""
    expert = require_expert(session, expert_id)
    statement = select(Doubt).where(is_doubt_in_queue(expert_id))
    if query.subject_id:
        statement = statement.where(Doubt.subject_id == query.subject_id)
    doubts, next_cursor = fetch_page(
        session, statement, [Doubt.created_at, Doubt.id], query.cursor, is_descending=False
    )
    items = build_doubt_summaries(session, doubts, expert, now)
    return DoubtPage(items=items, next_cursor=next_cursor)


def count_queued_doubts(session: Session, expert_id: str) -> int:
    return session.scalars(select(func.count()).where(is_doubt_in_queue(expert_id))).one()
