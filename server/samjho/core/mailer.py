import asyncio
import logging
from dataclasses import dataclass
from email.message import EmailMessage
from email.utils import formatdate, make_msgid
from typing import Protocol

import aiosmtplib

from samjho.core.errors import ServiceUnavailableError
from samjho.core.settings import Settings

# Below the app's 15 s request timeout, so that the app receives the 503.
SMTP_TIMEOUT_SECONDS = 10

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class Email:
    recipient: str
    subject: str
    body: str


class EmailDeliveryError(ServiceUnavailableError):
    def __init__(self) -> None:
        super().__init__("email_unavailable", "We couldn’t send the email. Try again in a minute.")


class Mailer(Protocol):
    async def send_email(self, email: Email) -> None:
        """Raises `EmailDeliveryError` if `email` was not accepted for delivery."""


class SmtpMailer:
    def __init__(self, settings: Settings) -> None:
        self._settings = settings

    async def send_email(self, email: Email) -> None:
        settings = self._settings
        password = settings.smtp_password
        try:
            # The `timeout` parameter of aiosmtplib applies to each command, not to the delivery.
            async with asyncio.timeout(SMTP_TIMEOUT_SECONDS):
                await aiosmtplib.send(
                    self._build_message(email),
                    hostname=settings.smtp_host,
                    port=settings.smtp_port,
                    username=settings.smtp_username,
                    password=password.get_secret_value() if password else None,
                    use_tls=settings.smtp_security == "tls",
                    start_tls=settings.smtp_security == "starttls",
                )
        except (aiosmtplib.SMTPException, OSError) as error:
            logger.error(
                "SMTP delivery via %s failed: %s", settings.smtp_host, type(error).__name__
            )
            raise EmailDeliveryError from error

    def _build_message(self, email: Email) -> EmailMessage:
        message = EmailMessage()
        message["From"] = self._settings.mail_from
        message["To"] = email.recipient
        message["Subject"] = email.subject
        message["Date"] = formatdate()
        message["Message-ID"] = make_msgid(domain=self._settings.smtp_host)
        message.set_content(email.body)
        return message
