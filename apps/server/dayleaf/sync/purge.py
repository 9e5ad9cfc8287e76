"""Erases the content and photos of cards whose deletion the server received 30 days ago."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement
from sqlalchemy.ext.asyncio import AsyncEngine
from sqlmodel import col, func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from dayleaf.columns import get_current_time
from dayleaf.media.keys import MediaKey
from dayleaf.media.service import delete_media
from dayleaf.media.storage import MediaStorage
from dayleaf.sync import store
from dayleaf.sync.models import Card, build_media_condition
from dayleaf.sync.redaction import erase_card_content
from dayleaf.sync.rows import PurgedCardRow
from dayleaf.sync.store import RowKey

PURGE_INTERVAL = timedelta(minutes=10)


async def purge_deleted_cards(engine: AsyncEngine, storage: MediaStorage) -> None:
    """Purge one scope per transaction. The scope's lock serializes processes that purge at once."""
    is_due = col(Card.purge_at) <= get_current_time()
    async with AsyncSession(engine) as session:
        for scope_id in await session.exec(select(Card.scope_id).where(is_due).distinct()):
            scope_revisions = await store.lock_scopes(session, scope_ids=[scope_id])
            condition = is_due & (col(Card.scope_id) == scope_id)
            media_keys = await list_media_keys(session, condition=condition)
            cards = await build_purged_cards(session, condition=condition)
            await store.save_rows(session, rows=cards, scope_revisions=scope_revisions)
            await delete_unused_media(session, storage, keys=media_keys)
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
    keys = await session.exec(select(Card.scope_id, Card.id).where(condition))
    records = await store.load_records(session, keys={RowKey(*key) for key in keys})
    cards = {}
    for key, record in records.items():
        if record.entity_type == "card":
            cards[key] = erase_card_content(record.row)
        elif record.entity_type == "purgedCard":
            cards[key] = record.row
    return cards


async def list_media_keys(
    session: AsyncSession, *, condition: ColumnElement[bool]
) -> set[MediaKey]:
    """Return the keys of the photos on the cards that match `condition`."""
    cards = await session.exec(
        select(Card.author_id, Card.scope_id, Card.payload).where(
            condition, Card.type == "photo", ~col(Card.is_purged)
        )
    )
    return {
        MediaKey(author_id or scope_id, UUID(media_id))
        for author_id, scope_id, payload in cards
        for media_id in payload["mediaIds"]
    }


async def delete_unused_media(
    session: AsyncSession, storage: MediaStorage, *, keys: set[MediaKey]
) -> None:
    """Delete each photo in `keys` unless another card of its owner lists it."""
    owner_id = func.coalesce(Card.author_id, Card.scope_id)
    for key in keys:
        card_ids = await session.exec(
            select(Card.id).where(build_media_condition(key.media_id), owner_id == key.owner_id)
        )
        if card_ids.first() is None:
            await delete_media(session, storage, keys=[key])
