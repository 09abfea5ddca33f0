from pydantic import TypeAdapter, ValidationError

from samjho.api.contact_screening import mask_text
from samjho.api.validation_messages import describe_validation_issue
from samjho.core.connections import CloseCode, Connection
from samjho.core.context import AppContext
from samjho.core.errors import (
    ApiError,
    InvalidInputError,
    InvalidTokenError,
    RateLimitError,
    ServiceUnavailableError,
)
from samjho.schemas.events import AckEvent, ErrorEvent, MessageEvent, PongEvent, TypingEvent
from samjho.schemas.frames import (
    ClientFrame,
    FrameReference,
    MessageFrame,
    PingFrame,
    ReadFrame,
    TypingFrame,
)
from samjho.services.chat.access import get_typing_recipient_id
from samjho.services.chat.messages import send_message
from samjho.services.chat.receipts import mark_messages_read

FRAME_ADAPTER: TypeAdapter[ClientFrame] = TypeAdapter(ClientFrame)


async def handle_frame(context: AppContext, connection: Connection, text: str) -> None:
    """Act on one frame of an authenticated socket. A refusal becomes an `error` event."""
    try:
        match _parse_frame(text):
            case PingFrame():
                connection.send_frame(PongEvent().model_dump_json())
            case MessageFrame() as frame:
                await _handle_message(context, connection, frame)
            case TypingFrame() as frame:
                await _handle_typing(context, connection.claims.user_id, frame)
            case ReadFrame() as frame:
                await context.database.run_write_transaction(
                    mark_messages_read, connection.claims.user_id, frame, context.clock()
                )
    except InvalidTokenError:
        connection.close(CloseCode.UNAUTHORIZED)
    except ApiError as error:
        event = ErrorEvent(
            client_id=_find_client_id(text),
            code=error.code,
            message=error.message,
            is_retryable=isinstance(error, RateLimitError | ServiceUnavailableError),
        )
        connection.send_frame(event.model_dump_json())


async def _handle_message(context: AppContext, connection: Connection, frame: MessageFrame) -> None:
    user_id = connection.claims.user_id
    masked_body = frame.body and await mask_text(frame.body)
    message = await context.database.run_write_transaction(
        send_message,
        user_id,
        frame,
        masked_body,
        context.settings.messages_per_minute,
        context.clock(),
    )
    connection.send_frame(AckEvent(client_id=frame.client_id, message=message).model_dump_json())
    for other_connection in context.connections.list_connections(user_id):
        if other_connection is not connection:
            other_connection.send_frame(MessageEvent(message=message).model_dump_json())


async def _handle_typing(context: AppContext, user_id: str, frame: TypingFrame) -> None:
    recipient_id = await context.database.run_read_transaction(
        get_typing_recipient_id, user_id, frame.chat_id, context.clock()
    )
    event = TypingEvent(chat_id=frame.chat_id, user_id=user_id)
    context.connections.send_frame([recipient_id], event.model_dump_json())


def _parse_frame(text: str) -> ClientFrame:
    try:
        return FRAME_ADAPTER.validate_json(text)
    except ValidationError as error:
        message = describe_validation_issue(error.errors()[0])
        raise InvalidInputError("invalid_frame", message, field="frame") from error


def _find_client_id(text: str) -> str | None:
    try:
        return FrameReference.model_validate_json(text).client_id
    except ValidationError:
        return None
