"""Classifies the text around a number as evidence of a phone number or of maths."""

import re
from enum import IntEnum

from samjho.services.masking.text import build_word_pattern

# Fixed-size windows keep the cost per number constant.
_NEARBY_CHARACTER_COUNT = 60
_ADJACENT_CHARACTER_COUNT = 32

_OWNER = build_word_pattern("my mera meri mere apna hamara his her new naya मेरा मेरे अपना नया")
_RELATIVE = build_word_pattern("mom mummy mother papa dad father bhai didi ghar मम्मी पापा घर")
_NUMBER_NOUN = build_word_pattern("number numbr num no nmbr nmber nambar नंबर नम्बर")
_PHONE_TERM = build_word_pattern(r"""
    call? kall phone fone? ph phn mob mobile contact tel telephone landline dial sim sms msg
    message wh?a?ts?\s?a?pp? wa wp telegram paytm gpay phonepe jio airtel
    (?:text|ping|ring|reach|dm)\sme baat\skar[a-z]* कॉल फोन मोबाइल संपर्क मैसेज सिम
    व्हाट्स\S{2,3} वॉट्स\S{2,3} बात\sकर\S{0,3}
""")
_CONTACT_TERM = (
    f"(?:{_PHONE_TERM}|[📞📱📲☎]|(?:{_OWNER}|{_RELATIVE}(?:'s| ka| का)?) {_NUMBER_NOUN})"
)
_SHARING_TERM = build_word_pattern(r"""
    save note\s(?:it|down|kar[a-z]*) likh\sl[oe] try\skar[a-z]* mera\sh(?:ai)? mine
    number\s(?:is|hai) [0-9]\s?pm baje सेव नोट लिख\sलो मेरा\sहै
""")
_FILLER = build_word_pattern("""
    me us on at to is it sir mam maam pls plz please number num no kar karo karna kijiye pe par
    hai h ye नंबर करो करें है पर
""")
_MATHS_TERM = build_word_pattern(r"""
    divi[sd][a-z]+ multipl[a-z]+ subtract[a-z]* factor[a-z]* primes? remainder quotient hcf lcm
    gcd root sqrt squares? cubes? round(?:ed|ing)? nearest (?:place|face)\svalue in\swords
    (?:standard|expanded)\sform notation numerals? successor predecessor greatest largest smallest
    greater smaller ascending descending binary decimal convert simplify evaluate calculate
    compare estimate express commas (?:international|indian)\ssystem significant palindrome
    (?:sum|number)\sof\s(?:the\s)?digits digits\s(?:of|in) (?:the|many)\sdigits odd\sor even\sor
    population distance speed mass lakhs? crores? [mb]illions? isbn roll\s(?:no|number) guna
    संख्या\S{0,2} अंकों शब्दों गुणा गुणनखंड भाग विभाज्य अभाज्य वर्गमूल घनमूल जनसंख्या स्थानीय आरोही अवरोही
""")
_LIST_TERM = build_word_pattern(r"""
    mean median mode average range variance frequency data observations? sequence series pattern
    next\sterm arrange sort marks scores? runs heights? weights? ages readings values ginti
    माध्य माध्यिका बहुलक औसत आँकड\S{1,3} आंकड\S{1,3} गिनती
""")
_RESULT_TERM = build_word_pattern(
    "answer ans result value total sum product difference area volume energy force got उत्तर"
)
_CURRENCY = build_word_pattern("rs inr rupees? rupaye dollars? रुपये रुपए")
# "h" and "m" are also chat spellings of "hai" and "mein", so "m" counts only as the last word.
_UNIT = build_word_pattern(r"""
    [kcmn]m m(?!\s[a-z]) kg mg grams? ml litres? met(?:re|er)s? [kmg]?hz k?j joules? n(?=\s?m|/|$)
    newtons? watts? volts? pa ev seconds sec years bytes bits atoms molecules people times ways
""")
_OPERATOR = rf"(?:[-+*/x]|[<>](?= )|{build_word_pattern('plus minus into mod')})"
# An operand is neither a second mobile number nor a time of day.
_OPERAND = r"(?<![0-9])(?![6-9][0-9]{4} ?[0-9]{5}(?![0-9]))[0-9]++(?! ?(?:[ap]m|baje|th))"

