import logging
import time
from urllib.parse import quote

from starlette.types import ASGIApp, Message, Receive, Scope, Send

logger = logging.getLogger("samjho.requests")


class RequestLogMiddleware:
    """Logs one line per response, without the headers, query and body, which hold private data."""

    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        start_time = time.perf_counter()

        async def send_and_log(message: Message) -> None:
            await send(message)
            if message["type"] == "http.response.start":
                logger.info(
                    "%s %s %s %d %.1f ms",
                    scope["client"][0] if scope["client"] else "-",
                    scope["method"],
                    quote(scope["path"]),
                    message["status"],
                    (time.perf_counter() - start_time) * 1000,
                )

        await self._app(scope, receive, send_and_log)
