from sqlalchemy.orm import Session

from samjho.services.authorization.accounts import require_student
from samjho.services.authorization.records import get_visible_doubt


def set_bookmark(session: Session, student_id: str, doubt_id: str, *, is_bookmarked: bool) -> None:
    doubt = get_visible_doubt(session, require_student(session, student_id), doubt_id)
    doubt.is_bookmarked = is_bookmarked
