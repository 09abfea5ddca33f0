from sqlalchemy import bindparam, select
from sqlalchemy.orm import Session

from samjho.models.doubts import Doubt
from samjho.models.solutions import Solution
from samjho.models.users import ExpertStatus, User
from samjho.schemas.homework import StudentListQuery, StudentPage, StudentResponse
from samjho.services.authorization.accounts import require_expert
from samjho.services.authorization.conditions import USER_ID, is_blocked_pair
from samjho.services.pagination import PagedQuery

_IS_AVAILABLE = (
    User.deleted_at.is_(None)
    & User.expert_status.is_distinct_from(ExpertStatus.SUSPENDED)
    & ~is_blocked_pair(USER_ID, User.id)
)
_HELPED_STUDENT_IDS = (
    select(Solution.student_id).where(Solution.expert_id == USER_ID).distinct().subquery()
)
_HELPED_STUDENTS = select(User).join(_HELPED_STUDENT_IDS).where(_IS_AVAILABLE)
_STUDENTS = PagedQuery(_HELPED_STUDENTS, [User.display_name, User.id], is_descending=False)
_IS_HELPED_STUDENT = select(
    _HELPED_STUDENTS.where(_HELPED_STUDENT_IDS.c.student_id == bindparam("student_id")).exists()
)
_SOLVES = (
    select(Doubt.student_id, Doubt.id, Doubt.subject_id)
    .join(Solution)
    .where(Solution.expert_id == USER_ID, Solution.student_id.in_(bindparam("student_ids")))
    .order_by(Solution.id)
)


def list_students(session: Session, expert_id: str, query: StudentListQuery) -> StudentPage:
    """List, by name, the students for whom `expert_id` may set homework."""
    require_expert(session, expert_id)
    filters = [
        User.display_name.icontains(word, autoescape=True) for word in query.search_query.split()
    ]
    students, next_cursor = _STUDENTS.fetch_page(
        session, {"user_id": expert_id}, query.cursor, filters
    )
    student_ids = [student.id for student in students]
    solves = session.execute(_SOLVES, {"user_id": expert_id, "student_ids": student_ids}).all()
    items = []
    for student in students:
        student_solves = [solve for solve in solves if solve.student_id == student.id]
        items.append(
            StudentResponse(
                id=student.id,
                display_name=student.display_name,
                class_level=student.class_level,
                solved_doubt_count=len({solve.id for solve in student_solves}),
                last_subject_id=student_solves[-1].subject_id,
            )
        )
    return StudentPage(items=items, next_cursor=next_cursor)


def is_helped_student(session: Session, expert_id: str, student_id: str) -> bool:
    """Whether `student_id` is active and unblocked, and has a solution from `expert_id`."""
    return session.scalars(
        _IS_HELPED_STUDENT, {"user_id": expert_id, "student_id": student_id}
    ).one()
