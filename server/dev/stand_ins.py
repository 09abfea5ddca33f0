import re

from samjho.core.google import GoogleIdentity
from samjho.core.mailer import Email


class ConsoleMailer:
    """Prints emails, and remembers sign-in codes for the dev panel."""

    def __init__(self) -> None:
        self.codes_by_email: dict[str, str] = {}

    async def send_email(self, email: Email) -> None:
        print(f"\nEmail to {email.recipient}: {email.subject}\n{email.body}", flush=True)
        if code := re.match(r"\d+", email.subject):
            # Re-inserted, so that the newest code is always last.
            self.codes_by_email.pop(email.recipient, None)
            self.codes_by_email[email.recipient] = code.group()


class StandInGoogleVerifier:
    """Accepts the app's Google stand-in, whose ID token is an email address."""

    async def verify_token(self, id_token: str) -> GoogleIdentity:
        return GoogleIdentity(google_id=id_token, email=id_token)
