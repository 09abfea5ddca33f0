from fastapi.responses import JSONResponse
from starlette.datastructures import Headers
from starlette.middleware.body_limit import RequestBodyLimitMiddleware
from starlette.types import ASGIApp, Receive, Scope, Send

from samjho.api.error_handlers import HTTP_ERRORS
from samjho.schemas.solutions import MAX_BLOCK_COUNT, MAX_STROKES_LENGTH
from samjho.services.media.images import MAX_IMAGE_MEGABYTES
from samjho.services.media.processed_file import MEGABYTE

MAX_JSON_BYTES = 256 * 1024
MAX_UPLOAD_BYTES = (MAX_IMAGE_MEGABYTES + 1) * MEGABYTE
# A quarter is added for the escaping of strokes inside a JSON string.
MAX_SOLUTION_BYTES = MAX_BLOCK_COUNT * MAX_STROKES_LENGTH * 5 // 4


class BodyLimitMiddleware:
    """Gives each route its own body limit, and an `ErrorResponse` where Starlette sends text."""

    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self._app(scope, receive, send)
            return
        max_bytes = _get_max_body_bytes(scope["path"])
        if int(Headers(scope=scope).get("content-length", 0)) > max_bytes:
            await JSONResponse(HTTP_ERRORS[413].model_dump(), 413)(scope, receive, send)
        else:
            await RequestBodyLimitMiddleware(self._app, max_bytes)(scope, receive, send)


def _get_max_body_bytes(path: str) -> int:
    if path == "/media":
        return MAX_UPLOAD_BYTES
    return MAX_SOLUTION_BYTES if path.endswith("/solution") else MAX_JSON_BYTES
