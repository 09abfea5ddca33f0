"""Idempotent sweeps over due rows. They run at startup and then every minute."""

import logging
from collections.abc import AsyncIterator, Callable
from contextlib import asynccontextmanager
from datetime import datetime

from anyio import to_thread
from apscheduler.schedulers.asyncio import AsyncIOScheduler
from sqlalchemy.orm import Session

from samjho.core.clock import get_system_time
from samjho.core.context import AppContext
from samjho.core.errors import ServiceUnavailableError
from samjho.core.mailer import EmailDeliveryError
from samjho.core.settings import Settings
from samjho.services.account_deletion import complete_console_deletions
from samjho.services.auth.codes import delete_expired_codes
from samjho.services.auth.sessions import delete_expired_auth_sessions
from samjho.services.doubts.expiry import release_expired_claims, warn_about_expiring_claims
from samjho.services.emails import list_due_emails, mark_email_sent
from samjho.services.homework.reminders import send_due_reminders
from samjho.services.media.removal import hide_expired_media, mark_media_removed
from samjho.services.moderation.account_status import apply_status_changes

JOB_INTERVAL_SECONDS = 60

Sweep = Callable[[Session, datetime], None]

logger = logging.getLogger(__name__)


@asynccontextmanager
async def schedule_jobs(context: AppContext) -> AsyncIterator[None]:
    """Run the jobs while the context is open. Overdue sweeps finish before it is entered."""
    await run_sweeps(context)
    scheduler = AsyncIOScheduler(timezone="UTC", job_defaults={"misfire_grace_time": None})
    scheduler.add_job(run_sweeps, "interval", [context], seconds=JOB_INTERVAL_SECONDS)
    for job in BACKGROUND_JOBS:
        scheduler.add_job(
            job,
            "interval",
            [context],
            seconds=JOB_INTERVAL_SECONDS,
            next_run_time=get_system_time(),
        )
    scheduler.start()
    yield
    scheduler.shutdown()


async def run_sweeps(context: AppContext) -> None:
    """Run each sweep in its own transaction. The rows of a failed one are due at the next run."""
    for name, sweep in build_sweeps(context.settings).items():
        try:
            await context.database.run_write_transaction(sweep, context.clock())
        except ServiceUnavailableError:
            # Each later sweep would wait for the same lock and delay startup.
            logger.warning("Database unavailable; sweeps postponed from %s", name)
            return
        except Exception:
            logger.exception("Sweep %s failed", name)


def build_sweeps(settings: Settings) -> dict[str, Sweep]:
    """Return the sweeps by name, in the order in which they run."""
    return {
        "complete_console_deletions": lambda session, now: complete_console_deletions(
            session, settings.token_secret, now
        ),
        "apply_status_changes": apply_status_changes,
        "release_expired_claims": release_expired_claims,
        "warn_about_expiring_claims": warn_about_expiring_claims,
        "send_due_reminders": send_due_reminders,
        "delete_expired_codes": delete_expired_codes,
        "delete_expired_auth_sessions": delete_expired_auth_sessions,
    }


async def remove_expired_media(context: AppContext) -> None:
    media_ids = await context.database.run_write_transaction(hide_expired_media, context.clock())
    for media_id in media_ids:
        await to_thread.run_sync(context.file_storage.delete_files, media_id)
    await context.database.run_write_transaction(mark_media_removed, media_ids, context.clock())


async def send_due_emails(context: AppContext) -> None:
    due_emails = await context.database.run_read_transaction(
        list_due_emails, context.settings.admin_email, context.clock()
    )
    for due_email in due_emails:
        try:
            await context.mailer.send_email(due_email.email)
        except EmailDeliveryError:
            # The mailer has logged the cause, and the email is still due at the next run.
            continue
        await context.database.run_write_transaction(mark_email_sent, due_email)


# These wait for the disk or for SMTP, so startup does not wait for them.
BACKGROUND_JOBS = (remove_expired_media, send_due_emails)
