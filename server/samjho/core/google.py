from dataclasses import dataclass
from functools import partial
from typing import Protocol

import requests
from anyio import to_thread
from cachecontrol import CacheControl
from google.auth.exceptions import GoogleAuthError, TransportError
from google.auth.transport.requests import Request
from google.oauth2.id_token import verify_oauth2_token

from samjho.core.errors import ServiceUnavailableError, UnauthorizedError

CERTIFICATE_TIMEOUT_SECONDS = 5
CLOCK_SKEW_SECONDS = 10


@dataclass(frozen=True)
class GoogleIdentity:
    google_id: str
    email: str


class InvalidGoogleTokenError(UnauthorizedError):
    def __init__(self) -> None:
        super().__init__("invalid_google_token", "Google sign-in didn’t work. Use your email.")


class GoogleVerifier(Protocol):
    async def verify_token(self, id_token: str) -> GoogleIdentity:
        """Raises `InvalidGoogleTokenError`, or `ServiceUnavailableError` if Google is down."""


class GoogleTokenVerifier:
    """Checks the signature, audience, issuer, expiry and verified email of an ID token."""

    def __init__(self, client_ids: list[str]) -> None:
        self._client_ids = client_ids
        request = Request(CacheControl(requests.Session()))
        self._transport = partial(request, timeout=CERTIFICATE_TIMEOUT_SECONDS)

    async def verify_token(self, id_token: str) -> GoogleIdentity:
        if not self._client_ids:
            raise InvalidGoogleTokenError
        try:
            claims = await to_thread.run_sync(
                verify_oauth2_token, id_token, self._transport, self._client_ids, CLOCK_SKEW_SECONDS
            )
        except TransportError as error:
            raise ServiceUnavailableError(
                "google_unavailable", "We couldn’t reach Google. Try again or use your email."
            ) from error
        except (GoogleAuthError, ValueError) as error:
            raise InvalidGoogleTokenError from error
        if claims.get("email_verified") is not True:
            raise InvalidGoogleTokenError
        return GoogleIdentity(claims["sub"], claims["email"].lower())
