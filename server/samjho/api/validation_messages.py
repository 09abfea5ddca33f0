from collections.abc import Mapping
from typing import Any

# Keyed by Pydantic error type. No message echoes the input, which may not be valid Unicode.
VALIDATION_MESSAGES = {
    "missing": "This is required.",
    "string_too_short": "This can’t be empty.",
    "string_too_long": "Use at most {max_length:,} characters.",
    "string_unicode": "This has a broken character. Delete it and try again.",
    "too_short": "Add at least {min_length}.",
    "too_long": "Add at most {max_length}.",
    "greater_than_equal": "This must be {ge} or more.",
    "less_than_equal": "This must be {le} or less.",
    "int_type": "This must be a whole number.",
    "enum": "Choose {expected}.",
    "literal_error": "Choose {expected}.",
    "union_tag_invalid": "Choose one of {expected_tags}.",
    "timezone_aware": "This time needs a time zone.",
    "json_invalid": "The request isn’t valid JSON.",
    "value_error": "{error}",
}
DEFAULT_VALIDATION_MESSAGE = "This isn’t valid."


def describe_validation_issue(issue: Mapping[str, Any]) -> str:
    template = VALIDATION_MESSAGES.get(issue["type"], DEFAULT_VALIDATION_MESSAGE)
    return template.format_map(issue.get("ctx", {}))
