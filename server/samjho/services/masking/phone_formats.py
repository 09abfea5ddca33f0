"""Rates number formats: the more a format resembles maths, the more context it requires."""

import re
from itertools import pairwise
from typing import NamedTuple

from samjho.services.masking.context import Context
from samjho.services.masking.digit_runs import DigitGroup
from samjho.services.masking.text import build_word_pattern

_MOBILE_PATTERN = re.compile(r"(?:0|0{0,2}91)?[6-9][0-9]{9}")
_LANDLINE_PATTERN = re.compile(r"(?:0091 ?|0)[1-8][0-9]{1,3} ?[0-9]{3,4} ?[0-9]{3,4}")
_INDIAN_E164_PATTERN = re.compile(r"910?[1-9][0-9]{9}")
_FOREIGN_E164_PATTERN = re.compile(r"1[0-9]{10}|(?!91)[2-9][0-9]{9,12}")
_NORTH_AMERICAN_PATTERN = re.compile(r"(?<=\()[2-9][0-9]{2}\) ?[0-9]{3}-[0-9]{4}")
_FOREIGN_DIALLING_PATTERN = re.compile(r"00 ?[2-9](?:[ -]?[0-9]){10,11}")
_LOCAL_NUMBER_PATTERN = re.compile(r"[0-9]{3,}(?:[ -][0-9]{3,}){0,2}")
_NATIONAL_DIGIT_COUNT = 10
_MAX_PHONE_GROUP_COUNT = 3
_MIN_LIST_LENGTH = 3
_ARITHMETIC_SEPARATORS = {" - ", " / ", " * ", "/", "*"}

# Five digits on each side of the point is a common way to type a mobile number.
_DECIMAL_PATTERN = re.compile(r"(?<![0-9.])(?![0-9]{5}\.[0-9]{5})[0-9]+\.[0-9]++(?!\.[0-9])")
_THOUSANDS_PATTERN = re.compile(r"[0-9],[0-9]{3}(?![0-9])")
_LIST_SEPARATOR_PATTERN = re.compile(r"\s*[,;:]\s*")
_CONTINUATION_PATTERN = re.compile(
    build_word_pattern("then next last rest followed phir fir baad aage baa?ki dash फिर बाद आगे")
)


class Candidate(NamedTuple):
    """Consecutive groups of one run, and their neighbours in that run."""

    groups: list[DigitGroup]
    digits: str
    has_plus_prefix: bool
    previous_group: DigitGroup | None
    next_group: DigitGroup | None


def get_required_context(text: str, candidate: Candidate) -> Context | None:
    """Return the lowest context in which `candidate` is a phone number, or None if it never is."""
    if candidate.has_plus_prefix and not _is_quantity(text, candidate):
        if _INDIAN_E164_PATTERN.fullmatch(candidate.digits):
            return Context.MATHS
        if _FOREIGN_E164_PATTERN.fullmatch(candidate.digits) and not _is_sentence(text, candidate):
            return Context.CONTACT if _has_list_separator(text, candidate) else Context.NEUTRAL
    if not _is_indian_number(candidate):
        return _rate_unknown_number(text, candidate)
    if len(candidate.groups) == 1:
        # A round number inside a sentence is a quantity; as the whole text it is still masked.
        is_round = candidate.digits.endswith("000000") and len(text) > len(candidate.digits)
        return Context.CONTACT if is_round else Context.LIST
    if any(group.is_spelled for group in candidate.groups):
        return Context.CONTACT if _is_sorted(candidate) else Context.NEUTRAL
    return _rate_grouped_number(text, candidate)


def _rate_unknown_number(text: str, candidate: Candidate) -> Context | None:
    """Rate a number outside the Indian formats, such as a landline without its area code."""
    start, end = candidate.groups[0].start, candidate.groups[-1].end
    if _NORTH_AMERICAN_PATTERN.fullmatch(text, start, end):
        return Context.NEUTRAL
    if _FOREIGN_DIALLING_PATTERN.fullmatch(text, start, end):
        return Context.NEUTRAL
    return Context.LABELLED if _LOCAL_NUMBER_PATTERN.fullmatch(text, start, end) else None


