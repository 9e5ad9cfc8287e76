"""Approves or removes the recipients that a device listed in its pushed boards."""

import datetime
from dataclasses import dataclass
from uuid import UUID

from sqlmodel import col, delete, exists, select
from sqlmodel.ext.asyncio.session import AsyncSession

from dayleaf.circle.activity.models import Activity
from dayleaf.circle.days.access import SHARE_JOIN_CONDITION
from dayleaf.circle.days.models import DayShare
from dayleaf.circle.friends.models import EndedFriendship, Friendship
from dayleaf.sync import store
from dayleaf.sync.rows import BoardRow
from dayleaf.sync.schemas import BoardChange
from dayleaf.sync.sharing import remove_recipients
from dayleaf.sync.store import RowKey

# A date of the owner's journal and the id of a recipient.
ShareKey = tuple[datetime.date, UUID]


@dataclass(frozen=True, kw_only=True)
class SharingResult:
    activities: list[Activity]
    has_modified_boards: bool


async def reconcile_sharing(
    session: AsyncSession, *, owner_id: UUID, changes: list[BoardChange]
) -> SharingResult:
    """Align DayShare rows with the boards into which `changes` were merged. Safe to repeat."""
    scope_revisions = await store.lock_scopes(session, scope_ids=[owner_id])
    records = await store.load_records(
        session, keys={RowKey(owner_id, change.entity_id) for change in changes}
    )
    boards = [record.row for record in records.values() if record.entity_type == "board"]
    dates = [board.date for board in boards]

    await delete_withdrawn_shares(session, owner_id=owner_id, dates=dates)
    approved_keys = await load_share_keys(session, owner_id=owner_id, dates=dates)
    requested_keys = {key for board in boards for key in get_share_keys(board)} - approved_keys
    permitted_keys = await load_permitted_share_keys(session, owner_id=owner_id, changes=changes)

    modified_boards = {
        RowKey(owner_id, board.id): board
        for board in remove_refused_recipients(boards, requested_keys - permitted_keys)
    }
    await store.save_rows(session, rows=modified_boards, scope_revisions=scope_revisions)
    return SharingResult(
        activities=[add_share(session, owner_id, key) for key in requested_keys & permitted_keys],
        has_modified_boards=bool(modified_boards),
    )


def get_share_keys(board: BoardRow | None) -> set[ShareKey]:
    if board is None or board.deleted_at or not board.shared_with_circle:
        return set()
    return {(board.date, recipient_id) for recipient_id in board.shared_with}


def remove_refused_recipients(
    boards: list[BoardRow], refused_keys: set[ShareKey]
) -> list[BoardRow]:
    """Return the new version of each board that lists a refused recipient."""
    modified_boards = []
    for board in boards:
        refused_ids = [user_id for _date, user_id in get_share_keys(board) & refused_keys]
        if refused_ids:
            modified_boards.append(remove_recipients(board, refused_ids))
    return modified_boards


def add_share(session: AsyncSession, owner_id: UUID, key: ShareKey) -> Activity:
    date, recipient_id = key
    session.add(DayShare(owner_id=owner_id, date=date, recipient_id=recipient_id))
    return Activity(
        type="dayShared", recipient_id=recipient_id, actor_id=owner_id, owner_id=owner_id, date=date
    )


async def load_share_keys(
    session: AsyncSession, *, owner_id: UUID, dates: list[datetime.date]
) -> set[ShareKey]:
    rows = await session.exec(
        select(col(DayShare.date), DayShare.recipient_id).where(
            DayShare.owner_id == owner_id, col(DayShare.date).in_(dates)
        )
    )
    return set(rows)


async def load_permitted_share_keys(
    session: AsyncSession, *, owner_id: UUID, changes: list[BoardChange]
) -> set[ShareKey]:
    """Permit current friends. One who was removed before must be added anew by a later edit."""
    has_ended_before = exists().where(
        col(EndedFriendship.user_id) == Friendship.user_id,
        col(EndedFriendship.friend_id) == Friendship.friend_id,
    )
    friendships = await session.exec(
        select(Friendship, has_ended_before).where(Friendship.user_id == owner_id)
    )
    return {
        (change.after.date, friendship.friend_id)
        for friendship, is_renewed in friendships
        for change in changes
        if not is_renewed or is_added_during_friendship(change, friendship)
    }


def is_added_during_friendship(change: BoardChange, friendship: Friendship) -> bool:
    added_keys = get_share_keys(change.after) - get_share_keys(change.before)
    is_added = (change.after.date, friendship.friend_id) in added_keys
    return is_added and change.after.updated_at >= friendship.created_at


async def delete_withdrawn_shares(
    session: AsyncSession, *, owner_id: UUID, dates: list[datetime.date]
) -> None:
    """Delete the shares that their board no longer lists, and those recipients' activity."""
    withdrawn_shares = (
        delete(DayShare)
        .filter_by(owner_id=owner_id)
        .where(col(DayShare.date).in_(dates), ~exists().where(SHARE_JOIN_CONDITION))
        .returning(col(DayShare.date), col(DayShare.recipient_id))
        .cte()
    )
    await session.exec(
        delete(Activity).where(
            col(Activity.owner_id) == owner_id,
            col(Activity.date) == withdrawn_shares.c.date,
            col(Activity.recipient_id) == withdrawn_shares.c.recipient_id,
        )
    )
