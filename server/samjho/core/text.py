import re
import unicodedata

# Zero-width spaces and joiners, direction marks, the soft hyphen and the byte order mark. Indic
# keyboards insert joiners, and text pasted from a chat or a PDF carries the others. NUL is included
# because it ends a LIKE operand.
_INVISIBLE_PATTERN = re.compile(r"[\0\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]")
_NON_ASCII_DIGIT_PATTERN = re.compile(r"[^\D0-9]")
# iOS curls quotes, and textbooks have dashes and the minus sign where a keyboard has a hyphen.
_ASCII_PUNCTUATION = str.maketrans("‘’“”‐–—−", "''\"\"----")


def remove_invisible_characters(text: str) -> str:
    return _INVISIBLE_PATTERN.sub("", text)


def is_blank(text: str) -> bool:
    return not remove_invisible_characters(text).strip()


def normalize_search_text(text: str) -> str:
    """Return the form in which text is searched. A change to it needs a data migration."""
    text = unicodedata.normalize("NFKC", remove_invisible_characters(text))
    text = _NON_ASCII_DIGIT_PATTERN.sub(lambda digit: str(int(digit.group())), text)
    return text.translate(_ASCII_PUNCTUATION).casefold()
