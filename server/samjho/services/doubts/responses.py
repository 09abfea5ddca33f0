from datetime import datetime

from sqlalchemy import bindparam, select
from sqlalchemy.orm import Session, joinedload

from samjho.models.chat import Chat
from samjho.models.doubts import Doubt, DoubtEvent, DoubtImage
from samjho.models.media import Media
from samjho.models.solutions import Solution, SolutionBlock
from samjho.models.users import User
from samjho.schemas.doubts import DoubtEventResponse, DoubtResponse
from samjho.schemas.media import ImageResponse
from samjho.schemas.solutions import BlockResponse, SolutionResponse
from samjho.services.authorization.conditions import USER_ID, is_chat_visible
from samjho.services.doubts.summaries import build_doubt_summaries

_IMAGES = (
    select(Media)
    .join(DoubtImage)
    .where(DoubtImage.doubt_id == bindparam("doubt_id"))
    .order_by(DoubtImage.position)
)
_SOLUTIONS = (
    select(Solution)
    .filter_by(doubt_id=bindparam("doubt_id"))
    .options(
        joinedload(Solution.expert), joinedload(Solution.blocks).joinedload(SolutionBlock.media)
    )
    .order_by(Solution.id.desc())
)
_IS_EVENT_CHAT = (Chat.doubt_id == Doubt.id) & (Chat.expert_id == DoubtEvent.expert_id)
_TIMELINE = (
    select(DoubtEvent, User.display_name, Chat.id)
    .join_from(DoubtEvent, Doubt)
    .outerjoin(User, User.id == DoubtEvent.expert_id)
    .outerjoin(Chat, _IS_EVENT_CHAT & is_chat_visible(USER_ID))
    .where(DoubtEvent.doubt_id == bindparam("doubt_id"))
    .order_by(DoubtEvent.id)
)


def build_doubt_response(
    session: Session, doubt: Doubt, viewer: User, now: datetime
) -> DoubtResponse:
    [summary] = build_doubt_summaries(session, [doubt.id], viewer, now)
    solutions = _list_solutions_newest_first(session, doubt)
    voice = session.get_one(Media, doubt.voice_id) if doubt.voice_id else None
    return DoubtResponse(
        **vars(summary),
        images=_list_images(session, doubt),
        is_voice_removed=voice is not None and not voice.is_available,
        solution=solutions[0] if solutions else None,
        earlier_solutions=solutions[1:],
        timeline=_list_timeline(session, doubt, viewer),
    )


def _list_images(session: Session, doubt: Doubt) -> list[ImageResponse]:
    images = session.scalars(_IMAGES, {"doubt_id": doubt.id})
    return [ImageResponse.model_validate(image) for image in images]


def _list_solutions_newest_first(session: Session, doubt: Doubt) -> list[SolutionResponse]:
    solutions = session.scalars(_SOLUTIONS, {"doubt_id": doubt.id}).unique()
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
    rows = session.execute(_TIMELINE, {"doubt_id": doubt.id, "user_id": viewer.id})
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
