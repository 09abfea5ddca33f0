from datetime import datetime
from typing import Annotated, Literal

from pydantic import Field

from samjho.models.solutions import BlockType
from samjho.schemas.base import ApiModel, Id
from samjho.schemas.media import ImageResponse

MAX_BLOCK_COUNT = 20
MAX_BLOCK_TEXT_LENGTH = 5000


class TextBlockRequest(ApiModel):
    type: Literal["text"]
    text: str = Field(min_length=1, max_length=MAX_BLOCK_TEXT_LENGTH)


class ImageBlockRequest(ApiModel):
    type: Literal["image"]
    media_id: Id


BlockRequest = Annotated[TextBlockRequest | ImageBlockRequest, Field(discriminator="type")]


class SolutionRequest(ApiModel):
    client_id: Id
    blocks: list[BlockRequest] = Field(min_length=1, max_length=MAX_BLOCK_COUNT)


class BlockResponse(ApiModel):
    id: str
    type: BlockType
    text: str | None
    media_id: str | None
    media: ImageResponse | None


class SolutionResponse(ApiModel):
    id: str
    doubt_id: str
    expert_id: str
    expert_name: str
    blocks: list[BlockResponse]
    published_at: datetime
