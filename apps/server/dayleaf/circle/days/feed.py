import datetime
from uuid import UUID

from sqlmodel import col, tuple_
from sqlmodel.ext.asyncio.session import AsyncSession

from dayleaf.circle.comments.queries import count_comments
from dayleaf.circle.days.access import select_shared_boards
from dayleaf.circle.days.keys import DayKey
from dayleaf.circle.days.models import DayShare
from dayleaf.circle.days.schemas import FeedDay, FeedResponse
from dayleaf.circle.days.service import load_shared_days
from dayleaf.errors import InvalidRequestError


async def get_feed_page(
    session: AsyncSession, *, viewer_id: UUID, cursor: str | None, limit: int
) -> FeedResponse:
    query = (
        select_shared_boards(viewer_id)
        .order_by(col(DayShare.date).desc(), col(DayShare.owner_id).desc())
        .limit(limit + 1)
    )
    if cursor:
        last_day = decode_cursor(cursor)
        sort_key = tuple_(col(DayShare.date), col(DayShare.owner_id))
        query = query.where(sort_key < (last_day.date, last_day.owner_id))
    boards = (await session.exec(query)).all()

    shared_days = await load_shared_days(session, boards=boards[:limit], viewer_id=viewer_id)
    days = list(shared_days)
    comment_counts = await count_comments(session, days=days, viewer_id=viewer_id)
    return FeedResponse(
        days=[FeedDay(**dict(shared_days[day]), comment_count=comment_counts[day]) for day in days],
        next_cursor=encode_cursor(days[-1]) if len(boards) > limit else None,
    )


def encode_cursor(day: DayKey) -> str:
    return f"{day.date}_{day.owner_id}"


def decode_cursor(cursor: str) -> DayKey:
    try:
        date, owner_id = cursor.split("_")
        return DayKey(UUID(owner_id), datetime.date.fromisoformat(date))
    except ValueError as error:
        raise InvalidRequestError("cursor is not the nextCursor of a feed page") from error
