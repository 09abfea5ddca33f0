from datetime import datetime

from anyio import to_thread

from samjho.core.database import Database
from samjho.services.masking import mask_contact_details
from samjho.services.reports import ReportedContent, create_contact_details_report

# Masking ordinary text of this length takes about as long as a switch to a worker thread.
MAX_INLINE_TEXT_LENGTH = 250


async def mask_text(text: str) -> str:
    """Mask contact details, off the event loop if `text` is long."""
    if len(text) <= MAX_INLINE_TEXT_LENGTH:
        return mask_contact_details(text)
    return await to_thread.run_sync(mask_contact_details, text)


async def report_contact_details(
    database: Database, content: ReportedContent, now: datetime
) -> None:
    """Report schoolwork, which is never masked, if it holds a phone number or email address."""
    if await mask_text(content.text) != content.text:
        await database.run_write_transaction(create_contact_details_report, content, now)
