from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from pydantic import JsonValue
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from dayleaf.circle.comments.queries import load_comment
from dayleaf.circle.days.access import require_day_access
from dayleaf.circle.days.cards import load_shared_cards
from dayleaf.circle.days.keys import DayKey
from dayleaf.circle.reports.models import Report


async def add_report(
    session: AsyncSession, *, day: DayKey, comment_id: UUID | None, reporter_id: UUID, reason: str
) -> None:
    await require_day_access(session, day=day, viewer_id=reporter_id)
    author_id, content = await load_reported_content(session, day=day, comment_id=comment_id)
    session.add(
        Report(
            **day._asdict(),
            reporter_id=reporter_id,
            reported_user_id=author_id,
            comment_id=comment_id,
            reason=reason,
            content=content,
        )
    )


async def load_reported_content(
    session: AsyncSession, *, day: DayKey, comment_id: UUID | None
) -> tuple[UUID, JsonValue]:
    """Return the author's id and the content as a friend sees it."""
    if comment_id is not None:
        comment = await load_comment(session, day=day, comment_id=comment_id)
        return comment.author_id, comment.text
    cards = await load_shared_cards(session, days=[day])
    return day.owner_id, [card.model_dump(mode="json") for card in cards[day]]


async def list_reports(session: AsyncSession, *, since: datetime) -> Sequence[Report]:
    result = await session.exec(
        select(Report).where(Report.created_at >= since).order_by(col(Report.created_at))
    )
    return result.all()
