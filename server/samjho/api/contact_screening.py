from datetime import datetime

from anyio import to_thread

from samjho.core.database import Database
from samjho.services.masking import has_contact_details
from samjho.services.reports import ReportedContent, create_contact_details_report


async def report_contact_details(
    database: Database, content: ReportedContent, now: datetime
) -> None:
    """Report schoolwork, which is never masked, if it holds a phone number or email address."""
    if await to_thread.run_sync(has_contact_details, content.text):
        await database.run_write_transaction(create_contact_details_report, content, now)
