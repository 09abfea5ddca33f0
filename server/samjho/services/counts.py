from sqlalchemy.orm import Session

from samjho.models.users import Role
from samjho.schemas.counts import CountsResponse
from samjho.services.authorization.accounts import require_active_user
from samjho.services.doubts.claims import MAX_ASSIGNED_DOUBT_COUNT
from samjho.services.doubts.queries import count_doubts_by_status
from samjho.services.doubts.queue import count_queued_doubts
from samjho.services.homework.queries import count_open_homework
from samjho.services.notifications.inbox import count_unread_notifications


def get_counts(session: Session, user_id: str) -> CountsResponse:
    user = require_active_user(session, user_id)
    return CountsResponse(
        doubts=count_doubts_by_status(session, user),
        max_assigned_doubts=MAX_ASSIGNED_DOUBT_COUNT,
        queued_doubts=count_queued_doubts(session, user_id) if user.role is Role.EXPERT else 0,
        open_homework=count_open_homework(session, user),
        unread_notifications=count_unread_notifications(session, user_id),
    )
