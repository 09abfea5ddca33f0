import math
from dataclasses import dataclass
from datetime import datetime, timedelta
from functools import cached_property

from sqlalchemy import Select, SQLColumnExpression, bindparam, select
from sqlalchemy.orm import Session

from samjho.core.errors import RateLimitError


@dataclass(frozen=True)
class RateLimit:
    """At most `max_count` rows per `key_column` may have a `time_column` in the last `window`."""

    key_column: SQLColumnExpression[str]
    time_column: SQLColumnExpression[datetime]
    max_count: int
    window: timedelta
    message: str

    @cached_property
    def oldest_counted_time_statement(self) -> Select[datetime]:
        return (
            select(self.time_column)
            .where(
                self.key_column == bindparam("key"), self.time_column > bindparam("window_start")
            )
            .order_by(self.time_column.desc())
            .offset(self.max_count - 1)
            .limit(1)
        )


def enforce_rate_limit(session: Session, limit: RateLimit, key: str, now: datetime) -> None:
    """Raise `RateLimitError` if the rows of `key` have used up `limit`."""
    oldest_counted_time = session.scalar(
        limit.oldest_counted_time_statement, {"key": key, "window_start": now - limit.window}
    )
    if oldest_counted_time is not None:
        retry_after = oldest_counted_time + limit.window - now
        raise RateLimitError(limit.message, math.ceil(retry_after.total_seconds()))
