"""Parses text into runs: groups of typed or spelled digits that short separators join."""

import re
from collections.abc import Iterator
from typing import NamedTuple

from samjho.services.masking.text import LETTER, WORD_END, WORD_START

_WORDS_BY_DIGITS = {
    "0": "zero oh o jeero shunya shoonya sunya sifar शून्य जीरो",
    "1": "one ek एक वन",
    "2": "two do दो टू",
    "3": "three teen tin तीन थ्री",
    "4": "four char chaar चार फोर",
    "5": "five panch paanch pach paach पांच पाँच पाच फाइव",
    "6": "six che chhe chah chhah cheh chheh chhai छह छः छ छे छै सिक्स",
    "7": "seven saat sat सात सेवन",
    "8": "eight aath ath aat आठ एट",
    "9": "nine nau nao नौ नाइन",
    "10": "ten das दस",
    "11": "eleven",
    "12": "twelve",
    "13": "thirteen",
    "14": "fourteen",
    "15": "fifteen",
    "16": "sixteen",
    "17": "seventeen",
    "18": "eighteen",
    "19": "nineteen",
}
_TENS_WORDS = ("twenty", "thirty", "forty", "fifty", "sixty", "seventy", "eighty", "ninety")
_DIGITS_BY_WORD = {
    **{word: digits for digits, words in _WORDS_BY_DIGITS.items() for word in words.split()},
    **{word: f"{digit}0" for digit, word in enumerate(_TENS_WORDS, start=2)},
}
_REPEAT_COUNTS = {"double": 2, "dabal": 2, "डबल": 2, "triple": 3, "tripple": 3, "ट्रिपल": 3}
_HOMOGLYPH_TABLE = str.maketrans("oli", "011")

_NUMBER_WORD = "|".join(sorted(_DIGITS_BY_WORD, key=len, reverse=True))
_REPEAT_WORD = "|".join(_REPEAT_COUNTS)
_NUMERAL = f"(?:{WORD_START}[oli])?[0-9](?:[oli]{{0,3}}[0-9])*(?:[ol]{{1,3}}{WORD_END})?"
_TOKEN_PATTERN = re.compile(
    # The "five" of "98450 and last five 12763" is a length, not a digit.
    r"(?P<length>(?:first|last|next|baa?ki) (?:[345]|three|four|five|paa?nch)\b)"
    f"|(?P<numeral>(?:(?P<repeat>{_REPEAT_WORD}) ?)?(?P<digits>{_NUMERAL}))"
    # Number words must fill a whole word: "nineeight" does, "often" does not.
    f"|{WORD_START}(?={LETTER})"
    f"(?:[ -]?(?:(?:{_REPEAT_WORD})[ -]?)?(?:{_NUMBER_WORD})){{1,30}}{WORD_END}"
)
_SPELLED_GROUP_PATTERN = re.compile(
    f"(?P<tens>{'|'.join(_TENS_WORDS)})[ -]?"
    "(?P<unit>one|two|three|four|five|six|seven|eight|nine)(?!t?y|t?een)"
    f"|(?:(?P<repeat>{_REPEAT_WORD})[ -]?)?(?P<word>{_NUMBER_WORD})"
)

_MAX_SEPARATOR_LENGTH = 30
_SYMBOL_SEPARATOR_PATTERN = re.compile(r"\s*+(?:(?![=×÷−^%₹$])[\W_]){0,5}")
_WORD_SEPARATOR_PATTERN = re.compile(rf"(?:{LETTER}|[\s0-9,.:-])+")
_MIN_SPLIT_GROUP_LENGTH = 3


class DigitGroup(NamedTuple):
    digits: str
    start: int
    end: int
    is_spelled: bool


def find_digit_runs(text: str) -> Iterator[list[DigitGroup]]:
    """Yield each maximal run of adjacent digit groups in the normalized `text`."""
    run: list[DigitGroup] = []
    for group in _find_digit_groups(text):
        if run and not _are_adjacent(text, run[-1], group):
            yield run
            run = []
        run.append(group)
    if run:
        yield run


def _find_digit_groups(text: str) -> Iterator[DigitGroup]:
    for token in _TOKEN_PATTERN.finditer(text):
        if token["length"]:
            continue
        if token["numeral"]:
            digits = _expand_repeat(token["digits"].translate(_HOMOGLYPH_TABLE), token["repeat"])
            yield DigitGroup(digits, *token.span(), is_spelled=bool(token["repeat"]))
            continue
        for match in _SPELLED_GROUP_PATTERN.finditer(text, *token.span()):
            if match["tens"]:
                digits = _DIGITS_BY_WORD[match["tens"]][0] + _DIGITS_BY_WORD[match["unit"]]
            else:
                digits = _expand_repeat(_DIGITS_BY_WORD[match["word"]], match["repeat"])
            yield DigitGroup(digits, *match.span(), is_spelled=True)


def _expand_repeat(digits: str, repeat_word: str | None) -> str:
    return digits[0] * _REPEAT_COUNTS[repeat_word] + digits[1:] if repeat_word else digits


def _are_adjacent(text: str, left: DigitGroup, right: DigitGroup) -> bool:
    separator = text[left.end : right.start]
    if _SYMBOL_SEPARATOR_PATTERN.fullmatch(separator):
        return True
    # Words join only long groups ("98450 then 12763"): any word problem has short ones.
    return (
        min(len(left.digits), len(right.digits)) >= _MIN_SPLIT_GROUP_LENGTH
        and len(separator) <= _MAX_SEPARATOR_LENGTH
        and _WORD_SEPARATOR_PATTERN.fullmatch(separator) is not None
    )
