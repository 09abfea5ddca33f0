from collections.abc import Sequence

from sqlalchemy import bindparam, select
from sqlalchemy.orm import Session

from samjho.core.errors import InvalidInputError
from samjho.models.media import Media, MediaKind

_MEDIA = select(Media).where(Media.id.in_(bindparam("media_ids")))


def attach_media(
    session: Session, owner_id: str, media_ids: Sequence[str], kind: MediaKind, *, field: str
) -> list[Media]:
    """Mark `media_ids` as referenced by a record, and return their rows in the same order.

    Raises `InvalidInputError` on `field` unless each is an upload of `kind` by `owner_id`.
    """
    media_by_id = {
        media.id: media
        for media in session.scalars(_MEDIA, {"media_ids": media_ids})
        if media.owner_id == owner_id and media.kind is kind and media.is_available
    }
    if media_by_id.keys() != set(media_ids):
        raise InvalidInputError(
            "unknown_media", "One of the files didn’t reach us. Add it again.", field=field
        )
    for media in media_by_id.values():
        media.is_attached = True
    return [media_by_id[media_id] for media_id in media_ids]
