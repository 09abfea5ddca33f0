import unicodedata
from collections.abc import Iterable

from samjho.models.doubts import Doubt
from samjho.services.authorization.conditions import Condition

# Hindi keyboards insert zero-width joiners, iOS curls quotes, and NUL ends a LIKE operand.
KEYBOARD_VARIANTS = str.maketrans("‘’“”", "''\"\"", "\u200b\u200c\u200d\0")


def build_search_text(texts: Iterable[str]) -> str:
    """Return `texts` in the form in which `Doubt.search_text` stores them."""
    return "".join(f"{_normalize_text(text)}\n" for text in texts)


def build_search_conditions(search_query: str) -> list[Condition]:
    """Match the doubts that contain every word of `search_query`, in any order."""
    words = _normalize_text(search_query).split()
    return [Doubt.search_text.contains(word, autoescape=True) for word in words]


def _normalize_text(text: str) -> str:
    return unicodedata.normalize("NFKC", text.translate(KEYBOARD_VARIANTS)).casefold()
