from dataclasses import dataclass
from uuid import UUID

from sqlmodel import delete, select
from sqlmodel.ext.asyncio.session import AsyncSession

from dayleaf.accounts.models import Profile
from dayleaf.boxes.models import BoxMember
from dayleaf.boxes.service import remove_user_from_boxes
from dayleaf.circle.friends.service import list_friends, lock_circles, remove_friendship
from dayleaf.media.storage import MediaStorage
from dayleaf.sync.store import lock_scopes


@dataclass(frozen=True, kw_only=True)
class DeletionResult:
    friend_ids: list[UUID]
    box_member_ids: dict[UUID, list[UUID]]


async def delete_account(
    session: AsyncSession, storage: MediaStorage, *, user_id: UUID
) -> DeletionResult:
    friend_ids = [friend.id for friend in await list_friends(session, user_id=user_id)]
    box_ids = await session.exec(select(BoxMember.box_id).filter_by(user_id=user_id))
    # Taking all locks first keeps them in id order, which prevents deadlocks with friends' pushes.
    await lock_circles(session, user_ids=[user_id, *friend_ids])
    await lock_scopes(session, scope_ids=[user_id, *friend_ids, *box_ids])

    for friend_id in friend_ids:
        await remove_friendship(session, user_id=user_id, friend_id=friend_id)
    box_member_ids = await remove_user_from_boxes(session, storage, user_id=user_id)
    # Cascades to sessions, the journal, media rows, invites, comments, reactions and subscriptions.
    await session.exec(delete(Profile).filter_by(id=user_id))
    # Before the commit, so that a storage failure leaves an account from which to retry.
    await storage.delete_owner_photos(user_id)
    return DeletionResult(friend_ids=friend_ids, box_member_ids=box_member_ids)
