"""Keeps DayShare rows equal to the recipients that boards list, in the same transaction."""

import datetime
from collections.abc import Iterable, Mapping
from dataclasses import dataclass
from typing import NamedTuple
from uuid import UUID, uuid4

from sqlalchemy import ARRAY, Date, Uuid, literal
from sqlmodel import col, delete, func, select, tuple_
from sqlmodel.ext.asyncio.session import AsyncSession

from dayleaf.accounts.sessions import Caller
from dayleaf.circle.activity.models import Activity
from dayleaf.circle.days.models import DayShare
from dayleaf.circle.days.recipients import load_permitted_recipient_ids
from dayleaf.sync import store
from dayleaf.sync.models import Board
from dayleaf.sync.rows import BoardRow, Row
from dayleaf.sync.store import RowKey


class ShareKey(NamedTuple):
    date: datetime.date
    recipient_id: UUID


@dataclass(frozen=True, kw_only=True)
class SharingResult:
    activities: list[Activity]
    # The boards that listed a recipient who is not permitted, without that recipient.
    corrected_boards: dict[RowKey, Row]


async def update_shares(
    session: AsyncSession,
    *,
    caller: Caller,
    stored_rows: Mapping[RowKey, Row],
    merged_rows: Mapping[RowKey, Row],
) -> SharingResult:
    """Apply the sharing that differs between `merged_rows` and their `stored_rows`."""
    stored_keys = collect_share_keys(map(stored_rows.get, merged_rows))
    merged_keys = collect_share_keys(merged_rows.values())
    if withdrawn_keys := stored_keys - merged_keys:
        await delete_shares(session, owner_id=caller.user_id, keys=withdrawn_keys)
    added_keys = merged_keys - stored_keys
    if not added_keys:
        return SharingResult(activities=[], corrected_boards={})

    permitted_ids = await load_permitted_recipient_ids(session, caller=caller)
    approved_keys = {key for key in added_keys if key.recipient_id in permitted_ids}
    return SharingResult(
        activities=[add_share(session, owner_id=caller.user_id, key=key) for key in approved_keys],
        corrected_boards=remove_refused_recipients(merged_rows, added_keys - approved_keys),
    )


async def revoke_sharing_between(session: AsyncSession, *, user_id: UUID, friend_id: UUID) -> None:
    """Remove each user from the recipients of the other's boards. Devices learn of it by pull."""
    user_ids = [user_id, friend_id]
    scope_revisions = await store.lock_scopes(session, scope_ids=user_ids)
    condition = col(Board.scope_id).in_(user_ids) & col(Board.shared_with).bool_op("&&")(user_ids)
    records = await store.find_records(session, Board, condition=condition)
    boards = {
        key: remove_recipients(record.row, user_ids)
        for key, record in records.items()
        if record.entity_type == "board"
    }
    await store.save_rows(session, rows=boards, scope_revisions=scope_revisions)


def collect_share_keys(rows: Iterable[Row | None]) -> set[ShareKey]:
    return {
        ShareKey(row.date, recipient_id)
        for row in rows
        if isinstance(row, BoardRow) and row.shared_with_circle and row.deleted_at is None
        for recipient_id in row.shared_with
    }


def remove_refused_recipients(
    rows: Mapping[RowKey, Row], refused_keys: set[ShareKey]
) -> dict[RowKey, Row]:
    corrected_boards: dict[RowKey, Row] = {}
    for row_key, row in rows.items():
        refused_ids = [key.recipient_id for key in collect_share_keys([row]) & refused_keys]
        if isinstance(row, BoardRow) and refused_ids:
            corrected_boards[row_key] = remove_recipients(row, refused_ids)
    return corrected_boards


def remove_recipients(board: BoardRow, user_ids: list[UUID]) -> BoardRow:
    recipient_ids = [user_id for user_id in board.shared_with if user_id not in user_ids]
    return board.model_copy(
        update={
            "shared_with": recipient_ids,
            "shared_with_circle": board.shared_with_circle and bool(recipient_ids),
            "sharing_change_id": uuid4(),
        }
    )


def add_share(session: AsyncSession, *, owner_id: UUID, key: ShareKey) -> Activity:
    session.add(DayShare(**key._asdict(), owner_id=owner_id))
    return Activity(**key._asdict(), type="dayShared", actor_id=owner_id, owner_id=owner_id)


async def delete_shares(session: AsyncSession, *, owner_id: UUID, keys: set[ShareKey]) -> None:
    """Delete the shares, and their recipients' activity on those days."""
    # Arrays, because a list of thousands of tuples exceeds PostgreSQL's stack depth.
    key_rows = select(
        func.unnest(literal([key.date for key in keys], ARRAY(Date))),
        func.unnest(literal([key.recipient_id for key in keys], ARRAY(Uuid))),
    )
    for model in (DayShare, Activity):
        await session.exec(
            delete(model)
            .filter_by(owner_id=owner_id)
            .where(tuple_(col(model.date), col(model.recipient_id)).in_(key_rows))
        )
