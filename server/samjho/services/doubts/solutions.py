from datetime import datetime

from sqlalchemy import select
from sqlalchemy.orm import Session

from samjho.core.errors import ConflictError
from samjho.models.doubts import DoubtEventType, DoubtStatus
from samjho.models.media import MediaKind
from samjho.models.notifications import NotificationType
from samjho.models.solutions import BlockType, Solution, SolutionBlock
from samjho.schemas.doubts import DoubtResponse
from samjho.schemas.solutions import BlockRequest, SolutionRequest, TextBlockRequest
from samjho.services.authorization.accounts import require_expert
from samjho.services.authorization.records import get_visible_doubt
from samjho.services.doubts.events import notify_about_doubt, record_doubt_event
from samjho.services.doubts.responses import build_doubt_response
from samjho.services.media.attachments import attach_media


def publish_solution(
    session: Session, expert_id: str, doubt_id: str, request: SolutionRequest, now: datetime
) -> DoubtResponse:
    """Solve `doubt_id`. Raises `ConflictError` unless it is assigned to `expert_id`."""
    expert = require_expert(session, expert_id)
    doubt = get_visible_doubt(session, expert, doubt_id)
    published_doubt_id = session.scalar(
        select(Solution.doubt_id).filter_by(expert_id=expert_id, client_id=request.client_id)
    )
    if published_doubt_id == doubt_id:
        return build_doubt_response(session, doubt, expert, now)
    if published_doubt_id is not None:
        raise ConflictError("client_id_reused", "This solution was published for another doubt.")
    if doubt.status is not DoubtStatus.ASSIGNED:
        raise ConflictError("doubt_not_assigned", "This doubt is no longer yours to solve.")

    blocks = [
        _build_block(session, expert_id, position, block)
        for position, block in enumerate(request.blocks)
    ]
    session.add(
        Solution(
            doubt_id=doubt_id,
            expert=expert,
            client_id=request.client_id,
            blocks=blocks,
            published_at=now,
        )
    )
    doubt.status = DoubtStatus.SOLVED
    doubt.solved_at = now
    record_doubt_event(session, doubt, DoubtEventType.SOLVED, now)
    notify_about_doubt(
        session, doubt.student_id, NotificationType.DOUBT_SOLVED, doubt, now, actor=expert
    )
    return build_doubt_response(session, doubt, expert, now)


def _build_block(
    session: Session, expert_id: str, position: int, block: BlockRequest
) -> SolutionBlock:
    if isinstance(block, TextBlockRequest):
        return SolutionBlock(position=position, type=BlockType.TEXT, text=block.text, media=None)
    [media] = attach_media(session, expert_id, [block.media_id], MediaKind.IMAGE, field="blocks")
    return SolutionBlock(position=position, type=BlockType.IMAGE, media=media)
