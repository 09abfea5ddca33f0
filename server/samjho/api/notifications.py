from fastapi import APIRouter

from samjho.api.dependencies import DatabaseDep, UserIdDep
from samjho.schemas.events import Resource
from samjho.schemas.notifications import NotificationPage
from samjho.services import notifications

router = APIRouter(prefix="/notifications", tags=[Resource.NOTIFICATION])


@router.get("")
async def list_notifications(
    user_id: UserIdDep, database: DatabaseDep, cursor: str | None = None
) -> NotificationPage:
    return await database.run_read_transaction(notifications.list_notifications, user_id, cursor)
