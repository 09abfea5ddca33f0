import asyncio
from collections.abc import Iterable, Iterator
from contextlib import contextmanager


class ConnectionRegistry:
    """The outgoing frame queue of every open socket, by user id."""

    def __init__(self) -> None:
        self._queues: dict[str, list[asyncio.Queue[str]]] = {}

    @contextmanager
    def register_connection(self, user_id: str) -> Iterator[asyncio.Queue[str]]:
        queue: asyncio.Queue[str] = asyncio.Queue()
        self._queues.setdefault(user_id, []).append(queue)
        try:
            yield queue
        finally:
            self._queues[user_id].remove(queue)
            if not self._queues[user_id]:
                del self._queues[user_id]

    def send_frame(self, user_ids: Iterable[str], frame: str) -> None:
        for user_id in user_ids:
            for queue in self._queues.get(user_id, ()):
                queue.put_nowait(frame)
