from fastapi import APIRouter

from samjho.api.dependencies import DatabaseDep, NowDep, UserIdDep
from samjho.schemas.events import Resource
from samjho.schemas.moderation import BlockedUserPage, ReportRequest, ReportResponse
from samjho.services import reports
from samjho.services.moderation import blocks

router = APIRouter()


@router.post("/reports")
async def create_report(
    body: ReportRequest, user_id: UserIdDep, database: DatabaseDep, now: NowDep
) -> ReportResponse:
    return await database.run_write_transaction(reports.create_report, user_id, body, now)


@router.get("/blocked-users", tags=[Resource.ACCOUNT])
async def list_blocked_users(
    user_id: UserIdDep, database: DatabaseDep, cursor: str | None = None
) -> BlockedUserPage:
    return await database.run_read_transaction(blocks.list_blocked_users, user_id, cursor)


@router.put("/blocked-users/{blocked_id}", status_code=204, tags=list(Resource))
async def block_user(
    blocked_id: str, user_id: UserIdDep, database: DatabaseDep, now: NowDep
) -> None:
    await database.run_write_transaction(blocks.block_user, user_id, blocked_id, now)


@router.delete("/blocked-users/{blocked_id}", status_code=204, tags=list(Resource))
async def unblock_user(blocked_id: str, user_id: UserIdDep, database: DatabaseDep) -> None:
    await database.run_write_transaction(blocks.unblock_user, user_id, blocked_id)
