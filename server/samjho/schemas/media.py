from typing import Annotated

from fastapi import UploadFile
from pydantic import Field

from samjho.models.media import MediaKind
from samjho.schemas.base import ApiModel, Id

MAX_IMAGE_COUNT = 5

ImageIds = Annotated[list[Id], Field(max_length=MAX_IMAGE_COUNT)]


class UploadRequest(ApiModel):
    file: UploadFile
    kind: MediaKind
    client_id: Id


class UploadResponse(ApiModel):
    id: str
    mime: str
    bytes: int


class ImageResponse(ApiModel):
    id: str
    width: int
    height: int
    is_available: bool
