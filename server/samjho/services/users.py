from sqlalchemy import ScalarSelect, SQLColumnExpression, delete, select, update
from sqlalchemy.orm import Session

from samjho.core.errors import ConflictError, InvalidInputError
from samjho.core.text import normalize_search_text
from samjho.models.solutions import Solution
from samjho.models.subjects import Board, Subject
from samjho.models.users import ExpertBoard, ExpertStatus, ExpertSubject, Role, User
from samjho.schemas.users import (
    NotificationSettings,
    ProfileRequest,
    StudentProfileRequest,
    UserResponse,
)
from samjho.services.authorization.accounts import require_unsuspended_user
from samjho.services.masking import has_contact_details


def get_user(session: Session, user_id: str) -> UserResponse:
    return build_user_response(session, session.get_one(User, user_id))


def save_profile(session: Session, user_id: str, profile: ProfileRequest) -> UserResponse:
    """Create or edit the profile. Raises `ConflictError` if `profile.role` changes the role."""
    user = require_unsuspended_user(session, user_id)
    role = Role(profile.role)
    if user.role not in (None, role):
        raise ConflictError("role_already_chosen", "Your role can’t be changed.")
    if has_contact_details(profile.display_name):
        raise InvalidInputError(
            "contact_details_in_name",
            "Leave phone numbers and emails out of your name.",
            field="displayName",
        )
    if user.role is None and role is Role.EXPERT:
        user.expert_status = user.processed_status = ExpertStatus.PENDING
    user.role = role
    set_display_name(session, user, profile.display_name)
    if isinstance(profile, StudentProfileRequest):
        user.board = profile.board
        user.class_level = profile.class_level
    else:
        _replace_subjects(session, user, set(profile.subjects))
        _replace_boards(session, user, set(profile.boards_served))
    return build_user_response(session, user)


def save_notification_settings(
    session: Session, user_id: str, settings: NotificationSettings
) -> UserResponse:
    session.execute(update(User).filter_by(id=user_id).values(dict(settings)))
    return get_user(session, user_id)


def set_display_name(session: Session, user: User, display_name: str) -> None:
    solutions = update(Solution).filter_by(student_id=user.id)
    session.execute(solutions.values(student_search_name=normalize_search_text(display_name)))
    user.display_name = display_name


def build_user_response(session: Session, user: User) -> UserResponse:
    response = UserResponse.model_validate(user)
    if user.role is Role.EXPERT:
        subjects = _list_expert_subjects(session, user)
        boards = session.scalars(select(ExpertBoard.board).filter_by(expert_id=user.id)).all()
        response.subjects = [row.subject_id for row in subjects]
        response.unapproved_subjects = [row.subject_id for row in subjects if not row.is_approved]
        response.boards_served = [board for board in Board if board in boards]
    return response


def select_display_name(user_id: SQLColumnExpression[str | None]) -> ScalarSelect[str]:
    return select(User.display_name).where(User.id == user_id).scalar_subquery()


def _list_expert_subjects(session: Session, expert: User) -> list[ExpertSubject]:
    statement = select(ExpertSubject).filter_by(expert_id=expert.id)
    return list(session.scalars(statement.order_by(ExpertSubject.subject_id)))


def _replace_subjects(session: Session, expert: User, subject_ids: set[str]) -> None:
    if set(session.scalars(select(Subject.id).where(Subject.id.in_(subject_ids)))) != subject_ids:
        raise InvalidInputError("unknown_subject", "Pick subjects from the list.", field="subjects")
    existing_rows = {row.subject_id: row for row in _list_expert_subjects(session, expert)}
    for subject_id in existing_rows.keys() - subject_ids:
        session.delete(existing_rows[subject_id])
    # The approval of a pending account covers its subjects; later ones need their own.
    is_approved = expert.expert_status is ExpertStatus.PENDING
    session.add_all(
        ExpertSubject(expert_id=expert.id, subject_id=subject_id, is_approved=is_approved)
        for subject_id in subject_ids - existing_rows.keys()
    )


def _replace_boards(session: Session, expert: User, boards: set[Board]) -> None:
    session.execute(delete(ExpertBoard).filter_by(expert_id=expert.id))
    session.add_all(ExpertBoard(expert_id=expert.id, board=board) for board in boards)
