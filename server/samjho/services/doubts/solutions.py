from datetime import datetime

from sqlalchemy import bindparam, select
from sqlalchemy.orm import Session, undefer

from samjho.core.errors import ConflictError, NotFoundError
from samjho.core.text import normalize_search_text
from samjho.models.doubts import Doubt, DoubtEventType, DoubtStatus
from samjho.models.media import MediaKind
from samjho.models.notifications import NotificationType
from samjho.models.solutions import BlockType, Solution, SolutionBlock
from samjho.models.users import User
from samjho.schemas.doubts import DoubtAction, DoubtResponse
from samjho.schemas.solutions import BlockRequest, SolutionRequest, StrokesResponse
from samjho.services.authorization.accounts import require_active_user, require_expert
from samjho.services.authorization.conditions import USER_ID
from samjho.services.authorization.records import get_visible_doubt, get_visible_media
from samjho.services.doubts.actions import require_allowed_action
from samjho.services.doubts.events import notify_about_doubt, record_doubt_event
from samjho.services.doubts.responses import build_doubt_response
from samjho.services.media.attachments import attach_media
from samjho.services.search import build_search_text

_PUBLISHED_DOUBT_ID = select(Solution.doubt_id).filter_by(
    expert_id=USER_ID, client_id=bindparam("client_id")
)


def publish_solution(
    session: Session, expert_id: str, doubt_id: str, request: SolutionRequest, now: datetime
) -> DoubtResponse:
    """Solve `doubt_id`. Raises `ConflictError` unless it is assigned to `expert_id`."""
    expert = require_expert(session, expert_id)
    doubt = get_visible_doubt(session, expert, doubt_id)
    published_doubt_id = session.scalar(
        _PUBLISHED_DOUBT_ID, {"user_id": expert_id, "client_id": request.client_id}
    )
    if published_doubt_id == doubt_id:
        return build_doubt_response(session, doubt, expert, now)
    if published_doubt_id is not None:
        raise ConflictError("client_id_reused", "This solution was published for another doubt.")
    require_allowed_action(doubt, expert, DoubtAction.PUBLISH, now)

    student = session.get_one(User, doubt.student_id)
    blocks = [
        _build_block(session, expert_id, position, block)
        for position, block in enumerate(request.blocks)
    ]
    session.add(
        Solution(
            doubt_id=doubt_id,
            expert=expert,
            student_id=doubt.student_id,
            student_search_name=normalize_search_text(student.display_name),
            client_id=request.client_id,
            blocks=blocks,
            published_at=now,
        )
    )
    doubt.status = DoubtStatus.SOLVED
    doubt.solved_at = now
    solution_text = build_search_text(block.text for block in blocks if block.text)
    # Appended in SQL: loading the deferred column would cost a query and a second flush.
    doubt.search_text = Doubt.search_text + solution_text
    record_doubt_event(session, doubt, DoubtEventType.SOLVED, now)
    notify_about_doubt(
        session, doubt.student_id, NotificationType.DOUBT_SOLVED, doubt, now, actor=expert
    )
    return build_doubt_response(session, doubt, expert, now)


def get_strokes(session: Session, user_id: str, block_id: str) -> StrokesResponse:
    """Return the strokes of a drawing block. Raises `NotFoundError` if its image is unreadable."""
    user = require_active_user(session, user_id)
    block = session.get(SolutionBlock, block_id, options=[undefer(SolutionBlock.strokes_json)])
    if block is None or block.media_id is None or block.strokes_json is None:
        raise NotFoundError("drawing_not_found", "This drawing is no longer available.")
    get_visible_media(session, user, block.media_id)
    return StrokesResponse(strokes_json=block.strokes_json)


def _build_block(
    session: Session, expert_id: str, position: int, request: BlockRequest
) -> SolutionBlock:
    block = SolutionBlock(position=position, type=BlockType(request.type), media=None)
    if request.type == "text":
        block.text = request.text
    else:
        [block.media] = attach_media(
            session, expert_id, [request.media_id], MediaKind(request.type), field="blocks"
        )
    if request.type == "drawing":
        block.strokes_json = request.strokes_json
    return block
