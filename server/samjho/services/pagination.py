import base64
from collections.abc import Sequence
from typing import Any, TypeVar

from pydantic import TypeAdapter
from pydantic_core import from_json, to_json
from sqlalchemy import Select, SQLColumnExpression, literal, tuple_
from sqlalchemy.orm import Session
from sqlalchemy.sql.elements import Tuple

from samjho.core.errors import InvalidInputError

T = TypeVar("T")

DEFAULT_PAGE_SIZE = 20


def fetch_page(
    session: Session,
    statement: Select[T],
    sort_keys: Sequence[SQLColumnExpression[Any]],
    cursor: str | None,
    *,
    is_descending: bool,
    page_size: int = DEFAULT_PAGE_SIZE,
) -> tuple[list[T], str | None]:
    """Return the rows of `statement` that follow `cursor`, and the cursor of the next page.

    `sort_keys` must be unique together. Raises `InvalidInputError` for a malformed `cursor`.
    """
    if cursor:
        row_key = tuple_(*sort_keys)
        cursor_key = _decode_cursor(cursor, row_key)
        statement = statement.where(row_key < cursor_key if is_descending else row_key > cursor_key)
    rows = session.execute(
        statement.add_columns(*sort_keys)
        .order_by(*(key.desc() if is_descending else key for key in sort_keys))
        .limit(page_size + 1)
    ).all()
    next_cursor = _encode_cursor(rows[page_size - 1][1:]) if len(rows) > page_size else None
    return [row[0] for row in rows[:page_size]], next_cursor


def _encode_cursor(key_values: Sequence[object]) -> str:
    return base64.urlsafe_b64encode(to_json(key_values)).decode()


def _decode_cursor(cursor: str, row_key: Tuple) -> Tuple:
    try:
        key_values = from_json(base64.urlsafe_b64decode(cursor))
        literals = [
            literal(TypeAdapter(key.type.python_type).validate_python(value), key.type)
            for key, value in zip(row_key.clauses, key_values, strict=True)
        ]
    except (TypeError, ValueError) as error:
        raise InvalidInputError(
            "invalid_cursor", "Refresh the list and try again.", field="cursor"
        ) from error
    return tuple_(*literals)
