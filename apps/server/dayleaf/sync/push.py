from dataclasses import dataclass
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlmodel.ext.asyncio.session import AsyncSession

from dayleaf.accounts.sessions import Caller
from dayleaf.boxes.members import load_member_ids
from dayleaf.circle.activity.models import Activity
from dayleaf.circle.days.changes import load_affected_recipient_ids
from dayleaf.circle.days.sharing import update_shares
from dayleaf.media.purge import release_removed_media
from dayleaf.sync import statements, store
from dayleaf.sync.change_rules import check_changes, get_change_key
from dayleaf.sync.merge.entities import merge_row
from dayleaf.sync.models import Scope
from dayleaf.sync.rows import Row, get_media_ids
from dayleaf.sync.schemas import Change, Record
from dayleaf.sync.store import RowKey


@dataclass(frozen=True, kw_only=True)
class PushResult:
    current_records: list[Record]
    modified_records: list[Record]
    box_member_ids: dict[UUID, list[UUID]]
    activities: list[Activity]
    affected_recipient_ids: list[UUID]


async def push_changes(
    session: AsyncSession, *, caller: Caller, changes: list[Change]
) -> PushResult:
    user_id = caller.user_id
    keys = {get_change_key(change) for change in changes}
    scope_ids = {key.scope_id for key in keys}
    scope_revisions = await lock_push_scopes(session, user_id=user_id, scope_ids=scope_ids)
    # Read after the lock, which every membership change also takes.
    box_member_ids = await load_member_ids(session, box_ids=scope_ids - {user_id})
    user_box_ids = [box_id for box_id, ids in box_member_ids.items() if user_id in ids]

    stored_records = await store.load_records(session, keys=keys)
    stored_rows = {key: record.row for key, record in stored_records.items()}
    check_changes(
        changes, user_id=user_id, user_scope_ids={user_id, *user_box_ids}, stored_rows=stored_rows
    )

    new_changes = await record_applied_changes(session, user_id=user_id, changes=changes)
    merged_rows = apply_changes(new_changes, stored_rows)
    # Before update_shares, so that it includes the recipients who lose a day.
    affected_recipient_ids = await load_affected_recipient_ids(
        session, owner_id=user_id, changed_rows=merged_rows
    )
    sharing = await update_shares(
        session, caller=caller, stored_rows=stored_rows, merged_rows=merged_rows
    )
    modified_records = await store.save_rows(
        session, rows=merged_rows | sharing.corrected_boards, scope_revisions=scope_revisions
    )
    await release_removed_media(
        session, owner_id=user_id, media_ids=find_removed_media_ids(stored_rows, merged_rows)
    )
    return PushResult(
        current_records=list((stored_records | modified_records).values()),
        modified_records=list(modified_records.values()),
        box_member_ids=box_member_ids,
        activities=sharing.activities,
        affected_recipient_ids=affected_recipient_ids,
    )


async def lock_push_scopes(
    session: AsyncSession, *, user_id: UUID, scope_ids: set[UUID]
) -> dict[UUID, int]:
    """Lock `scope_ids`, creating the scope of the user's journal on their first push."""
    scope_revisions = await store.lock_scopes(session, scope_ids=scope_ids)
    if user_id in scope_ids and user_id not in scope_revisions:
        await session.exec(
            insert(Scope).values(id=user_id, profile_id=user_id).on_conflict_do_nothing()
        )
        scope_revisions |= await store.lock_scopes(session, scope_ids=[user_id])
    return scope_revisions


async def record_applied_changes(
    session: AsyncSession, *, user_id: UUID, changes: list[Change]
) -> list[Change]:
    """Store the ids of `changes`, and return the changes whose id was not stored before."""
    changes_by_id: dict[UUID, Change] = {}
    for change in changes:
        changes_by_id.setdefault(change.change_id, change)
    connection = await session.connection()
    parameters = {"user_id": user_id, "change_ids": list(changes_by_id)}
    new_ids = set(await connection.scalars(statements.INSERT_APPLIED_CHANGES, parameters))
    return [change for change_id, change in changes_by_id.items() if change_id in new_ids]


def apply_changes(changes: list[Change], stored_rows: dict[RowKey, Row]) -> dict[RowKey, Row]:
    """Merge `changes` in order, and return the rows that then differ from `stored_rows`."""
    rows = dict(stored_rows)
    for change in changes:
        key = get_change_key(change)
        rows[key] = merge_row(change.before, change.after, rows.get(key))
    return {key: row for key, row in rows.items() if row != stored_rows.get(key)}


def find_removed_media_ids(
    stored_rows: dict[RowKey, Row], merged_rows: dict[RowKey, Row]
) -> set[UUID]:
    return {
        media_id
        for key in stored_rows.keys() & merged_rows.keys()
        for media_id in get_media_ids(stored_rows[key])
        if media_id not in get_media_ids(merged_rows[key])
    }
