import math
from dataclasses import dataclass
from datetime import datetime, timedelta

from sqlalchemy import ColumnElement, SQLColumnExpression, select
from sqlalchemy.orm import Session

from samjho.core.errors import RateLimitError


@dataclass(frozen=True)
class RateLimit:
    """At most `max_count` rows may have a `time_column` within the last `window`."""

    time_column: SQLColumnExpression[datetime]
    max_count: int
    window: timedelta
    message: str


def enforce_rate_limit(
    session: Session, limit: RateLimit, scope: ColumnElement[bool], now: datetime
) -> None:
    """Raise `RateLimitError` if the rows that match `scope` have used up `limit`."""
    oldest_counted_time = session.scalar(
        select(limit.time_column)
        .where(scope, limit.time_column > now - limit.window)
        .order_by(limit.time_column.desc())
        .offset(limit.max_count - 1)
        .limit(1)
    )
    if oldest_counted_time is not None:
        retry_after = oldest_counted_time + limit.window - now
        raise RateLimitError(limit.message, math.ceil(retry_after.total_seconds()))
