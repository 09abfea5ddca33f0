import asyncio
from collections.abc import Iterable, Iterator
from contextlib import contextmanager
from enum import IntEnum

from anyio import CancelScope

from samjho.core.tokens import TokenClaims

MAX_QUEUED_FRAME_COUNT = 1000


class CloseCode(IntEnum):
    TRY_AGAIN_LATER = 1013
    UNAUTHORIZED = 4401


class Connection:
    """The outgoing side of one socket. Sending only enqueues, so a slow reader delays nobody."""

    def __init__(self, claims: TokenClaims) -> None:
        self.claims = claims
        # An empty `asyncio.Queue` would take three times the memory of these two.
        self._frames: list[str] = []
        self._has_frames = asyncio.Event()
        # The socket's tasks run inside this scope.
        self.cancel_scope = CancelScope()
        self.close_code: CloseCode | None = None

    def send_frame(self, frame: str) -> None:
        if len(self._frames) >= MAX_QUEUED_FRAME_COUNT:
            self.close(CloseCode.TRY_AGAIN_LATER)
        else:
            self._frames.append(frame)
            self._has_frames.set()

    async def dequeue_frame(self) -> str:
        if not self._frames:
            self._has_frames.clear()
            await self._has_frames.wait()
        return self._frames.pop(0)

    def close(self, code: CloseCode) -> None:
        self.close_code = code
        self.cancel_scope.cancel()


class ConnectionRegistry:
    """The open sockets, by user id. Use it only on the event loop."""

    def __init__(self) -> None:
        self._connections: dict[str, list[Connection]] = {}

    @contextmanager
    def register_connection(self, claims: TokenClaims) -> Iterator[Connection]:
        connection = Connection(claims)
        user_connections = self._connections.setdefault(claims.user_id, [])
        user_connections.append(connection)
        try:
            yield connection
        finally:
            user_connections.remove(connection)
            if not user_connections:
                del self._connections[claims.user_id]

    def list_connections(self, user_id: str) -> list[Connection]:
        return self._connections.get(user_id, [])

    def send_frame(self, user_ids: Iterable[str], frame: str) -> None:
        for user_id in user_ids:
            for connection in self.list_connections(user_id):
                connection.send_frame(frame)
