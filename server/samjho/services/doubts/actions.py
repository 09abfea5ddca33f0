from datetime import datetime

from samjho.models.doubts import Doubt, DoubtStatus
from samjho.models.users import Role, User
from samjho.schemas.doubts import DoubtAction


def list_allowed_actions(doubt: Doubt, viewer: User, now: datetime) -> list[DoubtAction]:
    """Return what `viewer`, who may see `doubt`, can do with it at `now`."""
    match viewer.role, doubt.status:
        case Role.EXPERT, DoubtStatus.SUBMITTED:
            return [DoubtAction.CLAIM]
        case Role.EXPERT, DoubtStatus.ASSIGNED:
            return [DoubtAction.PUBLISH]
        case _:
            return []
