"""Finds email addresses. A rule with an ambiguous at sign has a stricter domain or username."""

import re
from collections.abc import Iterator

from samjho.services.masking.text import WORD_END, Span, build_word_pattern

# Every repetition is bounded, so the cost per start index is constant.
_GAP = r"\s{0,3}+"
_OPEN = rf"[(\[{{<_*-]{_GAP}"
_CLOSE = rf"{_GAP}[)\]}}>_*-]"

_DOT_WORD = build_word_pattern("dot d0t डॉट डाट")
_SPELLED_DOT = rf"{_GAP}(?:{_OPEN}(?:{_DOT_WORD}|\.){_CLOSE}|{_DOT_WORD}){_GAP}"
_DOT = rf"(?:{_SPELLED_DOT}|\.| \. ?|[.,] ?(?=com|org|net|edu))"
_LOOSE_DOT = rf"(?:{_SPELLED_DOT}|{_GAP}(?:[.,]{{1,2}}|dot)?{_GAP})"

_AT_THE_RATE = r"(?:at[ -]?(?:(?:the|da|d)[ -]?)?rate(?: of)?|[एऐ]ट ?(?:द |दी )?रेट)"
_AT_SIGN = rf"{_GAP}(?:@{{1,2}}|{_OPEN}(?:@|{_AT_THE_RATE}|at){_CLOSE}|{_AT_THE_RATE}){_GAP}"
_AT_WORD = rf"{_GAP}{build_word_pattern('at एट ऐट')}{_GAP}"

_PROVIDER = (
    "(?:g[ -]?mail|gmial|gamil|gmai|googlemail|yahoo|ymail|hotmail|outlook|rediff(?:mail)?|icloud"
    "|protonmail|zoho(?:mail)?|जी ?मेल|याहू|हॉटमेल|आउटलुक)"
)
_GENERIC_SUFFIX = "com|org|net|edu|gov|co|ac|कॉम"
_SUFFIX = f"(?:{_GENERIC_SUFFIX}|in|io|me|uk|info|इन|को){WORD_END}(?!@)"
# "in" and "me" are also words, so they extend a provider only after a dot.
_PROVIDER_SUFFIX = f"(?:{_LOOSE_DOT}(?:{_GENERIC_SUFFIX}){WORD_END}|{_DOT}{_SUFFIX}){{1,2}}"
_LABEL = "[a-z0-9][a-z0-9-]{0,62}+"
_HOST = f"{_LABEL}(?:{_DOT}{_LABEL}){{0,3}}"

_NAME_CHARACTER = r"[a-z0-9\u0900-\u0963_.+%-]"
_NAME_START = f"(?<!{_NAME_CHARACTER})"
_NAME_JOINER = f"(?:{_SPELLED_DOT}| (?:underscore|dash|hyphen|[._]) | (?=[0-9]{{2,4}}[ @]))"
_LOCAL_PART = (
    f"{_NAME_START}(?:{_NAME_CHARACTER}{{1,64}}+{_NAME_JOINER}){{0,3}}{_NAME_CHARACTER}{{1,64}}"
)
# A digit, dot or underscore after letters distinguishes a username from a word.
_IS_USERNAME = r"(?=[a-z]{3,30}+[0-9]|[a-z]{1,30}+[._][a-z0-9])"
_MAIL_LABEL = r"(?:(?: (?:id|address|is|hai|me|on|pe)){1,3} ?[:=-]? | ?[:=-] ?| )"

_RULES = (
    # riya@school.example, but not "pens@rs.twelve" or "gas@stp.find"
    rf"(?P<address>{_LOCAL_PART}@(?!(?:rs|stp|ntp)\.|[0-9]+\.)(?:{_LABEL}\.){{1,5}}[a-z]{{2,24}})",
    # riya [at] school [dot] org
    f"(?P<address>{_LOCAL_PART}{_AT_SIGN}(?!rs\\b|[0-9.]+ ?\\. ?in){_HOST}{_DOT}{_SUFFIX})",
    # riya @ gmail
    f"(?P<address>{_LOCAL_PART}{_AT_SIGN}{_PROVIDER}(?:{_PROVIDER_SUFFIX}|{WORD_END}))",
    # riya at gmail com
    f"(?P<address>{_LOCAL_PART}{_AT_WORD}{_PROVIDER}{_PROVIDER_SUFFIX})",
    # riyaatgmaildotcom, riya#gmail.com
    f"(?P<address>{_LOCAL_PART}(?:at|[#*&]){_PROVIDER}{_PROVIDER_SUFFIX})",
    # riya gmail dot com, but not "open gmail.com"
    f"(?P<address>(?!at ){_LOCAL_PART} {_PROVIDER}(?={_SPELLED_DOT}){_PROVIDER_SUFFIX})",
    # r i y a @ g m a i l . c o m
    rf"(?P<address>\b(?:[a-z0-9._] ){{3,40}}(?:@|at) ?(?:(?:[a-z] ){{3,20}}(?:\.|dot) "
    rf"(?:c ?o ?m|i ?n)\b|{_PROVIDER}{_PROVIDER_SUFFIX}))",
    # riya at school dot org, but not "look at the dot in the figure"
    f"(?P<address>{_LOCAL_PART}{_AT_WORD}(?!(?:the|a|this|that|each) ){_HOST}"
    f"{_SPELLED_DOT}(?!in (?:the|fig)){_SUFFIX})",
    # riya2010 at school.org, but not "available at ncert.nic.in"
    f"(?P<address>{_IS_USERNAME}{_LOCAL_PART}{_AT_WORD}{_HOST}{_DOT}{_SUFFIX})",
    # riya2010 gmail com
    f"(?P<address>{_IS_USERNAME}{_LOCAL_PART}(?:{_AT_WORD}| on |[ #*]{{0,3}}){_PROVIDER}"
    f"(?:{_PROVIDER_SUFFIX}|{WORD_END}))",
    # mail id is riya at school.org
    f"mail{_MAIL_LABEL}(?!me )(?P<address>{_LOCAL_PART}{_AT_WORD}{_HOST}{_DOT}{_SUFFIX})",
    # gmail id is riya2010
    f"{_PROVIDER}{_MAIL_LABEL}(?P<address>{_IS_USERNAME}[a-z0-9_.]{{1,63}}[a-z0-9])",
)
_RULE_PATTERNS = [re.compile(rule) for rule in _RULES]
# Every rule needs one of these, and most messages have none.
_PREFILTER_PATTERN = re.compile(
    rf"@|{_PROVIDER}|{_DOT_WORD}|[.,](?:{_CLOSE})?{_GAP}(?:{_SUFFIX}|c o m|i n)"
)


def find_email_addresses(text: str) -> Iterator[Span]:
    """Yield the span of each email address in the normalized `text`. Spans may overlap."""
    if not _PREFILTER_PATTERN.search(text):
        return
    for pattern in _RULE_PATTERNS:
        for match in pattern.finditer(text):
            yield match.span("address")
