import unicodedata
from typing import Annotated

from email_validator import EmailNotValidError, validate_email
from pydantic import AfterValidator, Field

from samjho.core.text import remove_invisible_characters
from samjho.schemas.base import ApiModel
from samjho.schemas.users import UserResponse

MAX_EMAIL_LENGTH = 254
MAX_PASTED_CODE_LENGTH = 32
MAX_TOKEN_LENGTH = 4096


def normalize_code(code: str) -> str:
    """Drop the separators of a pasted `code` and convert digits of any script to ASCII."""
    return "".join(str(unicodedata.decimal(char)) for char in code if char.isdecimal())


def normalize_email(address: str) -> str:
    address = remove_invisible_characters(address).strip()
    try:
        return validate_email(address, check_deliverability=False).normalized.lower()
    except EmailNotValidError as error:
        raise ValueError("Enter an email address like you@example.com.") from error


EmailAddress = Annotated[str, Field(max_length=MAX_EMAIL_LENGTH), AfterValidator(normalize_email)]


class CodeRequest(ApiModel):
    email: EmailAddress


class VerifyRequest(ApiModel):
    email: EmailAddress
    code: Annotated[str, Field(max_length=MAX_PASTED_CODE_LENGTH), AfterValidator(normalize_code)]


class GoogleSignInRequest(ApiModel):
    id_token: str = Field(min_length=1, max_length=MAX_TOKEN_LENGTH)


class SignInResponse(ApiModel):
    token: str
    user: UserResponse
