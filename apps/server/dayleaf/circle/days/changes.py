from collections.abc import Mapping
from uuid import UUID

from sqlalchemy import Date, any_, bindparam
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from dayleaf.circle.days.cards import SHARED_CARD_TYPES
from dayleaf.circle.days.models import DayShare
from dayleaf.sync.rows import BoardRow, CardRowBase, Row
from dayleaf.sync.statements import bind_array
from dayleaf.sync.store import RowKey

SELECT_RECIPIENT_IDS = (
    select(DayShare.recipient_id)
    .where(DayShare.owner_id == bindparam("owner_id"))
    .where(col(DayShare.date) == any_(bind_array("dates", Date)))
    .distinct()
)


async def load_affected_recipient_ids(
    session: AsyncSession, *, owner_id: UUID, changed_rows: Mapping[RowKey, Row]
) -> list[UUID]:
    """Return the friends who can see one of `changed_rows`. An expense affects nobody."""
    dates = {
        row.date
        for key, row in changed_rows.items()
        if key.scope_id == owner_id
        and isinstance(row, BoardRow | CardRowBase)
        and (isinstance(row, BoardRow) or row.type in SHARED_CARD_TYPES)
    }
    if not dates:
        return []
    connection = await session.connection()
    parameters = {"owner_id": owner_id, "dates": list(dates)}
    return list(await connection.scalars(SELECT_RECIPIENT_IDS, parameters))
