from uuid import UUID

from sqlmodel import col, delete, func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from dayleaf.accounts.models import Profile
from dayleaf.accounts.service import lock_profiles
from dayleaf.circle.activity.service import delete_activity_between
from dayleaf.circle.days.models import DayShare
from dayleaf.circle.days.sharing import revoke_sharing_between
from dayleaf.circle.friends.models import EndedFriendship, Friendship
from dayleaf.circle.friends.schemas import FriendResponse

MAX_FRIEND_COUNT = 15


async def list_friends(session: AsyncSession, *, user_id: UUID) -> list[FriendResponse]:
    last_shared_date = (
        select(func.max(DayShare.date))
        .where(DayShare.owner_id == Profile.id, DayShare.recipient_id == user_id)
        .scalar_subquery()
    )
    rows = await session.exec(
        select(Profile, Friendship.created_at, last_shared_date)
        .join(Friendship, col(Friendship.friend_id) == Profile.id)
        .where(Friendship.user_id == user_id)
        .order_by(col(Friendship.created_at))
    )
    return [
        FriendResponse(
            id=friend.id,
            display_name=friend.display_name,
            friends_since=created_at,
            last_shared_date=date,
        )
        for friend, created_at, date in rows
    ]


async def is_circle_full(session: AsyncSession, *, user_id: UUID) -> bool:
    result = await session.exec(select(func.count()).where(Friendship.user_id == user_id))
    return result.one() >= MAX_FRIEND_COUNT


def add_friendship(session: AsyncSession, *, user_id: UUID, friend_id: UUID) -> None:
    session.add(Friendship(user_id=user_id, friend_id=friend_id))
    session.add(Friendship(user_id=friend_id, friend_id=user_id))


async def remove_friendship(session: AsyncSession, *, user_id: UUID, friend_id: UUID) -> list[UUID]:
    """End the friendship, if any. Returns the ids of the users whose boards may have changed."""
    user_ids = [user_id, friend_id]
    await lock_profiles(session, user_ids=user_ids)
    if await session.get(Friendship, (user_id, friend_id)) is None:
        return []
    await revoke_sharing_between(session, user_id=user_id, friend_id=friend_id)
    # Cascades to the DayShare rows of both directions.
    await session.exec(
        delete(Friendship).where(
            col(Friendship.user_id).in_(user_ids), col(Friendship.friend_id).in_(user_ids)
        )
    )
    await session.merge(EndedFriendship(user_id=user_id, friend_id=friend_id))
    await session.merge(EndedFriendship(user_id=friend_id, friend_id=user_id))
    await delete_activity_between(session, user_ids=user_ids)
    return user_ids
