import re
from datetime import UTC, datetime, timedelta

from samjho.core.mailer import EmailDeliveryError


class FakeClock:
    def __init__(self):
        self.now = datetime(2027, 1, 13, 9, 0, tzinfo=UTC)

    def __call__(self):
        return self.now

    def advance(self, **duration):
        self.now += timedelta(**duration)


class FakeMailer:
    def __init__(self):
        self.emails = []
        self.is_available = True

    async def send_email(self, email):
        if not self.is_available:
            raise EmailDeliveryError
        self.emails.append(email)

    def list_emails(self, recipient):
        return [email for email in self.emails if email.recipient == recipient]

    def pop_code(self):
        email = next(email for email in reversed(self.emails) if "code" in email.subject)
        self.emails.remove(email)
        return re.search(r"\d{6}", email.body).group()
