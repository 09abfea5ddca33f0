from collections.abc import Iterable
from typing import NamedTuple

from pydantic import BaseModel
from sqlalchemy.orm import Session


class QueuedEvent(NamedTuple):
    user_ids: frozenset[str]
    frame: str


def queue_event(session: Session, user_ids: Iterable[str], event: BaseModel) -> None:
    """Send `event` to the open sockets of `user_ids` if the transaction of `session` commits."""
    get_queued_events(session).append(QueuedEvent(frozenset(user_ids), event.model_dump_json()))


def get_queued_events(session: Session) -> list[QueuedEvent]:
    events: list[QueuedEvent] = session.info.setdefault("queued_events", [])
    return events
