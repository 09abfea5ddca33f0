from collections.abc import Mapping
from typing import Any

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from pydantic.alias_generators import to_snake
from starlette.exceptions import HTTPException

from samjho.core.errors import ApiError
from samjho.schemas.base import ErrorResponse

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

HTTP_ERRORS = {
    404: ErrorResponse(code="not_found", message="We couldn’t find that."),
    405: ErrorResponse(code="method_not_allowed", message="That isn’t possible here."),
    413: ErrorResponse(code="body_too_large", message="That’s too large to send."),
}
DEFAULT_HTTP_ERROR = ErrorResponse(code="bad_request", message="We couldn’t read that request.")


def register_error_handlers(app: FastAPI) -> None:
    """Give every refusal the `ErrorResponse` shape."""

    @app.exception_handler(ApiError)
    async def handle_api_error(_: Request, error: ApiError) -> JSONResponse:
        body = ErrorResponse(
            code=error.code, message=error.message, field_errors=error.field_errors
        )
        return JSONResponse(body.model_dump(), error.status_code, error.headers)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(_: Request, error: RequestValidationError) -> JSONResponse:
        field_errors = {_get_field(issue): _describe_issue(issue) for issue in error.errors()}
        field, cause = next(iter(field_errors.items()))
        message = f"{to_snake(field).replace('_', ' ').capitalize()}: {cause}"
        body = ErrorResponse(code="invalid_input", message=message, field_errors=field_errors)
        return JSONResponse(body.model_dump(), 422)

    @app.exception_handler(HTTPException)
    async def handle_http_error(_: Request, error: HTTPException) -> JSONResponse:
        body = HTTP_ERRORS.get(error.status_code, DEFAULT_HTTP_ERROR)
        return JSONResponse(body.model_dump(), error.status_code, error.headers)


def _get_field(issue: Mapping[str, Any]) -> str:
    """Return the innermost field name of the location, skipping list indexes."""
    return next(part for part in reversed(issue["loc"]) if isinstance(part, str))


def _describe_issue(issue: Mapping[str, Any]) -> str:
    template = VALIDATION_MESSAGES.get(issue["type"], DEFAULT_VALIDATION_MESSAGE)
    return template.format_map(issue.get("ctx", {}))
