"""Decides with whom a device may share a day.

A day that was shared offline before a removal must stay closed after a new invite. The device's
clock cannot tell when an edit was made, but a pull can: a device pulls only with an empty outbox,
so an edit that arrives after a pull was also made after it.
"""

from uuid import UUID

from sqlalchemy import bindparam
from sqlmodel import and_, col, exists, or_, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from dayleaf.accounts.models import AuthSession
from dayleaf.accounts.sessions import Caller
from dayleaf.circle.friends.models import EndedFriendship, Friendship
from dayleaf.timestamps import get_current_time

ENDED_SINCE_LAST_PULL = and_(
    EndedFriendship.user_id == AuthSession.user_id,
    or_(
        col(AuthSession.sharing_synced_at).is_(None),
        col(AuthSession.sharing_synced_at) < EndedFriendship.ended_at,
    ),
)
# The condition spares nearly every pull a write.
RECORD_PULL = (
    update(AuthSession)
    .where(col(AuthSession.id) == bindparam("session_id"), exists().where(ENDED_SINCE_LAST_PULL))
    .values(sharing_synced_at=bindparam("pulled_at"))
)


async def record_pull(session: AsyncSession, *, session_id: UUID) -> None:
    connection = await session.connection()
    parameters = {"session_id": session_id, "pulled_at": get_current_time()}
    await connection.execute(RECORD_PULL, parameters)


async def load_permitted_recipient_ids(session: AsyncSession, *, caller: Caller) -> set[UUID]:
    """Return the current friends, except those removed since the device's last pull."""
    removed_ids = (
        select(EndedFriendship.friend_id)
        .join(AuthSession, ENDED_SINCE_LAST_PULL)
        .where(AuthSession.id == caller.session_id)
    )
    friend_ids = await session.exec(
        select(Friendship.friend_id).where(
            Friendship.user_id == caller.user_id, col(Friendship.friend_id).not_in(removed_ids)
        )
    )
    return set(friend_ids)
