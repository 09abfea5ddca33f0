from typing import Annotated

from fastapi import APIRouter, Query

from samjho.api.contact_screening import report_contact_details
from samjho.api.dependencies import DatabaseDep, NowDep, UserIdDep
from samjho.models.reports import ReportTargetType
from samjho.schemas.events import Resource
from samjho.schemas.homework import (
    DeadlineRequest,
    HomeworkListQuery,
    HomeworkPage,
    HomeworkRequest,
    HomeworkResponse,
    ReviewRequest,
    StudentListQuery,
    StudentPage,
    SubmissionRequest,
    SubmissionResponse,
)
from samjho.services.homework import assignments, queries, reviews, students, submissions
from samjho.services.reports import ReportedContent

router = APIRouter(tags=[Resource.HOMEWORK])


@router.get("/students", tags=[Resource.DOUBT])
async def list_students(
    query: Annotated[StudentListQuery, Query()], user_id: UserIdDep, database: DatabaseDep
) -> StudentPage:
    return await database.run_read_transaction(students.list_students, user_id, query)


@router.post("/homework")
async def create_homework(
    body: HomeworkRequest, user_id: UserIdDep, database: DatabaseDep, now: NowDep
) -> HomeworkResponse:
    homework = await database.run_write_transaction(assignments.create_homework, user_id, body, now)
    text = f"{homework.title}\n{homework.instructions}"
    content = ReportedContent(ReportTargetType.HOMEWORK, homework.id, user_id, text)
    await report_contact_details(database, content, now)
    return homework


@router.get("/homework")
async def list_homework(
    query: Annotated[HomeworkListQuery, Query()],
    user_id: UserIdDep,
    database: DatabaseDep,
    now: NowDep,
) -> HomeworkPage:
    return await database.run_read_transaction(queries.list_homework, user_id, query, now)


@router.get("/homework/{homework_id}")
async def get_homework(
    homework_id: str, user_id: UserIdDep, database: DatabaseDep, now: NowDep
) -> HomeworkResponse:
    return await database.run_read_transaction(queries.get_homework, user_id, homework_id, now)


@router.put("/homework/{homework_id}/deadline")
async def extend_deadline(
    homework_id: str, body: DeadlineRequest, user_id: UserIdDep, database: DatabaseDep, now: NowDep
) -> HomeworkResponse:
    return await database.run_write_transaction(
        assignments.extend_deadline, user_id, homework_id, body.due_at, now
    )


@router.post("/homework/{homework_id}/submissions")
async def create_submission(
    homework_id: str,
    body: SubmissionRequest,
    user_id: UserIdDep,
    database: DatabaseDep,
    now: NowDep,
) -> SubmissionResponse:
    submission = await database.run_write_transaction(
        submissions.create_submission, user_id, homework_id, body, now
    )
    content = ReportedContent(ReportTargetType.HOMEWORK, homework_id, user_id, submission.text)
    await report_contact_details(database, content, now)
    return submission


@router.post("/submissions/{submission_id}/review")
async def review_submission(
    submission_id: str, body: ReviewRequest, user_id: UserIdDep, database: DatabaseDep, now: NowDep
) -> SubmissionResponse:
    submission = await database.run_write_transaction(
        reviews.review_submission, user_id, submission_id, body, now
    )
    content = ReportedContent(
        ReportTargetType.HOMEWORK, submission.homework_id, user_id, body.feedback
    )
    await report_contact_details(database, content, now)
    return submission
