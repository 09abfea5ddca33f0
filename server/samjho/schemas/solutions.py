from datetime import datetime
from typing import Annotated, Literal

from pydantic import AfterValidator, Field
from pydantic_core import from_json

from samjho.models.solutions import BlockType
from samjho.schemas.base import ApiModel, Id, UserText
from samjho.schemas.media import ImageResponse

MAX_BLOCK_COUNT = 20
MAX_BLOCK_TEXT_LENGTH = 5000
MAX_STROKES_LENGTH = 1024 * 1024


def require_valid_json(strokes_json: str) -> str:
    """The app owns and versions the stroke format, so only the syntax is checked here."""
    try:
        from_json(strokes_json, allow_inf_nan=False)
    except ValueError as error:
        raise ValueError("This drawing is damaged. Draw it again.") from error
    return strokes_json


class TextBlockRequest(ApiModel):
    type: Literal["text"]
    text: UserText = Field(min_length=1, max_length=MAX_BLOCK_TEXT_LENGTH)


class ImageBlockRequest(ApiModel):
    type: Literal["image"]
    media_id: Id


class DrawingBlockRequest(ApiModel):
    type: Literal["drawing"]
    media_id: Id
    strokes_json: Annotated[
        str, Field(max_length=MAX_STROKES_LENGTH), AfterValidator(require_valid_json)
    ]


BlockRequest = Annotated[
    TextBlockRequest | ImageBlockRequest | DrawingBlockRequest, Field(discriminator="type")
]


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


class StrokesResponse(ApiModel):
    strokes_json: str
