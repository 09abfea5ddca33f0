from typing import Annotated

from fastapi import APIRouter, Query

from samjho.api.dependencies import DatabaseDep, UserIdDep
from samjho.schemas.analytics import AnalyticsQuery, AnalyticsResponse
from samjho.schemas.events import Resource
from samjho.services import analytics

router = APIRouter(tags=[Resource.DOUBT, Resource.HOMEWORK])


@router.get("/analytics")
async def get_analytics(
    query: Annotated[AnalyticsQuery, Query()], user_id: UserIdDep, database: DatabaseDep
) -> AnalyticsResponse:
    return await database.run_read_transaction(analytics.get_analytics, user_id, query.week_starts)
