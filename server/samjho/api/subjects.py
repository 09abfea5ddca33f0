from fastapi import APIRouter, Depends

from samjho.api.dependencies import DatabaseDep, authenticate_request
from samjho.schemas.subjects import SubjectPage
from samjho.services import subjects

router = APIRouter(dependencies=[Depends(authenticate_request)])


@router.get("/subjects")
async def list_subjects(database: DatabaseDep) -> SubjectPage:
    return await database.run_read_transaction(subjects.list_subjects)
