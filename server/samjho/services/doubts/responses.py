from datetime import datetime

from sqlalchemy import select
from sqlalchemy.orm import Session, joinedload

from samjho.models.chat import Chat
from samjho.models.doubts import Doubt, DoubtEvent, DoubtImage
from samjho.models.media import Media
from samjho.models.solutions import Solution, SolutionBlock
from samjho.models.users import User
from samjho.schemas.doubts import DoubtEventResponse, DoubtResponse
from samjho.schemas.media import ImageResponse
from samjho.schemas.solutions import BlockResponse, SolutionResponse
from samjho.services.authorization.conditions import is_chat_visible
from samjho.services.doubts.summaries import build_doubt_summaries


def build_doubt_response(
    session: Session, doubt: Doubt, viewer: User, now: datetime
) -> DoubtResponse:
    [summary] = build_doubt_summaries(session, [doubt], viewer, now)
    solutions = _list_solutions_newest_first(session, doubt)
    return DoubtResponse(
        **dict(summary),
        images=_list_images(session, doubt),
        solution=solutions[0] if solutions else None,
        earlier_solutions=solutions[1:],
        timeline=_list_timeline(session, doubt, viewer),
    )


def _list_images(session: Session, doubt: Doubt) -> list[ImageResponse]:
    images = session.scalars(
        select(Media)
        .join(DoubtImage)
        .where(DoubtImage.doubt_id == doubt.id)
        .order_by(DoubtImage.position)
    )
    return [ImageResponse.model_validate(image) for image in images]


def _list_solutions_newest_first(session: Session, doubt: Doubt) -> list[SolutionResponse]:
    solutions = session.scalars(
        select(Solution)
        .filter_by(doubt_id=doubt.id)
        .options(
            joinedload(Solution.expert), joinedload(Solution.blocks).joinedload(SolutionBlock.media)
        )
        .order_by(Solution.id.desc())
    ).unique()
    return [
        SolutionResponse(
            id=solution.id,
            doubt_id=solution.doubt_id,
            expert_id=solution.expert_id,
            expert_name=solution.expert.display_name,
            blocks=[BlockResponse.model_validate(block) for block in solution.blocks],
            published_at=solution.published_at,
        )
        for solution in solutions
    ]


def _list_timeline(session: Session, doubt: Doubt, viewer: User) -> list[DoubtEventResponse]:
    is_event_chat = (Chat.doubt_id == Doubt.id) & (Chat.expert_id == DoubtEvent.expert_id)
    rows = session.execute(
        select(DoubtEvent, User.display_name, Chat.id)
        .join_from(DoubtEvent, Doubt)
        .outerjoin(User, User.id == DoubtEvent.expert_id)
        .outerjoin(Chat, is_event_chat & is_chat_visible(viewer.id))
        .where(DoubtEvent.doubt_id == doubt.id)
        .order_by(DoubtEvent.id)
    )
    return [
        DoubtEventResponse(
            id=event.id,
            type=event.type,
            expert_name=expert_name,
            reason=event.reason,
            chat_id=chat_id,
            created_at=event.created_at,
        )
        for event, expert_name, chat_id in rows
    ]
