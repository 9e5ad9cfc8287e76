"""Reads and writes synchronized rows in bulk, and assigns their revisions."""

from collections import defaultdict
from collections.abc import Iterable, Mapping
from itertools import count
from typing import NamedTuple
from uuid import UUID

from pydantic import TypeAdapter
from pydantic_core import to_json
from sqlalchemy import ColumnElement
from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from dayleaf.sync import statements
from dayleaf.sync.models import Board, Card, ProfileSettings, Routine, ScopedEntity
from dayleaf.sync.retention import calculate_purge_time
from dayleaf.sync.rows import (
    BoardRow,
    CardRowBase,
    ProfileSettingsRow,
    PurgedCardRow,
    RoutineRow,
    Row,
    get_media_ids,
)
from dayleaf.sync.schemas import Record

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
    return index_records(filter(None, record_texts))


async def find_records(
    session: AsyncSession, model: type[ScopedEntity], *, condition: ColumnElement[bool]
) -> dict[RowKey, Record]:
    return index_records(await session.exec(select(model.record_json).where(condition)))


def index_records(record_texts: Iterable[str]) -> dict[RowKey, Record]:
    records = map(parse_record, record_texts)
    return {RowKey(record.scope_id, record.row.id): record for record in records}


async def list_encoded_records(
    session: AsyncSession, *, scope_id: UUID, after_revision: int, limit: int
) -> list[bytes]:
    """Return the JSON of a scope's records, in revision order."""
    connection = await session.connection()
    parameters = {"scope_id": scope_id, "after_revision": after_revision, "limit": limit}
    result = await connection.execute(statements.SELECT_RECORDS_BY_REVISION, parameters)
    return list(result.scalar_one())


async def save_rows(
    session: AsyncSession, *, rows: Mapping[RowKey, Row], scope_revisions: Mapping[UUID, int]
) -> dict[RowKey, Record]:
    """Store each row with its scope's next revision. `scope_revisions` is from `lock_scopes`."""
    counters = {scope_id: count(revision + 1) for scope_id, revision in scope_revisions.items()}
    records: dict[RowKey, Record] = {}
    values_by_model = defaultdict(list)
    for key, row in rows.items():
        entity_type, model = get_entity_mapping(row)
        revision = next(counters[key.scope_id])
        record = RECORD_ADAPTER.validate_python(
            {"scopeId": key.scope_id, "revision": revision, "entityType": entity_type, "row": row}
        )
        records[key] = record
        values_by_model[model].append(build_column_values(record))

    connection = await session.connection()
    for model, values in values_by_model.items():
        await connection.execute(statements.SAVE_ROWS[model], {"rows": to_json(values).decode()})
    return records


def parse_record(record_json: str | bytes) -> Record:
    return RECORD_ADAPTER.validate_json(record_json)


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


def build_column_values(record: Record) -> dict[str, object]:
    row = record.row
    values = {
        "scope_id": record.scope_id,
        "id": row.id,
        "revision": record.revision,
        "record_json": record.encoded_json,
    }
    if isinstance(row, CardRowBase):
        return values | {
            "author_id": row.author_id,
            "date": row.date,
            "type": row.type,
            "media_ids": get_media_ids(row) or None,
            "is_deleted": row.deleted_at is not None,
            "purge_at": calculate_purge_time(row),
        }
    if isinstance(row, BoardRow):
        column_names = {"date", "background", "card_style", "shared_with"}
        return values | row.model_dump(include=column_names, by_alias=False)
    if isinstance(row, RoutineRow):
        return values | {"purge_at": calculate_purge_time(row)}
    return values
