from uuid import UUID

from sqlalchemy import ColumnElement, SQLColumnExpression
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, delete, exists, select
from sqlmodel.ext.asyncio.session import AsyncSession

from dayleaf.accounts.models import Profile
from dayleaf.accounts.schemas import UserSummary
from dayleaf.accounts.service import lock_profiles
from dayleaf.circle.activity.service import delete_activity_between
from dayleaf.circle.friends.errors import UserNotFoundError
from dayleaf.circle.friends.models import Block
from dayleaf.circle.friends.service import remove_friendship


async def block_user(session: AsyncSession, *, user_id: UUID, blocked_user_id: UUID) -> list[UUID]:
    """Also ends a friendship. Returns the ids of the users whose boards may have changed."""
    user_ids = [user_id, blocked_user_id]
    if blocked_user_id not in await lock_profiles(session, user_ids=user_ids) - {user_id}:
        raise UserNotFoundError(user_id=blocked_user_id)
    await session.exec(
        insert(Block)
        .values(user_id=user_id, blocked_user_id=blocked_user_id)
        .on_conflict_do_nothing()
    )
    changed_user_ids = await remove_friendship(session, user_id=user_id, friend_id=blocked_user_id)
    # Users who are not friends can have activity too, from a mutual friend's day.
    await delete_activity_between(session, user_ids=user_ids)
    return changed_user_ids


async def unblock_user(session: AsyncSession, *, user_id: UUID, blocked_user_id: UUID) -> None:
    await session.exec(delete(Block).filter_by(user_id=user_id, blocked_user_id=blocked_user_id))


async def list_blocked_users(session: AsyncSession, *, user_id: UUID) -> list[UserSummary]:
    profiles = await session.exec(
        select(Profile)
        .join(Block, col(Block.blocked_user_id) == Profile.id)
        .where(Block.user_id == user_id)
        .order_by(Profile.display_name)
    )
    return [UserSummary.model_validate(profile) for profile in profiles]


def build_not_blocked_condition(
    *,
    user_id: SQLColumnExpression[UUID] | UUID,
    blocker_ids: list[SQLColumnExpression[UUID] | UUID],
) -> ColumnElement[bool]:
    return ~exists().where(
        col(Block.user_id).in_(blocker_ids), col(Block.blocked_user_id) == user_id
    )
