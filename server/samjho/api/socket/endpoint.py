import asyncio
from contextlib import suppress

import anyio
from anyio.lowlevel import checkpoint
from fastapi import APIRouter, WebSocket, WebSocketDisconnect
from pydantic import ValidationError

from samjho.api.dependencies import get_context
from samjho.api.socket.frames import handle_frame
from samjho.core.connections import CloseCode, Connection
from samjho.core.context import AppContext
from samjho.core.errors import InvalidTokenError
from samjho.core.tokens import TokenClaims, decode_token
from samjho.schemas.events import AuthenticatedEvent
from samjho.schemas.frames import AuthFrame
from samjho.services.auth.sessions import require_auth_session

AUTH_TIMEOUT_SECONDS = 10
CLOSE_TIMEOUT_SECONDS = 1

router = APIRouter()


async def serve_socket(websocket: WebSocket) -> None:
    context = await get_context(websocket)
    # A close before `accept` reaches the app as a network failure, without its code.
    await websocket.accept()
    with suppress(WebSocketDisconnect):
        try:
            claims = await _receive_claims(websocket, context)
            close_code = await _run_connection(websocket, context, claims)
        except InvalidTokenError:
            close_code = CloseCode.UNAUTHORIZED
        if close_code is not None:
            with anyio.move_on_after(CLOSE_TIMEOUT_SECONDS):
                await websocket.close(close_code)


# A plain Starlette route: FastAPI would keep its dependency state for the life of each socket.
router.add_websocket_route("/ws", serve_socket)


async def _receive_claims(websocket: WebSocket, context: AppContext) -> TokenClaims:
    try:
        with anyio.fail_after(AUTH_TIMEOUT_SECONDS):
            frame = AuthFrame.model_validate_json(await _receive_text(websocket))
    except (TimeoutError, ValidationError) as error:
        raise InvalidTokenError from error
    return decode_token(frame.token, context.settings.token_secret, context.clock())


async def _run_connection(
    websocket: WebSocket, context: AppContext, claims: TokenClaims
) -> CloseCode | None:
    """Exchange frames until either side closes. Returns the code if the server is that side."""
    # Registered before the session check, so that a sign-out in between still closes it.
    with context.connections.register_connection(claims) as connection:
        await context.database.run_read_transaction(require_auth_session, claims)
        await websocket.send_text(AuthenticatedEvent().model_dump_json())
        with connection.cancel_scope:
            # AnyIO's task group would add several KiB to every idle socket.
            async with asyncio.TaskGroup() as tasks:
                tasks.create_task(_send_frames(websocket, context, connection))
                await _receive_frames(websocket, context, connection)
        return connection.close_code


async def _send_frames(websocket: WebSocket, context: AppContext, connection: Connection) -> None:
    with suppress(WebSocketDisconnect):
        while True:
            frame = await connection.dequeue_frame()
            if not _check_token_expiry(context, connection):
                break
            await websocket.send_text(frame)
    connection.cancel_scope.cancel()


async def _receive_frames(
    websocket: WebSocket, context: AppContext, connection: Connection
) -> None:
    with suppress(WebSocketDisconnect):
        while True:
            text = await _receive_text(websocket)
            if not _check_token_expiry(context, connection):
                break
            await handle_frame(context, connection, text)
            # Buffered frames arrive without a suspension, so a burst would starve every other task.
            await checkpoint()
    connection.cancel_scope.cancel()


def _check_token_expiry(context: AppContext, connection: Connection) -> bool:
    """Close `connection` if its token has expired. Returns whether it is still open."""
    if context.clock() >= connection.claims.expires_at:
        connection.close(CloseCode.UNAUTHORIZED)
    return connection.close_code is None


async def _receive_text(websocket: WebSocket) -> str:
    """Return the next frame. A binary frame reads as empty text, which fails validation."""
    message = await websocket.receive()
    if message["type"] == "websocket.disconnect":
        raise WebSocketDisconnect(message["code"])
    return message.get("text") or ""
