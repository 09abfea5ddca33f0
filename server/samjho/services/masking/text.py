"""Text normalization and the regex fragments that the rules share."""

import unicodedata
from functools import lru_cache

Span = tuple[int, int]

# `\b` cannot delimit Hindi words, because `\w` excludes Devanagari vowel signs.
LETTER = r"[a-z\u0900-\u0963]"
WORD_START = f"(?<!{LETTER})"
WORD_END = f"(?!{LETTER})"

# Replaces the marks that make a digit an emoji. It is whitespace, and nobody types it.
KEYCAP_PLACEHOLDER = "\f"

_NUKTA = "\N{DEVANAGARI SIGN NUKTA}"
_KEYCAP_MARKS = "\N{VARIATION SELECTOR-16}\N{COMBINING ENCLOSING KEYCAP}"


def normalize_text(text: str) -> str:
    """Return `text` in lower case with ASCII digits and punctuation, at unchanged indexes."""
    if text.isascii():
        return text.lower()
    return "".join(map(_normalize_character, text))


def build_word_pattern(alternatives: str) -> str:
    """Return a regex that matches any whitespace-separated regex of `alternatives` as a word."""
    return f"(?:{WORD_START}(?:{'|'.join(alternatives.split())}){WORD_END})"


@lru_cache(maxsize=4096)
def _normalize_character(character: str) -> str:
    # An exponent or an index is not a digit of the number before it.
    if unicodedata.decomposition(character).startswith(("<super>", "<sub>")):
        return character
    if character.isdigit():
        return str(unicodedata.digit(character))
    if character in _KEYCAP_MARKS:
        return KEYCAP_PLACEHOLDER
    # Category Cf holds the zero-width characters, and Pd the dashes.
    category = unicodedata.category(character)
    if category == "Cf":
        return " "
    if category == "Pd":
        return "-"
    normalized = unicodedata.normalize("NFKC", character).lower().removesuffix(_NUKTA)
    return normalized if len(normalized) == 1 else character
