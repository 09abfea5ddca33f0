from datetime import UTC, datetime
from typing import Annotated, Generic, TypeVar

from pydantic import (
    AfterValidator,
    AwareDatetime,
    BaseModel,
    BeforeValidator,
    ConfigDict,
    StringConstraints,
)
from pydantic.alias_generators import to_camel

from samjho.core.text import is_blank

T = TypeVar("T")

MAX_SEARCH_QUERY_LENGTH = 200
SUPPORTED_YEARS = range(2000, 2200)

Id = Annotated[str, StringConstraints(min_length=1, max_length=128)]


def clear_blank_text(value: object) -> object:
    """Return an empty string for text that displays nothing, and any other `value` unchanged."""
    return "" if isinstance(value, str) and is_blank(value) else value


UserText = Annotated[str, BeforeValidator(clear_blank_text)]


def require_supported_year(value: datetime) -> datetime:
    """Date arithmetic overflows near the limits of `datetime`."""
    if value.year not in SUPPORTED_YEARS:
        raise ValueError("Check the year of this date.")
    return value


Timestamp = Annotated[
    AwareDatetime,
    AfterValidator(require_supported_year),
    AfterValidator(lambda value: value.astimezone(UTC)),
]


class ApiModel(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
        str_strip_whitespace=True,
        json_schema_serialization_defaults_required=True,
    )


class Page(ApiModel, Generic[T]):
    items: list[T]
    next_cursor: str | None = None


class ErrorResponse(ApiModel):
    code: str
    message: str
    field_errors: dict[str, str] | None = None
