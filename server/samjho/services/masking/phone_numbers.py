"""Finds phone numbers by comparing each candidate's context with what its format requires."""

import re
from collections.abc import Iterator

from samjho.services.masking.context import Context, classify_context
from samjho.services.masking.digit_runs import DigitGroup, find_digit_runs
from samjho.services.masking.phone_formats import Candidate, get_required_context
from samjho.services.masking.text import Span

_MIN_DIGIT_COUNT = 8
_MAX_DIGIT_COUNT = 14

_WHATSAPP_LINK_PATTERN = re.compile(
    r"\b(?:https?://)?(?:www\.)?"
    r"(?:wa\.me/|wa\.link/|chat\.whatsapp\.com/|(?:api\.|web\.)?whatsapp(?:\.com/|://)send)"
    r"[a-z0-9/?&=+%_-]+"
)
# A plus sign after an operand is an addition, unless it is spaced like a prefix: "class 9 +91".
_PLUS_PREFIX_PATTERN = re.compile(r"(?<![0-9)])(?<!\b[a-z])(?:\+|(?<![0-9)] )(?<!\b[a-z] )\+ )\Z")
# Every candidate that starts at the second item of such a list is a sublist, which is never masked.
_LONG_LIST_PATTERN = re.compile(
    rf"[0-9][0-9]?([^\w+]{{1,3}})(?:[0-9][0-9]?\1){{{_MAX_DIGIT_COUNT}}}"
)


def find_phone_numbers(text: str) -> Iterator[Span]:
    """Yield the span of each phone number and WhatsApp link in the normalized `text`."""
    for link in _WHATSAPP_LINK_PATTERN.finditer(text):
        yield link.span()
    for run in find_digit_runs(text):
        masked_end = 0
        for index, group in enumerate(run):
            is_inside_list = index > 0 and _LONG_LIST_PATTERN.match(text, run[index - 1].start)
            if group.start < masked_end or is_inside_list:
                continue
            if span := _match_phone_number(text, run, index):
                masked_end = span[1]
                yield span


def _match_phone_number(text: str, run: list[DigitGroup], start_index: int) -> Span | None:
    matches: list[tuple[Context, Span]] = []
    for candidate in _generate_candidates(text, run, start_index):
        required_context = get_required_context(text, candidate)
        if required_context is None:
            continue
        span = _get_span(text, candidate)
        if classify_context(text, *span) >= required_context:
            matches.append((required_context, span))
    if not matches:
        return None
    # The least ambiguous format wins, then the longest: "call 98450 12763 5 pm" keeps its "5".
    return min(reversed(matches), key=lambda match: match[0])[1]


def _generate_candidates(text: str, run: list[DigitGroup], start_index: int) -> Iterator[Candidate]:
    start = run[start_index].start
    has_plus_prefix = _PLUS_PREFIX_PATTERN.search(text, max(0, start - 2), start) is not None
    digits = ""
    for end_index in range(start_index + 1, len(run) + 1):
        digits += run[end_index - 1].digits
        if len(digits) > _MAX_DIGIT_COUNT:
            return
        if len(digits) >= _MIN_DIGIT_COUNT:
            previous_group = run[start_index - 1] if start_index > 0 else None
            next_group = run[end_index] if end_index < len(run) else None
            groups = run[start_index:end_index]
            yield Candidate(groups, digits, has_plus_prefix, previous_group, next_group)


def _get_span(text: str, candidate: Candidate) -> Span:
    start, end = candidate.groups[0].start, candidate.groups[-1].end
    if candidate.has_plus_prefix:
        start = text.rindex("+", 0, start)
    if text.endswith("(", 0, start) and ")" in text[start:end]:
        start -= 1
    return start, end
