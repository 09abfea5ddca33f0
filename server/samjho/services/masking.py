import re

MASK = "•" * 10

_EMAIL = r"(?<![\w.+-])[\w.+-]+@[a-z][a-z0-9-]*(?:\.[a-z]{2,})+"
_MOBILE_NUMBER = r"(?<!\d)(?:\+91[ -]?)?[6-9]\d{4}[ -]?\d{5}(?!\d)"
_CONTACT_PATTERN = re.compile(f"{_EMAIL}|{_MOBILE_NUMBER}", re.IGNORECASE)


def mask_contact_details(text: str) -> str:
    """Return `text` with each phone number and email address replaced by `MASK`."""
    return _CONTACT_PATTERN.sub(MASK, text)


def has_contact_details(text: str) -> bool:
    return mask_contact_details(text) != text