_LABEL_BEFORE_PATTERN = re.compile(rf"{_CONTACT_TERM}(?:\W*+{_FILLER}){{0,4}}\W*+$")
_MATHS_BEFORE_PATTERN = re.compile(
    rf"(?:[≈×÷^√−₹$]|{_CURRENCY}\.?|{_RESULT_TERM}(?: is| of| hai| ?[:=])?"
    rf"|(?:[0-9)!²³]|\b[a-z]|[0-9] [a-z]+(?= ?=)) ?[=+]|[0-9] [*x]|(?:\b[a-z]|\)) ?[*/]"
    # A hyphen after a short number is punctuation: "class 9 - 9845012763".
    rf"|(?:(?<![0-9] )(?![0-9]{{1,4}} ?-){_OPERAND}|\b[xy]) ?{_OPERATOR})[ (-]*\Z"
    r"|(?:[0-9]\.|[=≈] ?\. ?)\Z"
)
_MATHS_AFTER_PATTERN = re.compile(
    rf"[ )]*(?:[=≈×÷^%−²³]|{_OPERATOR}[ (]*(?:{_OPERAND}|[nxyz]\b|[0-9]+ ?=)"
    rf"|[+*x] [0-9]|{_UNIT}|{_CURRENCY})|\.[0-9]"
)
_RECIPIENT_BEFORE_PATTERN = re.compile(r"(?:send|share|explain|talk) .*\b(?:on|to|at) \Z")
_RECIPIENT_AFTER_PATTERN = re.compile(r" (?:is |इस )?(?:pe|par|pr|पर|पे) .{0,30}(?:bhej|send|भेज)")
_CONTACT_TERM_PATTERN = re.compile(_CONTACT_TERM)
_SHARING_TERM_PATTERN = re.compile(_SHARING_TERM)
_MATHS_TERM_PATTERN = re.compile(_MATHS_TERM)
_LIST_TERM_PATTERN = re.compile(_LIST_TERM)


class Context(IntEnum):
    """Evidence that a number is a phone number, in ascending order."""

    MATHS = 0
    LIST = 1
    NEUTRAL = 2
    CONTACT = 3
    LABELLED = 4


def classify_context(text: str, start: int, end: int) -> Context:
    """Return the context of the number at `text[start:end]`. `text` is normalized."""
    adjacent_start = max(0, start - _ADJACENT_CHARACTER_COUNT)
    if _LABEL_BEFORE_PATTERN.search(text, adjacent_start, start):
        return Context.LABELLED

    window = (max(0, start - _NEARBY_CHARACTER_COUNT), end + _NEARBY_CHARACTER_COUNT)
    is_contact = _CONTACT_TERM_PATTERN.search(text, *window) or _is_recipient(text, start, end)
    if (
        _MATHS_AFTER_PATTERN.match(text, end, end + _ADJACENT_CHARACTER_COUNT)
        or _MATHS_BEFORE_PATTERN.search(text, adjacent_start, start)
        or _MATHS_TERM_PATTERN.search(text, *window)
    ):
        # Conflicting evidence cancels out: "lcm samajh nahi aaya 9845012763 pe call karo".
        return Context.NEUTRAL if is_contact else Context.MATHS
    if _LIST_TERM_PATTERN.search(text, *window):
        return Context.NEUTRAL if is_contact else Context.LIST
    if is_contact or _SHARING_TERM_PATTERN.search(text, *window):
        return Context.CONTACT
    return Context.NEUTRAL


def _is_recipient(text: str, start: int, end: int) -> bool:
    return bool(
        _RECIPIENT_BEFORE_PATTERN.search(text, max(0, start - _NEARBY_CHARACTER_COUNT), start)
        or _RECIPIENT_AFTER_PATTERN.match(text, end)
    )
