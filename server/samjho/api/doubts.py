from typing import Annotated

from fastapi import APIRouter, Query

from samjho.api.contact_screening import report_contact_details
from samjho.api.dependencies import DatabaseDep, NowDep, UserIdDep
from samjho.models.reports import ReportTargetType
from samjho.schemas.doubts import DoubtListQuery, DoubtPage, DoubtRequest, DoubtResponse, QueueQuery
from samjho.schemas.events import Resource
from samjho.schemas.solutions import StrokesResponse
from samjho.services.doubts import creation, queries, queue, solutions
from samjho.services.doubts.bookmarks import set_bookmark
from samjho.services.reports import ReportedContent

router = APIRouter(tags=[Resource.DOUBT])


@router.post("/doubts")
async def create_doubt(
    body: DoubtRequest, user_id: UserIdDep, database: DatabaseDep, now: NowDep
) -> DoubtResponse:
    doubt = await database.run_write_transaction(creation.create_doubt, user_id, body, now)
    text = f"{doubt.title}\n{doubt.text}"
    content = ReportedContent(ReportTargetType.DOUBT, doubt.id, user_id, text)
    await report_contact_details(database, content, now)
    return doubt


@router.get("/doubts")
async def list_doubts(
    query: Annotated[DoubtListQuery, Query()],
    user_id: UserIdDep,
    database: DatabaseDep,
    now: NowDep,
) -> DoubtPage:
    return await database.run_read_transaction(queries.list_doubts, user_id, query, now)


@router.get("/queue")
async def list_queue(
    query: Annotated[QueueQuery, Query()], user_id: UserIdDep, database: DatabaseDep, now: NowDep
) -> DoubtPage:
    return await database.run_read_transaction(queue.list_queue, user_id, query, now)


@router.get("/doubts/{doubt_id}")
async def get_doubt(
    doubt_id: str, user_id: UserIdDep, database: DatabaseDep, now: NowDep
) -> DoubtResponse:
    return await database.run_read_transaction(queries.get_doubt, user_id, doubt_id, now)


@router.put("/doubts/{doubt_id}/bookmark", status_code=204)
async def add_bookmark(doubt_id: str, user_id: UserIdDep, database: DatabaseDep) -> None:
    await database.run_write_transaction(set_bookmark, user_id, doubt_id, is_bookmarked=True)


@router.delete("/doubts/{doubt_id}/bookmark", status_code=204)
async def remove_bookmark(doubt_id: str, user_id: UserIdDep, database: DatabaseDep) -> None:
    await database.run_write_transaction(set_bookmark, user_id, doubt_id, is_bookmarked=False)


@router.get("/solution-blocks/{block_id}/strokes")
async def get_strokes(block_id: str, user_id: UserIdDep, database: DatabaseDep) -> StrokesResponse:
    return await database.run_read_transaction(solutions.get_strokes, user_id, block_id)
