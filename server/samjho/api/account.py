from fastapi import APIRouter

from samjho.api.dependencies import ContextDep, DatabaseDep, NowDep, UserIdDep
from samjho.core.connections import CloseCode
from samjho.schemas.counts import CountsResponse
from samjho.schemas.events import Resource
from samjho.schemas.users import NotificationSettings, ProfileRequest, UserResponse
from samjho.services import account_deletion, counts, users

router = APIRouter(prefix="/me", tags=[Resource.ACCOUNT])


@router.get("")
async def get_current_user(user_id: UserIdDep, database: DatabaseDep) -> UserResponse:
    return await database.run_read_transaction(users.get_user, user_id)


@router.delete("", status_code=204)
async def delete_account(user_id: UserIdDep, context: ContextDep, now: NowDep) -> None:
    await context.database.run_write_transaction(
        account_deletion.delete_account, user_id, context.settings.token_secret, now
    )
    for connection in context.connections.list_connections(user_id):
        connection.close(CloseCode.UNAUTHORIZED)


@router.put("/profile", tags=[Resource.DOUBT])
async def save_profile(
    body: ProfileRequest, user_id: UserIdDep, database: DatabaseDep
) -> UserResponse:
    return await database.run_write_transaction(users.save_profile, user_id, body)


@router.put("/notification-settings")
async def save_notification_settings(
    body: NotificationSettings, user_id: UserIdDep, database: DatabaseDep
) -> UserResponse:
    return await database.run_write_transaction(users.save_notification_settings, user_id, body)


@router.get("/counts", tags=[Resource.DOUBT, Resource.HOMEWORK, Resource.NOTIFICATION])
async def get_counts(user_id: UserIdDep, database: DatabaseDep) -> CountsResponse:
    return await database.run_read_transaction(counts.get_counts, user_id)
