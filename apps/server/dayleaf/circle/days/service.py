from collections.abc import Sequence
from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from dayleaf.accounts.models import Profile
from dayleaf.accounts.schemas import UserSummary
from dayleaf.circle.comments.queries import list_comments
from dayleaf.circle.days.access import require_day_access
from dayleaf.circle.days.cards import load_shared_cards
from dayleaf.circle.days.keys import DayKey
from dayleaf.circle.days.models import DayShare
from dayleaf.circle.days.schemas import OwnDayResponse, SharedDayBase, SharedDayResponse
from dayleaf.circle.reactions.service import load_reactions
from dayleaf.sync.models import Board


async def load_shared_days(
    session: AsyncSession, *, boards: Sequence[Board], viewer_id: UUID
) -> dict[DayKey, SharedDayBase]:
    """Return a friend's view of each board, in order, with a fixed number of queries."""
    days = [DayKey(board.scope_id, board.date) for board in boards]
    owner_ids = {day.owner_id for day in days}
    profiles = await session.exec(select(Profile).where(col(Profile.id).in_(owner_ids)))
    owners = {profile.id: UserSummary.model_validate(profile) for profile in profiles}
    cards = await load_shared_cards(session, days=days)
    reactions = await load_reactions(session, days=days, viewer_id=viewer_id)
    return {
        day: SharedDayBase(
            owner=owners[day.owner_id],
            date=day.date,
            background=board.background,
            card_style=board.card_style,
            cards=cards[day],
            reactions=reactions[day],
        )
        for day, board in zip(days, boards, strict=True)
    }


async def get_shared_day(
    session: AsyncSession, *, day: DayKey, viewer_id: UUID
) -> SharedDayResponse:
    board = await require_day_access(session, day=day, viewer_id=viewer_id)
    shared_days = await load_shared_days(session, boards=[board], viewer_id=viewer_id)
    comments = await list_comments(session, day=day, viewer_id=viewer_id)
    return SharedDayResponse(**dict(shared_days[day]), comments=comments)


async def get_own_day(session: AsyncSession, *, day: DayKey) -> OwnDayResponse:
    recipients = await session.exec(
        select(Profile)
        .join(DayShare, col(DayShare.recipient_id) == Profile.id)
        .where(DayShare.owner_id == day.owner_id, DayShare.date == day.date)
        .order_by(Profile.display_name)
    )
    reactions = await load_reactions(session, days=[day], viewer_id=day.owner_id)
    return OwnDayResponse(
        audience=[UserSummary.model_validate(recipient) for recipient in recipients],
        reactions=reactions[day],
        comments=await list_comments(session, day=day, viewer_id=day.owner_id),
    )
