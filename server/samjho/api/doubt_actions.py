from typing import Annotated

from fastapi import APIRouter, Depends

from samjho.api.contact_screening import mask_text, report_contact_details
from samjho.api.dependencies import DatabaseDep, NowDep, UserIdDep
from samjho.api.large_body_routes import build_large_body_route_class
from samjho.models.reports import ReportTargetType
from samjho.schemas.doubts import DoubtResponse, RatingRequest, ReasonRequest
from samjho.schemas.events import Resource
from samjho.schemas.solutions import SolutionRequest
from samjho.services.authorization.accounts import require_expert
from samjho.services.doubts import claims, lifecycle, solutions
from samjho.services.reports import ReportedContent

router = APIRouter(prefix="/doubts/{doubt_id}", tags=[Resource.DOUBT])


async def get_masked_reason(body: ReasonRequest | None = None) -> str | None:
    return await mask_text(body.reason) if body and body.reason else None


ReasonDep = Annotated[str | None, Depends(get_masked_reason)]


@router.post("/claim")
async def claim_doubt(
    doubt_id: str, user_id: UserIdDep, database: DatabaseDep, now: NowDep
) -> DoubtResponse:
    return await database.run_write_transaction(claims.claim_doubt, user_id, doubt_id, now)


@router.post("/release")
async def release_doubt(
    doubt_id: str, user_id: UserIdDep, reason: ReasonDep, database: DatabaseDep, now: NowDep
) -> DoubtResponse:
    return await database.run_write_transaction(
        lifecycle.release_doubt, user_id, doubt_id, reason, now
    )


async def publish_solution(
    doubt_id: str, body: SolutionRequest, user_id: UserIdDep, database: DatabaseDep, now: NowDep
) -> DoubtResponse:
    doubt = await database.run_write_transaction(
        solutions.publish_solution, user_id, doubt_id, body, now
    )
    if solution := doubt.solution:
        text = "\n".join(block.text for block in solution.blocks if block.text)
        content = ReportedContent(ReportTargetType.SOLUTION, solution.id, solution.expert_id, text)
        await report_contact_details(database, content, now)
    return doubt


router.add_api_route(
    "/solution",
    publish_solution,
    methods=["POST"],
    route_class_override=build_large_body_route_class(require_expert),
)


@router.post("/cancel")
async def cancel_doubt(
    doubt_id: str, user_id: UserIdDep, database: DatabaseDep, now: NowDep
) -> DoubtResponse:
    return await database.run_write_transaction(lifecycle.cancel_doubt, user_id, doubt_id, now)


@router.post("/reopen")
async def reopen_doubt(
    doubt_id: str, user_id: UserIdDep, reason: ReasonDep, database: DatabaseDep, now: NowDep
) -> DoubtResponse:
    return await database.run_write_transaction(
        lifecycle.reopen_doubt, user_id, doubt_id, reason, now
    )


@router.post("/rating")
async def rate_doubt(
    doubt_id: str, body: RatingRequest, user_id: UserIdDep, database: DatabaseDep, now: NowDep
) -> DoubtResponse:
    return await database.run_write_transaction(
        lifecycle.rate_doubt, user_id, doubt_id, body.rating, now
    )
