from fastapi import APIRouter

from samjho.api.dependencies import DatabaseDep, NowDep, UserIdDep
from samjho.schemas.chat import ChatResponse, MessagePage
from samjho.schemas.events import Resource
from samjho.services.chat import access, messages

router = APIRouter(prefix="/chats/{chat_id}", tags=[Resource.CHAT])


@router.get("", tags=[Resource.DOUBT])
async def get_chat(
    chat_id: str, user_id: UserIdDep, database: DatabaseDep, now: NowDep
) -> ChatResponse:
    return await database.run_read_transaction(access.get_chat, user_id, chat_id, now)


@router.get("/messages")
async def list_messages(
    chat_id: str, user_id: UserIdDep, database: DatabaseDep, now: NowDep, cursor: str | None = None
) -> MessagePage:
    return await database.run_read_transaction(
        messages.list_messages, user_id, chat_id, cursor, now
    )
