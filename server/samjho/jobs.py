"""Idempotent sweeps over due rows. They run at startup and then every minute."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from anyio import to_thread
from apscheduler.schedulers.asyncio import AsyncIOScheduler

from samjho.core.clock import get_system_time
from samjho.core.context import AppContext
from samjho.core.mailer import EmailDeliveryError
from samjho.services.account_deletion import complete_console_deletions
from samjho.services.auth.codes import delete_expired_codes
from samjho.services.auth.sessions import delete_expired_auth_sessions
from samjho.services.doubts.expiry import release_expired_claims, warn_about_expiring_claims
from samjho.services.emails import list_due_emails, mark_email_sent
from samjho.services.homework.reminders import send_due_reminders
from samjho.services.media.removal import hide_expired_media, mark_media_removed
from samjho.services.moderation.account_status import apply_status_changes

JOB_INTERVAL_SECONDS = 60

SWEEPS = [
    apply_status_changes,
    release_expired_claims,
    warn_about_expiring_claims,
    send_due_reminders,
    delete_expired_codes,
    delete_expired_auth_sessions,
]


@asynccontextmanager
async def schedule_jobs(context: AppContext) -> AsyncIterator[None]:
    """Run the jobs while the context is open. Overdue sweeps finish before it is entered."""
    await run_sweeps(context)
    scheduler = AsyncIOScheduler(timezone="UTC", job_defaults={"misfire_grace_time": None})
    scheduler.add_job(run_sweeps, "interval", [context], seconds=JOB_INTERVAL_SECONDS)
    for job in (remove_expired_media, send_due_emails):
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


async def run_all_jobs(context: AppContext) -> None:
    await run_sweeps(context)
    await remove_expired_media(context)
    await send_due_emails(context)


async def run_sweeps(context: AppContext) -> None:
    await context.database.run_write_transaction(
        complete_console_deletions, context.settings.token_secret, context.clock()
    )
    for sweep in SWEEPS:
        await context.database.run_write_transaction(sweep, context.clock())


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
