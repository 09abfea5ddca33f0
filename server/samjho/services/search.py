from collections.abc import Iterable

from sqlalchemy import ColumnElement, SQLColumnExpression

from samjho.core.text import normalize_search_text


def build_search_text(texts: Iterable[str]) -> str:
    """Return `texts` normalized, each with a final newline, so that more can be appended."""
    return "".join(f"{normalize_search_text(text)}\n" for text in texts)


def build_search_conditions(
    column: SQLColumnExpression[str], search_query: str
) -> list[ColumnElement[bool]]:
    """Match the rows whose normalized `column` has every word of `search_query`, in any order."""
    words = normalize_search_text(search_query).split()
    return [column.contains(word, autoescape=True) for word in words]
