from datetime import datetime, timedelta

from sqlalchemy import select
from sqlalchemy.orm import Session

from samjho.core.errors import InvalidInputError
from samjho.models.media import Media, MediaKind
from samjho.schemas.media import UploadRequest, UploadResponse
from samjho.services.authorization.accounts import require_active_user
from samjho.services.authorization.records import get_visible_media
from samjho.services.media.processed_file import ProcessedFile
from samjho.services.rate_limits import RateLimit, enforce_rate_limit

UPLOAD_LIMIT = RateLimit(
    Media.owner_id,
    Media.created_at,
    max_count=300,
    window=timedelta(hours=1),
    message="You’ve sent a lot of files. Try again in a while.",
)


def authorize_upload(
    session: Session, owner_id: str, request: UploadRequest, now: datetime
) -> UploadResponse | None:
    """Return the earlier upload of `request.client_id`, or None if a new one may proceed."""
    owner = require_active_user(session, owner_id)
    media = session.scalar(select(Media).filter_by(owner_id=owner_id, client_id=request.client_id))
    if media is not None:
        return _build_upload_response(media)
    enforce_rate_limit(session, UPLOAD_LIMIT, owner_id, now)
    if request.source_media_id:
        source = get_visible_media(session, owner, request.source_media_id)
        if source.kind is not MediaKind.IMAGE or not source.is_attached:
            raise InvalidInputError(
                "invalid_source", "You can only draw on a shared photo.", field="sourceMediaId"
            )
    return None


def record_upload(
    session: Session,
    owner_id: str,
    request: UploadRequest,
    media_id: str,
    file: ProcessedFile,
    now: datetime,
) -> UploadResponse:
    """Insert the row of `media_id`, unless a concurrent repeat of `request` was recorded first."""
    if earlier_upload := authorize_upload(session, owner_id, request, now):
        return earlier_upload
    media = Media(
        id=media_id,
        owner_id=owner_id,
        client_id=request.client_id,
        kind=request.kind,
        mime=file.mime,
        byte_count=len(file.contents["original"]),
        width=file.width,
        height=file.height,
        duration_seconds=file.duration_seconds,
        source_media_id=request.source_media_id,
        created_at=now,
    )
    session.add(media)
    return _build_upload_response(media)


def _build_upload_response(media: Media) -> UploadResponse:
    return UploadResponse(id=media.id, mime=media.mime, bytes=media.byte_count)
