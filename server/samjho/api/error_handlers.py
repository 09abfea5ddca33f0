import logging
from collections.abc import Mapping
from typing import Any

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from pydantic.alias_generators import to_snake
from starlette.exceptions import HTTPException

from samjho.api.validation_messages import describe_validation_issue
from samjho.core.errors import ApiError
from samjho.schemas.base import ErrorResponse

HTTP_ERRORS = {
    404: ErrorResponse(code="not_found", message="We couldn’t find that."),
    405: ErrorResponse(code="method_not_allowed", message="That isn’t possible here."),
    413: ErrorResponse(code="body_too_large", message="That’s too large to send."),
}
DEFAULT_HTTP_ERROR = ErrorResponse(code="bad_request", message="We couldn’t read that request.")
STORAGE_ERROR = ErrorResponse(
    code="storage_unavailable", message="We couldn’t save that file. Try again later."
)

logger = logging.getLogger(__name__)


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
        field_errors = {
            _get_field(issue): describe_validation_issue(issue) for issue in error.errors()
        }
        field, cause = next(iter(field_errors.items()))
        message = f"{to_snake(field).replace('_', ' ').capitalize()}: {cause}"
        body = ErrorResponse(code="invalid_input", message=message, field_errors=field_errors)
        return JSONResponse(body.model_dump(), 422)

    @app.exception_handler(OSError)
    async def handle_storage_error(_: Request, error: OSError) -> JSONResponse:
        logger.error("File storage failed: %s", error)
        return JSONResponse(STORAGE_ERROR.model_dump(), 503)

    @app.exception_handler(HTTPException)
    async def handle_http_error(request: Request, error: HTTPException) -> JSONResponse:
        # FastAPI reports a failure to spool an upload as a 400, which the app would not retry.
        if isinstance(error.__cause__, OSError):
            return await handle_storage_error(request, error.__cause__)
        body = HTTP_ERRORS.get(error.status_code, DEFAULT_HTTP_ERROR)
        return JSONResponse(body.model_dump(), error.status_code, error.headers)


def _get_field(issue: Mapping[str, Any]) -> str:
    """Return the innermost field name of the location, skipping list indexes."""
    return next(part for part in reversed(issue["loc"]) if isinstance(part, str))
