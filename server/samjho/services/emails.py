"""The emails that jobs send. None contains text written by a user."""

from collections import defaultdict
from collections.abc import Iterator
from dataclasses import dataclass
from datetime import datetime, timedelta

from sqlalchemy import Update, exists, select, update
from sqlalchemy.orm import Session

from samjho.core.mailer import Email
from samjho.models.doubts import Doubt
from samjho.models.notifications import Notification, NotificationType
from samjho.models.reports import Report
from samjho.models.users import ExpertStatus, User
from samjho.services.authorization.conditions import is_doubt_in_queue
from samjho.services.notifications.preferences import is_category_enabled

UNREAD_DELAY = timedelta(minutes=10)
# Bounds the retries to an address that keeps refusing mail.
MAX_NOTIFICATION_AGE = timedelta(days=2)
QUEUE_WAIT_THRESHOLD = timedelta(minutes=30)
QUEUE_EMAIL_INTERVAL = timedelta(hours=6)

SUMMARY_LINES = {
    NotificationType.DOUBT_SOLVED: "An expert solved your doubt.",
    NotificationType.DOUBT_REOPENED: "A student reopened a doubt.",
    NotificationType.HOMEWORK_SET: "You have new homework.",
    NotificationType.HOMEWORK_DUE: "Your homework is due soon.",
    NotificationType.HOMEWORK_UPDATED: "Your homework has changed.",
    NotificationType.SUBMISSION_RECEIVED: "A student handed in homework.",
    NotificationType.SUBMISSION_REVIEWED: "Your homework was graded.",
    NotificationType.ACCOUNT_APPROVED: "Your expert account is approved.",
}
USER_FOOTER = "\n\nOpen Samjho to see more. You can turn these emails off in Settings.\n"


@dataclass(frozen=True)
class DueEmail:
    """After `mark_sent_statement` has run, `email` is no longer due."""

    email: Email
    mark_sent_statement: Update


def list_due_emails(session: Session, admin_email: str | None, now: datetime) -> list[DueEmail]:
    due_emails = [*_list_unread_summaries(session, now), *_list_queue_alerts(session, now)]
    if admin_email:
        due_emails += _list_report_alerts(session, admin_email, now)
        due_emails += _list_application_alerts(session, admin_email, now)
    return due_emails


def mark_email_sent(session: Session, due_email: DueEmail) -> None:
    session.execute(due_email.mark_sent_statement)


def _list_unread_summaries(session: Session, now: datetime) -> Iterator[DueEmail]:
    rows = session.execute(
        select(Notification, User)
        .join(User, User.id == Notification.user_id)
        .where(
            Notification.created_at.between(now - MAX_NOTIFICATION_AGE, now - UNREAD_DELAY),
            Notification.type.in_(SUMMARY_LINES),
            Notification.emailed_at.is_(None),
            ~Notification.is_read,
            User.email_notifications_enabled,
        )
    )
    notifications_by_address: defaultdict[str, list[Notification]] = defaultdict(list)
    for notification, user in rows:
        if user.email and user.is_active and is_category_enabled(user, notification.target_type):
            notifications_by_address[user.email].append(notification)
    for address, notifications in notifications_by_address.items():
        lines = sorted({SUMMARY_LINES[notification.type] for notification in notifications})
        ids = [notification.id for notification in notifications]
        yield DueEmail(
            Email(address, "You have news on Samjho", "\n".join(lines) + USER_FOOTER),
            update(Notification).where(Notification.id.in_(ids)).values(emailed_at=now),
        )


def _list_queue_alerts(session: Session, now: datetime) -> Iterator[DueEmail]:
    experts = session.execute(
        select(User.id, User.email).where(
            User.expert_status == ExpertStatus.APPROVED,
            User.email_notifications_enabled,
            User.doubt_notifications_enabled,
            User.queue_emailed_at.is_(None) | (User.queue_emailed_at <= now - QUEUE_EMAIL_INTERVAL),
            exists().where(
                is_doubt_in_queue(User.id), Doubt.created_at <= now - QUEUE_WAIT_THRESHOLD
            ),
        )
    )
    body = f"Doubts in your subjects are waiting for an expert.{USER_FOOTER}"
    for expert in experts:
        yield DueEmail(
            Email(expert.email, "Students are waiting on Samjho", body),
            update(User).filter_by(id=expert.id).values(queue_emailed_at=now),
        )


def _list_report_alerts(session: Session, admin_email: str, now: datetime) -> Iterator[DueEmail]:
    for report in session.scalars(select(Report).filter_by(emailed_at=None)):
        body = (
            f"Reported: {report.target_type}. Reason: {report.reason}.\n\n"
            f"SELECT * FROM open_reports WHERE id = '{report.id}';\n"
        )
        yield DueEmail(
            Email(admin_email, "New report on Samjho", body),
            update(Report).filter_by(id=report.id).values(emailed_at=now),
        )


def _list_application_alerts(
    session: Session, admin_email: str, now: datetime
) -> Iterator[DueEmail]:
    applicant_ids = select(User.id).filter_by(
        expert_status=ExpertStatus.PENDING, application_emailed_at=None, deleted_at=None
    )
    for user_id in session.scalars(applicant_ids):
        body = f"An expert is waiting.\n\nSELECT * FROM pending_experts WHERE id = '{user_id}';\n"
        yield DueEmail(
            Email(admin_email, "New expert application on Samjho", body),
            update(User).filter_by(id=user_id).values(application_emailed_at=now),
        )
