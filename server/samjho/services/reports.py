from dataclasses import dataclass
from datetime import datetime

from sqlalchemy import Select, select
from sqlalchemy.orm import Session

from samjho.core.errors import NotFoundError
from samjho.models.chat import Chat, Message
from samjho.models.doubts import Doubt
from samjho.models.homework import Homework, Submission
from samjho.models.reports import Report, ReportReason, ReportTargetType
from samjho.models.solutions import Solution, SolutionBlock
from samjho.models.users import Role, User
from samjho.schemas.moderation import ReportRequest, ReportResponse
from samjho.services.authorization import conditions
from samjho.services.authorization.accounts import require_active_user


@dataclass(frozen=True)
class ReportedContent:
    target_type: ReportTargetType
    target_id: str
    author_id: str
    text: str


def create_report(
    session: Session, reporter_id: str, request: ReportRequest, now: datetime
) -> ReportResponse:
    """File a report with a copy of the text. Raises `NotFoundError` for an invisible target."""
    reporter = require_active_user(session, reporter_id)
    report = session.scalar(
        select(Report).filter_by(reporter_id=reporter_id, client_id=request.client_id)
    )
    if report is None:
        report = _build_report(_get_content(session, reporter, request), request.reason, now)
        report.reporter_id = reporter_id
        report.client_id = request.client_id
        report.note = request.note
        session.add(report)
        session.flush()
    return ReportResponse.model_validate(report)


def create_contact_details_report(
    session: Session, content: ReportedContent, now: datetime
) -> None:
    """File the server's own report about `content`, once."""
    existing_report = select(Report.id).filter_by(
        reporter_id=None, target_id=content.target_id, target_text=content.text
    )
    if not session.scalar(existing_report):
        session.add(_build_report(content, ReportReason.CONTACT_DETAILS, now))


def _build_report(content: ReportedContent, reason: ReportReason, now: datetime) -> Report:
    return Report(
        reported_user_id=content.author_id,
        target_type=content.target_type,
        target_id=content.target_id,
        target_text=content.text,
        reason=reason,
        created_at=now,
    )


def _get_content(session: Session, reporter: User, request: ReportRequest) -> ReportedContent:
    rows = session.execute(_select_target(reporter, request.target_type, request.target_id)).all()
    if not rows:
        raise NotFoundError("report_target_not_found", "This is no longer available to report.")
    # A joined row repeats its parent's columns; `dict.fromkeys` keeps each text once, in order.
    texts = dict.fromkeys(text for _, *row_texts in rows for text in row_texts if text)
    return ReportedContent(request.target_type, request.target_id, rows[0][0], "\n".join(texts))


def _select_target(
    reporter: User, target_type: ReportTargetType, target_id: str
) -> Select[str, *tuple[str | None, ...]]:
    """Select the reported user's id and the texts of a target that `reporter` may see."""
    match target_type:
        case ReportTargetType.MESSAGE:
            return (
                select(Message.author_id, Message.body)
                .join_from(Message, Chat)
                .join(Doubt)
                .where(Message.id == target_id, conditions.is_chat_visible(reporter.id))
            )
        case ReportTargetType.DOUBT:
            return select(Doubt.student_id, Doubt.title, Doubt.text).where(
                Doubt.id == target_id, conditions.is_doubt_visible(reporter.id)
            )
        case ReportTargetType.SOLUTION:
            return (
                select(Solution.expert_id, SolutionBlock.text)
                .join_from(Solution, SolutionBlock)
                .join(Doubt)
                .where(Solution.id == target_id, conditions.is_doubt_visible(reporter.id))
                .order_by(SolutionBlock.position)
            )
        case ReportTargetType.HOMEWORK:
            partner_id = (
                Homework.expert_id if reporter.role is Role.STUDENT else Homework.student_id
            )
            texts = (Homework.title, Homework.instructions, Submission.text, Submission.feedback)
            return (
                select(partner_id, *texts)
                .outerjoin_from(Homework, Submission)
                .where(Homework.id == target_id, conditions.is_homework_visible(reporter.id))
            )
        case ReportTargetType.USER:
            return select(User.id, User.display_name).where(
                User.id == target_id, conditions.is_user_visible(reporter.id)
            )
