from typing import Annotated

from fastapi import APIRouter, Query

from samjho.api.dependencies import DatabaseDep, UserIdDep
from samjho.schemas.base import Id
from samjho.schemas.events import Resource
from samjho.schemas.notifications import NotificationPage
from samjho.services.notifications import inbox

router = APIRouter(prefix="/notifications", tags=[Resource.NOTIFICATION])


@router.get("")
async def list_notifications(
    user_id: UserIdDep, database: DatabaseDep, cursor: str | None = None
) -> NotificationPage:
    return await database.run_read_transaction(inbox.list_notifications, user_id, cursor)


@router.post("/read-all", status_code=204)
async def mark_all_notifications_read(
    user_id: UserIdDep,
    database: DatabaseDep,
    target_id: Annotated[Id | None, Query(alias="targetId")] = None,
) -> None:
    await database.run_write_transaction(inbox.mark_all_notifications_read, user_id, target_id)


@router.post("/{notification_id}/read", status_code=204)
async def mark_notification_read(
    notification_id: str, user_id: UserIdDep, database: DatabaseDep
) -> None:
    await database.run_write_transaction(inbox.mark_notification_read, user_id, notification_id)
