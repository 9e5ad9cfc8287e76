"""Reads and writes synchronized rows in bulk, and assigns their revisions."""

from collections import defaultdict
from collections.abc import Iterable, Mapping
from datetime import UTC, datetime, timedelta
from typing import NamedTuple
from uuid import UUID

from pydantic import TypeAdapter
from pydantic_core import to_json
from sqlmodel.ext.asyncio.session import AsyncSession

from dayleaf.columns import get_current_time
from dayleaf.sync import statements
from dayleaf.sync.models import Board, Card, ProfileSettings, Routine, ScopedEntity
from dayleaf.sync.rows import (
    BoardRow,
    CardRowBase,
    ProfileSettingsRow,
    PurgedCardRow,
    RoutineRow,
    Row,
)
from dayleaf.sync.schemas import Record

PURGE_DELAY = timedelta(days=30)
# The `deleted_at` with which a device asks for a card to be purged without delay.
ERASURE_TIME = datetime(2000, 1, 1, tzinfo=UTC)
RECORD_ADAPTER = TypeAdapter[Record](Record)


class RowKey(NamedTuple):
    scope_id: UUID
    entity_id: UUID


async def lock_scopes(session: AsyncSession, *, scope_ids: Iterable[UUID]) -> dict[UUID, int]:
    """Lock the scopes until the transaction ends, and return the revision of each that exists."""
    connection = await session.connection()
    result = await connection.execute(statements.LOCK_SCOPES, {"scope_ids": list(scope_ids)})
    return dict(result.all())


async def load_records(session: AsyncSession, *, keys: set[RowKey]) -> dict[RowKey, Record]:
    connection = await session.connection()
    parameters = {
        "scope_ids": [key.scope_id for key in keys],
        "entity_ids": [key.entity_id for key in keys],
    }
    record_texts = await connection.scalars(statements.SELECT_RECORDS_BY_KEY, parameters)
    records = [parse_record(text) for text in record_texts if text is not None]
    return {RowKey(record.scope_id, record.row.id): record for record in records}


async def list_record_texts(
    session: AsyncSession, *, scope_id: UUID, after_revision: int, limit: int
) -> list[str]:
    """Return the JSON text of a scope's records, in revision order."""
    connection = await session.connection()
    parameters = {"scope_id": scope_id, "after_revision": after_revision, "limit": limit}
    result = await connection.scalars(statements.SELECT_RECORDS_BY_REVISION, parameters)
    return list(result.all())


async def save_rows(
    session: AsyncSession, *, rows: Mapping[RowKey, Row], scope_revisions: Mapping[UUID, int]
) -> dict[RowKey, Record]:
    """Store each row with its scope's next revision. `scope_revisions` is from `lock_scopes`."""
    if not rows:
        return {}
    revisions = {key.scope_id: scope_revisions[key.scope_id] for key in rows}
    records: dict[RowKey, Record] = {}
    values_by_model = defaultdict(list)
    for key, row in rows.items():
        revisions[key.scope_id] += 1
        entity_type, model = get_entity_mapping(row)
        position = {"scope_id": key.scope_id, "revision": revisions[key.scope_id]}
        records[key] = RECORD_ADAPTER.validate_python(
            position | {"entity_type": entity_type, "row": row}
        )
        values_by_model[model].append(
            position | build_column_values(row) | {"record_json": records[key].json_text}
        )

    connection = await session.connection()
    for model, values in values_by_model.items():
        await connection.execute(statements.SAVE_ROWS[model], {"rows": to_json(values).decode()})
    return records


def parse_record(record_text: str) -> Record:
    return RECORD_ADAPTER.validate_json(record_text)


def get_entity_mapping(row: Row) -> tuple[str, type[ScopedEntity]]:
    """Return the `entity_type` of the row's record, and its table."""
    match row:
        case PurgedCardRow():
            return "purgedCard", Card
        case CardRowBase():
            return "card", Card
        case BoardRow():
            return "board", Board
        case RoutineRow():
            return "routine", Routine
        case ProfileSettingsRow():
            return "profileSettings", ProfileSettings


def build_column_values(row: Row) -> dict[str, object]:
    if not isinstance(row, CardRowBase):
        return vars(row)
    is_purged = isinstance(row, PurgedCardRow)
    purge_delay = timedelta() if row.deleted_at == ERASURE_TIME else PURGE_DELAY
    # The server's clock, because `deleted_at` comes from a device that may be weeks behind.
    purge_at = get_current_time() + purge_delay if row.deleted_at and not is_purged else None
    return vars(row) | {"is_purged": is_purged, "purge_at": purge_at}
