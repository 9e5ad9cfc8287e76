from uuid import UUID

from sqlmodel import and_, select
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import SelectOfScalar

from dayleaf.circle.days.errors import DayNotFoundError
from dayleaf.circle.days.keys import DayKey
from dayleaf.circle.days.models import DayShare
from dayleaf.sync.models import Board


def select_shared_boards(recipient_id: UUID) -> SelectOfScalar[Board]:
    return (
        select(Board)
        .join(DayShare, and_(DayShare.owner_id == Board.scope_id, DayShare.date == Board.date))
        .where(DayShare.recipient_id == recipient_id)
    )


async def require_day_access(session: AsyncSession, *, day: DayKey, viewer_id: UUID) -> Board:
    """Return the board if `viewer_id` is its owner or a recipient."""
    boards = select(Board) if viewer_id == day.owner_id else select_shared_boards(viewer_id)
    result = await session.exec(
        boards.where(Board.scope_id == day.owner_id, Board.date == day.date)
    )
    board = result.first()
    if board is None:
        raise DayNotFoundError(day)
    return board
