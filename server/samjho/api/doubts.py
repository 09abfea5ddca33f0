from typing import Annotated

from fastapi import APIRouter, Query

from samjho.api.dependencies import DatabaseDep, NowDep, UserIdDep
from samjho.schemas.doubts import DoubtListQuery, DoubtPage, DoubtRequest, DoubtResponse, QueueQuery
from samjho.schemas.events import Resource
from samjho.schemas.solutions import SolutionRequest
from samjho.services.doubts import claims, creation, queries, queue, solutions

router = APIRouter(tags=[Resource.DOUBT])


@router.post("/doubts")
async def create_doubt(
    body: DoubtRequest, user_id: UserIdDep, database: DatabaseDep, now: NowDep
) -> DoubtResponse:
    return await database.run_write_transaction(creation.create_doubt, user_id, body, now)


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


@router.post("/doubts/{doubt_id}/claim")
async def claim_doubt(
    doubt_id: str, user_id: UserIdDep, database: DatabaseDep, now: NowDep
) -> DoubtResponse:
    return await database.run_write_transaction(claims.claim_doubt, user_id, doubt_id, now)


@router.post("/doubts/{doubt_id}/solution")
async def publish_solution(
    doubt_id: str, body: SolutionRequest, user_id: UserIdDep, database: DatabaseDep, now: NowDep
) -> DoubtResponse:
    return await database.run_write_transaction(
        solutions.publish_solution, user_id, doubt_id, body, now
    )
