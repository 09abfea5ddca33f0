from sqlalchemy import case, func, select, tuple_
from sqlalchemy.orm import aliased

from samjho.models.doubts import Doubt, DoubtStatus
from samjho.services.authorization.conditions import (
    USER_ID,
    is_suspended_user,
    select_eligible_expert_ids,
)

_EARLIER_DOUBT = aliased(Doubt)
_POSITION = (
    select(func.count())
    .where(
        _EARLIER_DOUBT.status == DoubtStatus.SUBMITTED,
        _EARLIER_DOUBT.subject_id == Doubt.subject_id,
        _EARLIER_DOUBT.board == Doubt.board,
        tuple_(_EARLIER_DOUBT.created_at, _EARLIER_DOUBT.id) <= tuple_(Doubt.created_at, Doubt.id),
        ~is_suspended_user(_EARLIER_DOUBT.student_id),
    )
    .scalar_subquery()
)
_HAS_POSITION = (
    (Doubt.student_id == USER_ID)
    & (Doubt.status == DoubtStatus.SUBMITTED)
    & select_eligible_expert_ids().exists()
)

# The rank, from 1, of the user's own open `Doubt` among those of the same subject and board.
# NULL for any other doubt, and for one that no expert covers.
QUEUE_POSITION = case((_HAS_POSITION, _POSITION))
