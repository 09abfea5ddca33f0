"""Text normalization and the regex fragments that the rules share."""

import unicodedata
from functools import lru_cache

Span = tuple[int, int]

# `\b` cannot delimit Hindi words, because `\w` excludes Devanagari vowel signs.
LETTER = r"[a-z\u0900-\u0963]"
WORD_START = f"(?<!{LETTER})"
WORD_END = f"(?!{LETTER})"

# The nukta is optional in Hindi spelling. The other two make a digit an emoji.
_IGNORED_MARKS = "\N{DEVANAGARI SIGN NUKTA}\N{VARIATION SELECTOR-16}\N{COMBINING ENCLOSING KEYCAP}"


def normalize_text(text: str) -> tuple[str, list[int]]:
    """Return the form of `text` that the rules match, and the index in `text` of each character.

    That form has lower case, ASCII digits and punctuation, single spaces and no zero-width
    characters. The indexes end with `len(text)`, so that they map the end of a span too.
    """
    characters: list[str] = []
    source_indexes: list[int] = []
    for index, character in enumerate(map(_normalize_character, text)):
        is_repeated_space = character == " " and characters[-1:] == [" "]
        if character and not is_repeated_space:
            characters.append(character)
            source_indexes.append(index)
    return "".join(characters), [*source_indexes, len(text)]


def build_word_pattern(alternatives: str) -> str:
    """Return a regex that matches any whitespace-separated regex of `alternatives` as a word."""
    return f"(?:{WORD_START}(?:{'|'.join(alternatives.split())}){WORD_END})"


@lru_cache(maxsize=4096)
def _normalize_character(character: str) -> str:
    """Return one character, or an empty string if the rules ignore `character`."""
    # An exponent or an index is not a digit of the number before it.
    if unicodedata.decomposition(character).startswith(("<super>", "<sub>")):
        return character
    if character.isdigit():
        return str(unicodedata.digit(character))
    # Category Cf holds the zero-width characters, and Pd the dashes.
    category = unicodedata.category(character)
    if category == "Cf":
        return ""
    if category == "Pd":
        return "-"
    normalized = unicodedata.normalize("NFKC", character).lower().rstrip(_IGNORED_MARKS)
    return normalized if len(normalized) <= 1 else character
