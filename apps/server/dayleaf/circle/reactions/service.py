from collections import defaultdict
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, delete, select, tuple_
from sqlmodel.ext.asyncio.session import AsyncSession

from dayleaf.accounts.models import Profile
from dayleaf.accounts.schemas import UserSummary
from dayleaf.circle.activity.models import Activity
from dayleaf.circle.days.access import require_day_access
from dayleaf.circle.days.keys import DayKey
from dayleaf.circle.friends.blocks import build_not_blocked_condition
from dayleaf.circle.reactions.errors import OwnDayReactionError
from dayleaf.circle.reactions.models import Reaction
from dayleaf.circle.reactions.schemas import ReactionEmoji, ReactionResponse


async def set_reaction(
    session: AsyncSession, *, day: DayKey, user_id: UUID, emoji: ReactionEmoji
) -> list[Activity]:
    """Replace the user's reaction. Returns the owner's activity, unless `emoji` is unchanged."""
    if user_id == day.owner_id:
        raise OwnDayReactionError("the owner of a day cannot react to it")
    await require_day_access(session, day=day, viewer_id=user_id)
    reaction = Reaction(**day._asdict(), user_id=user_id, emoji=emoji)
    result = await session.exec(
        insert(Reaction)
        .values(reaction.model_dump())
        .on_conflict_do_update(
            index_elements=["owner_id", "date", "user_id"],
            set_={"emoji": emoji},
            where=col(Reaction.emoji) != emoji,
        )
    )
    if result.rowcount == 0:
        return []
    await delete_reaction_activity(session, day=day, user_id=user_id)
    return [Activity(**day._asdict(), type="reaction", recipient_id=day.owner_id, actor_id=user_id)]


async def delete_reaction(session: AsyncSession, *, day: DayKey, user_id: UUID) -> None:
    await require_day_access(session, day=day, viewer_id=user_id)
    await session.exec(delete(Reaction).filter_by(**day._asdict(), user_id=user_id))
    await delete_reaction_activity(session, day=day, user_id=user_id)


async def delete_reaction_activity(session: AsyncSession, *, day: DayKey, user_id: UUID) -> None:
    await session.exec(
        delete(Activity).filter_by(**day._asdict(), type="reaction", actor_id=user_id)
    )


async def load_reactions(
    session: AsyncSession, *, days: list[DayKey], viewer_id: UUID
) -> defaultdict[DayKey, list[ReactionResponse]]:
    """Omits users whom the viewer or the day's owner blocked."""
    rows = await session.exec(
        select(Reaction, Profile)
        .join(Profile, col(Profile.id) == Reaction.user_id)
        .where(
            tuple_(col(Reaction.owner_id), col(Reaction.date)).in_(days),
            build_not_blocked_condition(
                user_id=col(Reaction.user_id), blocker_ids=[viewer_id, col(Reaction.owner_id)]
            ),
        )
        .order_by(col(Reaction.created_at))
    )
    reactions_by_day = defaultdict(list)
    for reaction, user in rows:
        reactions_by_day[DayKey(reaction.owner_id, reaction.date)].append(
            ReactionResponse(user=UserSummary.model_validate(user), emoji=reaction.emoji)
        )
    return reactions_by_day
