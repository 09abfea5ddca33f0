from datetime import datetime

from samjho.core.errors import ConflictError
from samjho.models.doubts import Doubt, DoubtStatus
from samjho.models.users import Role, User
from samjho.schemas.doubts import DoubtAction

REFUSALS = {
    DoubtAction.RELEASE: ("doubt_not_assigned", "This doubt is no longer yours to release."),
    DoubtAction.PUBLISH: ("doubt_not_assigned", "This doubt is no longer yours to solve."),
    DoubtAction.CANCEL: ("doubt_not_open", "This doubt can no longer be cancelled."),
    DoubtAction.REOPEN: (
        "reopen_not_allowed",
        "A doubt can be reopened twice, within 48 hours of being solved.",
    ),
    DoubtAction.RATE: ("rating_not_allowed", "You can rate a doubt once, after it is solved."),
}


def list_allowed_actions(doubt: Doubt, viewer: User, now: datetime) -> list[DoubtAction]:
    """Return what `viewer`, who may see `doubt`, can do with it at `now`."""
    match viewer.role, doubt.status:
        case Role.EXPERT, DoubtStatus.SUBMITTED:
            return [DoubtAction.CLAIM]
        case Role.EXPERT, DoubtStatus.ASSIGNED:
            return [DoubtAction.RELEASE, DoubtAction.PUBLISH]
        case Role.STUDENT, DoubtStatus.SUBMITTED:
            return [DoubtAction.CANCEL]
        case Role.STUDENT, DoubtStatus.SOLVED:
            return _list_solved_actions(doubt, now)
        case _:
            return []


def require_allowed_action(doubt: Doubt, user: User, action: DoubtAction, now: datetime) -> None:
    """Raise `ConflictError` unless `action` is among the allowed actions of `user`."""
    if action not in list_allowed_actions(doubt, user, now):
        raise ConflictError(*REFUSALS[action])


def _list_solved_actions(doubt: Doubt, now: datetime) -> list[DoubtAction]:
    actions = []
    if doubt.reopen_expires_at is not None and now <= doubt.reopen_expires_at:
        actions.append(DoubtAction.REOPEN)
    if doubt.rating is None:
        actions.append(DoubtAction.RATE)
    return actions
