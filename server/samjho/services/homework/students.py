from sqlalchemy import Select, select
from sqlalchemy.orm import Session

from samjho.models.doubts import Doubt
from samjho.models.solutions import Solution
from samjho.models.users import ExpertStatus, User
from samjho.schemas.homework import StudentListQuery, StudentPage, StudentResponse
from samjho.services.authorization.accounts import require_expert
from samjho.services.authorization.conditions import is_blocked_pair
from samjho.services.pagination import fetch_page


def list_students(session: Session, expert_id: str, query: StudentListQuery) -> StudentPage:
    """List, by name, the students for whom `expert_id` may set homework."""
    require_expert(session, expert_id)
    statement = select_helped_students(expert_id)
    for word in query.search_query.split():
        statement = statement.where(User.display_name.icontains(word, autoescape=True))
    students, next_cursor = fetch_page(
        session, statement, [User.display_name, User.id], query.cursor, is_descending=False
    )
    solves = session.execute(
        select(Doubt.student_id, Doubt.id, Doubt.subject_id)
        .join(Solution)
        .where(Solution.expert_id == expert_id, Doubt.student_id.in_(user.id for user in students))
        .order_by(Solution.id)
    ).all()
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


def select_helped_students(expert_id: str) -> Select[User]:
    """Select the active, unblocked students for whom `expert_id` has published a solution."""
    student_ids = select(Doubt.student_id).join(Solution).where(Solution.expert_id == expert_id)
    return select(User).where(
        User.id.in_(student_ids),
        User.deleted_at.is_(None),
        User.expert_status.is_distinct_from(ExpertStatus.SUSPENDED),
        ~is_blocked_pair(User.id, expert_id),
    )
