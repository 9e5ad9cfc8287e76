from dataclasses import dataclass
from uuid import UUID

from sqlmodel import delete, select
from sqlmodel.ext.asyncio.session import AsyncSession

from dayleaf.accounts.models import Profile
from dayleaf.accounts.service import lock_profiles
from dayleaf.boxes.members import load_member_ids
from dayleaf.boxes.models import BoxMember
from dayleaf.boxes.queries import list_boxes
from dayleaf.boxes.service import leave_box
from dayleaf.circle.friends.service import list_friends, remove_friendship
from dayleaf.media.storage import MediaStorage
from dayleaf.sync.models import Card
from dayleaf.sync.purge import purge_authored_cards
from dayleaf.sync.store import lock_scopes


@dataclass(frozen=True, kw_only=True)
class DeletionResult:
    friend_ids: list[UUID]
    box_member_ids: dict[UUID, list[UUID]]


async def delete_account(
    session: AsyncSession, storage: MediaStorage, *, user_id: UUID
) -> DeletionResult:
    friend_ids = [friend.id for friend in await list_friends(session, user_id=user_id)]
    # Taking all locks first keeps them in id order, which prevents deadlocks with others' pushes.
    await lock_profiles(session, user_ids=[user_id, *friend_ids])
    box_ids = await list_affected_box_ids(session, user_id=user_id)
    scope_revisions = await lock_scopes(session, scope_ids=[user_id, *friend_ids, *box_ids])

    for friend_id in friend_ids:
        await remove_friendship(session, user_id=user_id, friend_id=friend_id)
    await purge_authored_cards(session, author_id=user_id, scope_revisions=scope_revisions)
    for box in await list_boxes(session, user_id=user_id):
        await leave_box(session, box_id=box.id, user_id=user_id)
    box_member_ids = await load_member_ids(session, box_ids=box_ids)
    # Cascades to sessions, the journal, media rows, invites, comments, reactions and subscriptions.
    await session.exec(delete(Profile).filter_by(id=user_id))
    # Before the commit, so that a storage failure leaves an account from which to retry.
    await storage.delete_owner_photos(user_id)
    return DeletionResult(friend_ids=friend_ids, box_member_ids=box_member_ids)


async def list_affected_box_ids(session: AsyncSession, *, user_id: UUID) -> set[UUID]:
    """Return the user's boxes, and the former ones that still hold cards of theirs."""
    return {
        *await session.exec(select(BoxMember.box_id).where(BoxMember.user_id == user_id)),
        *await session.exec(select(Card.scope_id).where(Card.author_id == user_id).distinct()),
    }
