"""Masks phone numbers and email addresses and preserves maths. See docs/masking.md."""

from samjho.services.masking.email_addresses import find_email_addresses
from samjho.services.masking.phone_numbers import find_phone_numbers
from samjho.services.masking.text import Span, normalize_text

MASK = "•" * 10


def mask_contact_details(text: str) -> str:
    """Return `text` with each phone number, chat link and email address replaced by `MASK`."""
    parts: list[str] = []
    offset = 0
    for start, end in sorted(_find_contact_spans(text)):
        # Spans overlap when an email address or a link contains a phone number.
        if start >= offset:
            parts += [text[offset:start], MASK]
        offset = max(offset, end)
    return "".join(parts) + text[offset:]


def has_contact_details(text: str) -> bool:
    """Return whether `mask_contact_details` would change `text`."""
    return bool(_find_contact_spans(text))


def _find_contact_spans(text: str) -> list[Span]:
    normalized_text, source_indexes = normalize_text(text)
    spans = [*find_email_addresses(normalized_text), *find_phone_numbers(normalized_text)]
    return [(source_indexes[start], source_indexes[end]) for start, end in spans]
