import re

# Zero-width spaces and joiners, direction marks, the soft hyphen and the byte order mark. Indic
# keyboards insert joiners, and text pasted from a chat or a PDF carries the others. NUL is included
# because it ends a LIKE operand.
_INVISIBLE_PATTERN = re.compile(r"[\0\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]")


def remove_invisible_characters(text: str) -> str:
    return _INVISIBLE_PATTERN.sub("", text)


def is_blank(text: str) -> bool:
    return not remove_invisible_characters(text).strip()
