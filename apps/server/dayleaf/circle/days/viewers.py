"""Finds the users who see a response, which is a comment or a reaction."""

from uuid import UUID

from sqlmodel import col, select, tuple_, union
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import SelectOfScalar

from dayleaf.circle.comments.models import Comment
from dayleaf.circle.days.keys import DayKey
from dayleaf.circle.days.models import DayShare
from dayleaf.circle.friends.blocks import build_not_blocked_condition
from dayleaf.circle.reactions.models import Reaction


def select_recipient_ids(author_id: UUID) -> SelectOfScalar[UUID]:
    """Omits the recipients from whom a block hides the responses of `author_id`."""
    return select(DayShare.recipient_id).where(
        build_not_blocked_condition(
            user_id=author_id, blocker_ids=[col(DayShare.recipient_id), col(DayShare.owner_id)]
        )
    )


async def load_day_viewer_ids(session: AsyncSession, *, day: DayKey, author_id: UUID) -> set[UUID]:
    """Return the users who see a response of `author_id` to `day`."""
    recipient_ids = await session.exec(select_recipient_ids(author_id).filter_by(**day._asdict()))
    return {day.owner_id, *recipient_ids}


async def load_author_viewer_ids(session: AsyncSession, *, author_id: UUID) -> set[UUID]:
    """Return the other recipients who see a response of `author_id` to any day."""
    days = union(
        select(Comment.owner_id, col(Comment.date)).where(Comment.author_id == author_id),
        select(Reaction.owner_id, col(Reaction.date)).where(Reaction.user_id == author_id),
    )
    recipient_ids = await session.exec(
        select_recipient_ids(author_id)
        .where(tuple_(col(DayShare.owner_id), col(DayShare.date)).in_(days))
        .distinct()
    )
    return set(recipient_ids) - {author_id}
