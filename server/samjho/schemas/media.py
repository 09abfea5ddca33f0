from typing import Annotated

from fastapi import UploadFile
from pydantic import Field

from samjho.models.media import MediaKind
from samjho.schemas.base import ApiModel, Id

MAX_IMAGE_COUNT = 5
MAX_VOICE_SECONDS = 120

ImageIds = Annotated[list[Id], Field(max_length=MAX_IMAGE_COUNT)]


class UploadRequest(ApiModel):
    file: UploadFile
    kind: MediaKind
    client_id: Id
    source_media_id: Id | None = None


class UploadResponse(ApiModel):
    id: str
    mime: str
    bytes: int


class ImageResponse(ApiModel):
    id: str
    width: int
    height: int
    source_media_id: str | None
    is_available: bool
