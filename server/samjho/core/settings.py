from pathlib import Path
from typing import Annotated, Literal

from pydantic import BeforeValidator, Field, SecretStr
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict

ENVIRONMENT_PREFIX = "SAMJHO_"
MIN_TOKEN_SECRET_LENGTH = 32


def split_comma_separated(value: str | list[str]) -> list[str]:
    return value.replace(",", " ").split() if isinstance(value, str) else value


CommaSeparatedList = Annotated[list[str], NoDecode, BeforeValidator(split_comma_separated)]


class DatabaseSettings(BaseSettings):
    """The subset of `Settings` that migrations need."""

    model_config = SettingsConfigDict(
        env_prefix=ENVIRONMENT_PREFIX, env_ignore_empty=True, extra="ignore"
    )

    database_url: str = "sqlite:///data/samjho.db"


class Settings(DatabaseSettings):
    host: str = "127.0.0.1"
    port: int = 8000
    media_directory: Path = Path("data/media")
    token_secret: SecretStr = Field(min_length=MIN_TOKEN_SECRET_LENGTH)
    smtp_host: str
    smtp_port: int = 587
    smtp_security: Literal["tls", "starttls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    mail_from: str = "Samjho <no-reply@localhost>"
    admin_email: str | None = None
    google_client_ids: CommaSeparatedList = Field(default_factory=list)
    messages_per_minute: int = Field(default=60, ge=1)
    trusted_proxies: CommaSeparatedList = Field(default=["127.0.0.1", "::1"])
