import hashlib
import hmac
from dataclasses import dataclass
from datetime import UTC, datetime

import jwt
from pydantic import SecretStr

from samjho.core.errors import InvalidTokenError

ALGORITHM = "HS256"


@dataclass(frozen=True)
class TokenClaims:
    user_id: str
    auth_session_id: str
    expires_at: datetime


def encode_token(claims: TokenClaims, secret: SecretStr) -> str:
    payload = {"sub": claims.user_id, "jti": claims.auth_session_id, "exp": claims.expires_at}
    return jwt.encode(payload, _build_key(secret), ALGORITHM)


def decode_token(token: str, secret: SecretStr, now: datetime) -> TokenClaims:
    """Raises `InvalidTokenError` if `token` is malformed, forged or expired at `now`."""
    try:
        payload = jwt.decode(
            token,
            _build_key(secret),
            algorithms=[ALGORITHM],
            # PyJWT would compare `exp` with the system clock instead of `now`.
            options={"require": ["sub", "jti", "exp"], "verify_exp": False},
        )
    except jwt.InvalidTokenError as error:
        raise InvalidTokenError from error
    expires_at = datetime.fromtimestamp(payload["exp"], UTC)
    if expires_at <= now:
        raise InvalidTokenError
    return TokenClaims(payload["sub"], payload["jti"], expires_at)


def compute_keyed_hash(value: str, secret: SecretStr) -> str:
    return hmac.new(secret.get_secret_value().encode(), value.encode(), hashlib.sha256).hexdigest()


def _build_key(secret: SecretStr) -> jwt.Key:
    return jwt.Key.from_secret(secret.get_secret_value(), ALGORITHM)