def _rate_grouped_number(text: str, candidate: Candidate) -> Context | None:
    national_groups = [group for group in candidate.groups if group.digits.lstrip("0") != "91"]
    has_phone_grouping = len(national_groups) <= _MAX_PHONE_GROUP_COUNT
    if _is_quantity(text, candidate) or _is_expression(text, candidate):
        return None
    is_sublist = _is_sublist(text, candidate)
    if _is_sentence(text, candidate) or (is_sublist and not has_phone_grouping):
        # Only the first group of a run can follow a label.
        return Context.LABELLED if candidate.previous_group is None else None
    if is_sublist or _has_list_separator(text, candidate) or _has_round_groups(candidate):
        return Context.CONTACT
    has_multi_digit_group = len(candidate.groups) < len(candidate.digits)
    if has_multi_digit_group and _get_separators(text, candidate) <= _ARITHMETIC_SEPARATORS:
        return Context.CONTACT
    if len(national_groups) < _MIN_LIST_LENGTH:
        return Context.LIST
    is_list = not has_phone_grouping and (_is_sorted(candidate) or _is_data_row(text, candidate))
    return Context.CONTACT if is_list else Context.NEUTRAL


def _is_indian_number(candidate: Candidate) -> bool:
    if _MOBILE_PATTERN.fullmatch(candidate.digits):
        return True
    if len(candidate.digits.removeprefix("0091").removeprefix("0")) != _NATIONAL_DIGIT_COUNT:
        return False
    return bool(_LANDLINE_PATTERN.fullmatch(" ".join(group.digits for group in candidate.groups)))


def _is_quantity(text: str, candidate: Candidate) -> bool:
    number = text[candidate.groups[0].start : candidate.groups[-1].end]
    return bool(_DECIMAL_PATTERN.search(number) or _THOUSANDS_PATTERN.search(number))


def _is_expression(text: str, candidate: Candidate) -> bool:
    """Return whether `candidate` mixes operators. A disguised number repeats one separator."""
    separators = " ".join(_get_separators(text, candidate))
    return "+" in separators or ")(" in separators or len(set(separators) & set("-*/:,")) > 1


def _is_sublist(text: str, candidate: Candidate) -> bool:
    """Return whether a group of similar length continues `candidate` with the same separator."""
    separators = _get_separators(text, candidate)
    boundaries = (
        (candidate.previous_group, candidate.groups[0]),
        (candidate.groups[-1], candidate.next_group),
    )
    return any(
        text[left.end : right.start] in separators
        and abs(len(left.digits) - len(right.digits)) <= 1
        for left, right in boundaries
        if left and right
    )


def _has_list_separator(text: str, candidate: Candidate) -> bool:
    return any(map(_LIST_SEPARATOR_PATTERN.fullmatch, _get_separators(text, candidate)))


def _is_sentence(text: str, candidate: Candidate) -> bool:
    return any(
        any(map(str.isalpha, separator)) and not _CONTINUATION_PATTERN.search(separator)
        for separator in _get_separators(text, candidate)
    )


def _has_round_groups(candidate: Candidate) -> bool:
    return all(group.digits.endswith("00") for group in candidate.groups)


def _is_sorted(candidate: Candidate) -> bool:
    values = [int(group.digits) for group in candidate.groups]
    return values in (sorted(values), sorted(values, reverse=True))


def _is_data_row(text: str, candidate: Candidate) -> bool:
    """Return whether `candidate` is space-separated multi-digit values without leading zeros."""
    values = [group.digits for group in candidate.groups if len(group.digits) > 1]
    return (
        bool(values)
        and not any(value.startswith("0") for value in values)
        and all(separator.isspace() for separator in _get_separators(text, candidate))
    )


def _get_separators(text: str, candidate: Candidate) -> set[str]:
    return {text[left.end : right.start] for left, right in pairwise(candidate.groups)}
