"""Removal takes three steps, so that a crash leaves no file behind: hide, delete files, mark."""

from datetime import datetime, timedelta

from sqlalchemy import delete, select, union, update
from sqlalchemy.orm import Session, aliased

from samjho.models.media import Media
from samjho.models.users import User

UNATTACHED_RETENTION = timedelta(days=7)
# Leaves time to review open reports, and a margin before the promised 30 days.
DELETED_ACCOUNT_RETENTION = timedelta(days=28)
REMOVAL_BATCH_SIZE = 1000


def hide_expired_media(session: Session, now: datetime) -> list[str]:
    """Make media past its retention unreadable and unattachable, and return its ids."""
    source = aliased(Media)
    deleted_user_ids = select(User.id).where(User.deleted_at <= now - DELETED_ACCOUNT_RETENTION)
    deleted_source_ids = select(source.id).where(source.owner_id.in_(deleted_user_ids))
    stored = select(Media.id).where(Media.removed_at.is_(None))
    expired = union(
        stored.filter_by(is_attached=False).where(Media.created_at <= now - UNATTACHED_RETENTION),
        stored.where(Media.owner_id.in_(deleted_user_ids)),
        stored.where(Media.source_media_id.in_(deleted_source_ids)),
    )
    media_ids = list(session.scalars(expired.limit(REMOVAL_BATCH_SIZE)))
    session.execute(update(Media).where(Media.id.in_(media_ids)).values(hidden_at=now))
    return media_ids


def mark_media_removed(session: Session, media_ids: list[str], now: datetime) -> None:
    """Keep attached rows for their placeholders. Deleting the others frees their client ids."""
    session.execute(delete(Media).where(Media.id.in_(media_ids), ~Media.is_attached))
    session.execute(update(Media).where(Media.id.in_(media_ids)).values(removed_at=now))
