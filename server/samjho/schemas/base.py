from typing import Annotated, Generic, TypeVar

from pydantic import BaseModel, ConfigDict, StringConstraints
from pydantic.alias_generators import to_camel

T = TypeVar("T")

Id = Annotated[str, StringConstraints(min_length=1, max_length=128)]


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
