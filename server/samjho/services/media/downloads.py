from sqlalchemy.orm import Session

from samjho.core.errors import NotFoundError
from samjho.core.file_storage import Variant
from samjho.models.media import MediaKind
from samjho.services.authorization.accounts import require_active_user
from samjho.services.authorization.records import get_visible_media
from samjho.services.media.images import THUMBNAIL_MIME


def authorize_download(session: Session, user_id: str, media_id: str, variant: Variant) -> str:
    """Return the MIME type of `variant`. Raises `NotFoundError` unless the user may read it."""
    media = get_visible_media(session, require_active_user(session, user_id), media_id)
    if variant == "original":
        return media.mime
    if media.kind is MediaKind.AUDIO:
        raise NotFoundError("thumbnail_not_found", "A voice note has no picture.")
    return THUMBNAIL_MIME
