from fastapi import APIRouter

from samjho.api.dependencies import DatabaseDep, UserIdDep
from samjho.schemas.counts import CountsResponse
from samjho.schemas.events import Resource
from samjho.schemas.users import ProfileRequest, UserResponse
from samjho.services import counts, users

router = APIRouter(prefix="/me", tags=[Resource.ACCOUNT])


@router.get("")
async def get_current_user(user_id: UserIdDep, database: DatabaseDep) -> UserResponse:
    return await database.run_read_transaction(users.get_user, user_id)


@router.put("/profile", tags=[Resource.DOUBT])
async def save_profile(
    body: ProfileRequest, user_id: UserIdDep, database: DatabaseDep
) -> UserResponse:
    return await database.run_write_transaction(users.save_profile, user_id, body)


@router.get("/counts", tags=[Resource.DOUBT, Resource.HOMEWORK, Resource.NOTIFICATION])
async def get_counts(user_id: UserIdDep, database: DatabaseDep) -> CountsResponse:
    return await database.run_read_transaction(counts.get_counts, user_id)
