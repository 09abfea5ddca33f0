import base64
from collections.abc import Mapping, Sequence
from datetime import datetime
from typing import Annotated, Any, Generic, TypeVar

from pydantic import Field, TypeAdapter
from pydantic_core import from_json, to_json
from sqlalchemy import ColumnElement, Select, SQLColumnExpression, bindparam, tuple_
from sqlalchemy.orm import Session

from samjho.core.errors import InvalidInputError
from samjho.schemas.base import Timestamp

T = TypeVar("T")

DEFAULT_PAGE_SIZE = 20

# A cursor is client input, and the database driver raises on a value beyond these ranges.
_KEY_ADAPTERS: dict[type, TypeAdapter[Any]] = {
    bool: TypeAdapter(bool),
    datetime: TypeAdapter(Timestamp),
    int: TypeAdapter(Annotated[int, Field(ge=-(2**63), lt=2**63)]),
    str: TypeAdapter(str),
}


class PagedQuery(Generic[T]):
    """Pages through `statement` by `sort_keys`, which must be unique together."""

    def __init__(
        self,
        statement: Select[T],
        sort_keys: Sequence[SQLColumnExpression[Any]],
        *,
        is_descending: bool,
        page_size: int = DEFAULT_PAGE_SIZE,
    ) -> None:
        row_key = tuple_(*sort_keys)
        self._page_size = page_size
        self._cursor_parameters = [
            bindparam(f"cursor_{index}", type_=key.type)
            for index, key in enumerate(row_key.clauses)
        ]
        self._first_page = (
            statement.add_columns(*sort_keys)
            .order_by(*(key.desc() if is_descending else key for key in sort_keys))
            .limit(page_size + 1)
        )
        cursor_key = tuple_(*self._cursor_parameters)
        self._later_page = self._first_page.where(
            row_key < cursor_key if is_descending else row_key > cursor_key
        )

    def fetch_page(
        self,
        session: Session,
        parameters: Mapping[str, object],
        cursor: str | None,
        filters: Sequence[ColumnElement[bool]] = (),
    ) -> tuple[list[T], str | None]:
        """Return the rows that follow `cursor`, and the cursor of the next page.

        Raises `InvalidInputError` for a malformed `cursor`.
        """
        statement = self._first_page
        if cursor:
            statement = self._later_page
            parameters = {**parameters, **self._decode_cursor(cursor)}
        if filters:
            statement = statement.where(*filters)
        rows = session.execute(statement, parameters).all()
        page = rows[: self._page_size]
        next_cursor = _encode_cursor(page[-1][1:]) if len(rows) > len(page) else None
        return [row[0] for row in page], next_cursor

    def _decode_cursor(self, cursor: str) -> dict[str, object]:
        try:
            key_values = from_json(base64.urlsafe_b64decode(cursor))
            return {
                parameter.key: _KEY_ADAPTERS[parameter.type.python_type].validate_python(value)
                for parameter, value in zip(self._cursor_parameters, key_values, strict=True)
            }
        except (TypeError, ValueError) as error:
            raise InvalidInputError(
                "invalid_cursor", "Refresh the list and try again.", field="cursor"
            ) from error


def _encode_cursor(key_values: Sequence[object]) -> str:
    return base64.urlsafe_b64encode(to_json(key_values)).decode()
