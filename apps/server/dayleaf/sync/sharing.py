from uuid import UUID, uuid4

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from dayleaf.sync import store
from dayleaf.sync.models import Board
from dayleaf.sync.rows import BoardRow
from dayleaf.sync.store import RowKey


async def revoke_sharing_between(session: AsyncSession, *, user_id: UUID, friend_id: UUID) -> None:
    """Remove each user from the recipients of the other's boards. Devices learn of it by pull."""
    user_ids = [user_id, friend_id]
    scope_revisions = await store.lock_scopes(session, scope_ids=user_ids)
    keys = await session.exec(
        select(Board.scope_id, Board.id).where(
            col(Board.scope_id).in_(user_ids), col(Board.shared_with).bool_op("&&")(user_ids)
        )
    )
    records = await store.load_records(session, keys={RowKey(*key) for key in keys})
    boards = {
        key: remove_recipients(record.row, user_ids)
        for key, record in records.items()
        if record.entity_type == "board"
    }
    await store.save_rows(session, rows=boards, scope_revisions=scope_revisions)


def remove_recipients(board: BoardRow, user_ids: list[UUID]) -> BoardRow:
    recipient_ids = [user_id for user_id in board.shared_with if user_id not in user_ids]
    return board.model_copy(
        update={
            "shared_with": recipient_ids,
            "shared_with_circle": board.shared_with_circle and bool(recipient_ids),
            "sharing_change_id": uuid4(),
        }
    )
