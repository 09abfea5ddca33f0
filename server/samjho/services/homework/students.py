from sqlalchemy import bindparam, select
from sqlalchemy.orm import Session

from samjho.models.doubts import Doubt
from samjho.models.solutions import Solution
from samjho.models.users import User
from samjho.schemas.homework import StudentListQuery, StudentPage, StudentResponse
from samjho.services.authorization.accounts import require_expert
from samjho.services.authorization.conditions import USER_ID, is_blocked_pair, is_suspended_user
from samjho.services.pagination import PagedQuery
from samjho.services.search import build_search_conditions

_ASSIGNABLE_STUDENTS = (
    select(User)
    .join(Solution, Solution.student_id == User.id)
    .where(
        Solution.expert_id == USER_ID,
        User.deleted_at.is_(None),
        ~is_suspended_user(User.id),
        ~is_blocked_pair(USER_ID, User.id),
    )
)
_STUDENTS = PagedQuery(
    _ASSIGNABLE_STUDENTS.distinct(),
    [Solution.student_search_name, Solution.student_id],
    is_descending=False,
)
_IS_ASSIGNABLE_STUDENT = select(
    _ASSIGNABLE_STUDENTS.where(User.id == bindparam("student_id")).exists()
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
    filters = build_search_conditions(Solution.student_search_name, query.search_query)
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


def is_assignable_student(session: Session, expert_id: str, student_id: str) -> bool:
    """Whether `student_id` is active and unblocked, and has a solution from `expert_id`."""
    return session.scalars(
        _IS_ASSIGNABLE_STUDENT, {"user_id": expert_id, "student_id": student_id}
    ).one()
