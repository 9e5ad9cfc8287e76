"""Erases the content of cards and routines whose deletion the server received 30 days ago."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement
from sqlalchemy.ext.asyncio import AsyncEngine
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from dayleaf.media.purge import purge_unused_media, release_card_media
from dayleaf.media.storage import MediaStorage
from dayleaf.sync import store
from dayleaf.sync.models import Card, Routine
from dayleaf.sync.redaction import erase_card_content
from dayleaf.sync.rows import PurgedCardRow, Row
from dayleaf.sync.store import RowKey
from dayleaf.timestamps import get_current_time

PURGE_INTERVAL = timedelta(minutes=10)


async def purge_expired_content(engine: AsyncEngine, storage: MediaStorage) -> None:
    async with AsyncSession(engine) as session:
        await purge_deleted_rows(session)
        await purge_unused_media(session, storage)


async def purge_deleted_rows(session: AsyncSession) -> None:
    """Purge one scope per transaction. The scope's lock serializes processes that purge at once."""
    is_card_due = col(Card.purge_at) <= get_current_time()
    is_routine_due = col(Routine.purge_at) <= get_current_time()
    scope_ids = {
        *await session.exec(select(Card.scope_id).where(is_card_due).distinct()),
        *await session.exec(select(Routine.scope_id).where(is_routine_due).distinct()),
    }
    for scope_id in scope_ids:
        scope_revisions = await store.lock_scopes(session, scope_ids=[scope_id])
        card_condition = is_card_due & (col(Card.scope_id) == scope_id)
        routine_condition = is_routine_due & (col(Routine.scope_id) == scope_id)
        await release_card_media(session, card_condition=card_condition)
        cards = await build_purged_cards(session, condition=card_condition)
        routines = await build_purged_routines(session, condition=routine_condition)
        await store.save_rows(session, rows=cards | routines, scope_revisions=scope_revisions)
        await session.commit()


async def purge_authored_cards(
    session: AsyncSession, *, author_id: UUID, scope_revisions: dict[UUID, int]
) -> None:
    """Purge a user's box cards and clear their author, so that they outlast the user's profile."""
    cards = await build_purged_cards(session, condition=col(Card.author_id) == author_id)
    for card in cards.values():
        card.author_id = None
        card.deleted_at = card.deleted_at or get_current_time()
    await store.save_rows(session, rows=cards, scope_revisions=scope_revisions)


async def build_purged_cards(
    session: AsyncSession, *, condition: ColumnElement[bool]
) -> dict[RowKey, PurgedCardRow]:
    records = await store.find_records(session, Card, condition=condition)
    cards = {}
    for key, record in records.items():
        if record.entity_type == "card":
            cards[key] = erase_card_content(record.row)
        elif record.entity_type == "purgedCard":
            cards[key] = record.row
    return cards


async def build_purged_routines(
    session: AsyncSession, *, condition: ColumnElement[bool]
) -> dict[RowKey, Row]:
    records = await store.find_records(session, Routine, condition=condition)
    return {key: record.row.model_copy(update={"text": ""}) for key, record in records.items()}
