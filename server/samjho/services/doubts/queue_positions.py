from sqlalchemy import func, select, tuple_
from sqlalchemy.orm import Session, aliased

from samjho.models.doubts import Doubt, DoubtStatus
from samjho.services.authorization.conditions import select_eligible_expert_ids

_EARLIER_DOUBT = aliased(Doubt)
_POSITION = (
    select(func.count())
    .where(
        _EARLIER_DOUBT.status == DoubtStatus.SUBMITTED,
        _EARLIER_DOUBT.subject_id == Doubt.subject_id,
        _EARLIER_DOUBT.board == Doubt.board,
        tuple_(_EARLIER_DOUBT.created_at, _EARLIER_DOUBT.id) <= tuple_(Doubt.created_at, Doubt.id),
    )
    .scalar_subquery()
)
_COVERED_DOUBT_POSITIONS = select(Doubt.id, _POSITION.label("position")).where(
    Doubt.status == DoubtStatus.SUBMITTED, select_eligible_expert_ids().exists()
)


def get_queue_positions(session: Session, student_id: str, doubt_ids: list[str]) -> dict[str, int]:
    """Rank the student's open doubts among those of the same subject and board, from 1.

    A doubt that no expert covers has no position.
    """
    statement = _COVERED_DOUBT_POSITIONS.where(
        Doubt.student_id == student_id, Doubt.id.in_(doubt_ids)
    )
    return {row.id: row.position for row in session.execute(statement)}
