"""Visibility rules as SQL conditions, shared by single look-ups and lists."""

from sqlalchemy import (
    ColumnElement,
    Select,
    SQLColumnExpression,
    String,
    and_,
    bindparam,
    exists,
    or_,
    select,
    union_all,
)
from sqlalchemy.orm import aliased

from samjho.models.chat import Chat, Message
from samjho.models.doubts import Doubt, DoubtImage, DoubtStatus
from samjho.models.homework import Homework, HomeworkImage, Submission, SubmissionImage
from samjho.models.media import Media
from samjho.models.solutions import Solution, SolutionBlock
from samjho.models.users import ExpertBoard, ExpertStatus, ExpertSubject, User, UserBlock

Condition = ColumnElement[bool]
UserId = str | SQLColumnExpression[str]

# The caller, in statements that are built once at import. Building a statement takes SQLAlchemy
# longer than running it takes SQLite.
USER_ID = bindparam("user_id", type_=String)


def is_blocked_pair(user_id: UserId, other_user_id: SQLColumnExpression[str]) -> Condition:
    """Either user has blocked the other."""
    blocked_ids = select(UserBlock.blocked_id).where(UserBlock.blocker_id == user_id)
    blocker_ids = select(UserBlock.blocker_id).where(UserBlock.blocked_id == user_id)
    return other_user_id.in_(
        union_all(blocked_ids.correlate_except(UserBlock), blocker_ids.correlate_except(UserBlock))
    )


def is_suspended_user(user_id: SQLColumnExpression[str]) -> Condition:
    suspended_ids = select(User.id).where(User.expert_status == ExpertStatus.SUSPENDED)
    return user_id.in_(suspended_ids.correlate(None))


def is_eligible_expert(expert_id: UserId) -> Condition:
    """The expert covers the `Doubt`'s subject and board and may be matched with its student."""
    subject_ids = select(ExpertSubject.subject_id).where(
        ExpertSubject.expert_id == expert_id, ExpertSubject.is_approved
    )
    boards = select(ExpertBoard.board).where(ExpertBoard.expert_id == expert_id)
    return and_(
        Doubt.subject_id.in_(subject_ids.correlate_except(ExpertSubject)),
        Doubt.board.in_(boards.correlate_except(ExpertBoard)),
        ~is_blocked_pair(expert_id, Doubt.student_id),
        ~is_suspended_user(Doubt.student_id),
    )


def select_eligible_expert_ids() -> Select[str]:
    """The approved experts who may claim the `Doubt`."""
    candidate = aliased(ExpertSubject)
    return select(candidate.expert_id).where(
        candidate.subject_id == Doubt.subject_id,
        # With a join, SQLite would start from every approved expert instead of from the subject.
        exists().where(User.id == candidate.expert_id, User.expert_status == ExpertStatus.APPROVED),
        is_eligible_expert(candidate.expert_id),
    )


def is_doubt_in_queue(expert_id: UserId) -> Condition:
    return and_(Doubt.status == DoubtStatus.SUBMITTED, is_eligible_expert(expert_id))


def is_doubt_visible(user_id: UserId) -> Condition:
    return or_(Doubt.student_id == user_id, Doubt.expert_id == user_id, is_doubt_in_queue(user_id))


def is_chat_visible(user_id: UserId) -> Condition:
    """Needs `Chat` joined to `Doubt`. An expert sees a chat only while holding its doubt."""
    return or_(
        Doubt.student_id == user_id, and_(Chat.expert_id == user_id, Doubt.expert_id == user_id)
    )


def is_homework_visible(user_id: UserId) -> Condition:
    return or_(Homework.student_id == user_id, Homework.expert_id == user_id)


def is_user_visible(viewer_id: UserId) -> Condition:
    """The viewer and the `User` ever shared a doubt, or the user has one in the viewer's queue."""
    chats = select(Chat.id).join(Doubt)
    return or_(
        chats.where(Doubt.student_id == viewer_id, Chat.expert_id == User.id).exists(),
        chats.where(Doubt.student_id == User.id, Chat.expert_id == viewer_id).exists(),
        exists().where(Doubt.student_id == User.id, is_doubt_in_queue(viewer_id)),
    )


def is_media_visible(user_id: UserId) -> Condition:
    """The user owns the `Media` or may see a record that holds it."""
    doubts = select(Doubt.id).where(is_doubt_visible(user_id))
    chats = select(Chat.id).join(Doubt).where(is_chat_visible(user_id))
    homework = select(Homework.id).where(is_homework_visible(user_id))
    submission_images = homework.join(Submission).join(SubmissionImage)
    referencing_records = [
        doubts.where(Doubt.voice_id == Media.id),
        doubts.join(DoubtImage).where(DoubtImage.media_id == Media.id),
        doubts.join(Solution).join(SolutionBlock).where(SolutionBlock.media_id == Media.id),
        chats.join(Message).where(Message.media_id == Media.id, Message.hidden_at.is_(None)),
        homework.join(HomeworkImage).where(HomeworkImage.media_id == Media.id),
        submission_images.where(SubmissionImage.media_id == Media.id),
        submission_images.where(SubmissionImage.marked_media_id == Media.id),
    ]
    return or_(Media.owner_id == user_id, *(records.exists() for records in referencing_records))
