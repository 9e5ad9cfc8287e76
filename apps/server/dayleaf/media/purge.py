"""Deletes the photos that no card lists. A deleted card lists its photos until it is purged."""

from uuid import UUID

from sqlalchemy import ColumnElement
from sqlmodel import col, exists, func, select, tuple_, update
from sqlmodel.ext.asyncio.session import AsyncSession

from dayleaf.media.access import CARD_LISTS_MEDIA, CARD_OWNER_ID
from dayleaf.media.keys import MediaKey
from dayleaf.media.models import Media
from dayleaf.media.storage import MediaStorage
from dayleaf.sync.models import Card
from dayleaf.sync.retention import PURGE_DELAY
from dayleaf.timestamps import get_current_time

PURGE_BATCH_SIZE = 100


async def release_removed_media(
    session: AsyncSession, *, owner_id: UUID, media_ids: set[UUID]
) -> None:
    """Schedule the purge of photos that an edit removed. Another device can still restore them."""
    if media_ids:
        await session.exec(
            update(Media)
            .where(col(Media.owner_id) == owner_id, col(Media.id).in_(media_ids))
            .values(purge_at=get_current_time() + PURGE_DELAY)
        )


async def release_card_media(session: AsyncSession, *, card_condition: ColumnElement[bool]) -> None:
    """Add the photos of the cards that match `card_condition` to the next purge."""
    media_keys = select(CARD_OWNER_ID, func.unnest(Card.media_ids)).where(card_condition)
    await session.exec(
        update(Media)
        .where(tuple_(col(Media.owner_id), col(Media.id)).in_(media_keys))
        .values(purge_at=get_current_time())
    )


async def purge_unused_media(session: AsyncSession, storage: MediaStorage) -> None:
    select_due_media = (
        select(Media, exists().where(CARD_LISTS_MEDIA))
        .where(col(Media.purge_at) <= get_current_time())
        .limit(PURGE_BATCH_SIZE)
        .with_for_update(skip_locked=True)
    )
    while due_media := (await session.exec(select_due_media)).all():
        for media, is_listed in due_media:
            if is_listed:
                media.purge_at = None
            else:
                await storage.delete_photo(MediaKey(media.owner_id, media.id))
                await session.delete(media)
        await session.commit()
