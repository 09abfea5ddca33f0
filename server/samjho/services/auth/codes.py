import hmac
import secrets
from datetime import datetime, timedelta

from pydantic import SecretStr
from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from samjho.core.errors import InvalidInputError
from samjho.core.mailer import Email
from samjho.core.tokens import compute_keyed_hash
from samjho.models.auth import SignInCode
from samjho.schemas.auth import SignInResponse, VerifyRequest
from samjho.services.auth.sessions import create_auth_session, get_or_create_user
from samjho.services.rate_limits import RateLimit, enforce_rate_limit

CODE_LENGTH = 6
CODE_LIFETIME_MINUTES = 10
MAX_ATTEMPT_COUNT = 5

RESEND_LIMIT = RateLimit(
    SignInCode.email,
    SignInCode.created_at,
    max_count=1,
    window=timedelta(seconds=30),
    message="We just sent you a code. Wait 30 seconds before asking for another.",
)
EMAIL_LIMIT = RateLimit(
    SignInCode.email,
    SignInCode.created_at,
    max_count=5,
    window=timedelta(hours=1),
    message="That’s too many codes for this email. Try again in an hour.",
)
CLIENT_ADDRESS_LIMIT = RateLimit(
    SignInCode.client_address,
    SignInCode.created_at,
    max_count=300,
    window=timedelta(hours=1),
    message="That’s too many codes from this network. Try again later.",
)


def create_code(
    session: Session, email: str, client_address: str, secret: SecretStr, now: datetime
) -> tuple[str, Email]:
    """Return the new code's id and the email that carries it. Raises `RateLimitError`."""
    enforce_rate_limit(session, EMAIL_LIMIT, email, now)
    enforce_rate_limit(session, RESEND_LIMIT, email, now)
    enforce_rate_limit(session, CLIENT_ADDRESS_LIMIT, client_address, now)
    code = str(secrets.randbelow(10**CODE_LENGTH)).zfill(CODE_LENGTH)
    sign_in_code = SignInCode(
        email=email,
        client_address=client_address,
        code_hash=_hash_code(email, code, secret),
        created_at=now,
    )
    session.add(sign_in_code)
    session.flush()
    return sign_in_code.id, _build_code_email(email, code)


def delete_code(session: Session, code_id: str) -> None:
    session.execute(delete(SignInCode).filter_by(id=code_id))


def delete_expired_codes(session: Session, now: datetime) -> None:
    """Delete the codes that no rate limit counts any more."""
    session.execute(delete(SignInCode).where(SignInCode.created_at <= now - EMAIL_LIMIT.window))


def verify_code(
    session: Session, request: VerifyRequest, secret: SecretStr, now: datetime
) -> SignInResponse | InvalidInputError:
    """Exchange the newest code of `request.email` for a token.

    A refusal is returned instead of raised, so that the failed attempt is committed.
    """
    code = session.scalar(
        select(SignInCode).filter_by(email=request.email).order_by(SignInCode.id.desc()).limit(1)
    )
    lifetime = timedelta(minutes=CODE_LIFETIME_MINUTES)
    if code is None or code.used_at is not None or now >= code.created_at + lifetime:
        return _build_refusal("code_expired", "That code has expired. Ask for a new one.")
    if code.failed_attempt_count >= MAX_ATTEMPT_COUNT:
        return _build_refusal("too_many_attempts", "Too many wrong tries. Ask for a new code.")
    if not hmac.compare_digest(code.code_hash, _hash_code(request.email, request.code, secret)):
        code.failed_attempt_count += 1
        hint = _describe_remaining_attempts(MAX_ATTEMPT_COUNT - code.failed_attempt_count)
        return _build_refusal("wrong_code", f"That code isn’t right. {hint}")
    code.used_at = now
    user = get_or_create_user(session, request.email, secret, now)
    return create_auth_session(session, user, secret, now)


def _hash_code(email: str, code: str, secret: SecretStr) -> str:
    return compute_keyed_hash(f"{email}:{code}", secret)


def _build_refusal(error_code: str, message: str) -> InvalidInputError:
    return InvalidInputError(error_code, message, field="code")


def _describe_remaining_attempts(count: int) -> str:
    if count == 0:
        return "Ask for a new one."
    return "1 try left." if count == 1 else f"{count} tries left."


def _build_code_email(recipient: str, code: str) -> Email:
    return Email(
        recipient,
        subject=f"{code} is your Samjho code",
        body=(
            f"Your Samjho sign-in code is {code}.\n\n"
            f"It works once, for {CODE_LIFETIME_MINUTES} minutes. Do not share it with anyone.\n"
            "If you did not ask for it, you can ignore this email.\n"
        ),
    )
