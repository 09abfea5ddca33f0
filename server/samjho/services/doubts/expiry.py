from datetime import datetime, timedelta

from sqlalchemy import Select, func, select
from sqlalchemy.orm import Session

from samjho.models.doubts import CLAIM_DURATION, Doubt, DoubtEventType, DoubtStatus
from samjho.models.notifications import NotificationType
from samjho.services.doubts.events import notify_about_doubt
from samjho.services.doubts.unassignment import return_doubt_to_queue

WARNING_LEAD_TIME = timedelta(hours=2)


def release_expired_claims(session: Session, now: datetime) -> None:
    for doubt in session.scalars(_select_claims_expiring_by(now)).all():
        return_doubt_to_queue(session, doubt, DoubtEventType.CLAIM_EXPIRED, now)


def warn_about_expiring_claims(session: Session, now: datetime) -> None:
    statement = _select_claims_expiring_by(now + WARNING_LEAD_TIME).filter_by(expiry_warned_at=None)
    for doubt in session.scalars(statement).all():
        doubt.expiry_warned_at = now
        if doubt.expert_id:
            notify_about_doubt(
                session, doubt.expert_id, NotificationType.CLAIM_EXPIRING, doubt, now
            )


def _select_claims_expiring_by(deadline: datetime) -> Select[Doubt]:
    latest_start = deadline - CLAIM_DURATION
    return select(Doubt).where(
        Doubt.status == DoubtStatus.ASSIGNED,
        Doubt.claimed_at <= latest_start,
        func.coalesce(Doubt.reopened_at, Doubt.claimed_at) <= latest_start,
    )
