import asyncio
from concurrent.futures import ThreadPoolExecutor
from typing import BinaryIO

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from dayleaf.media.images import ProcessedPhoto, process_photo
from dayleaf.media.keys import MediaKey
from dayleaf.media.models import Media
from dayleaf.media.storage import MediaStorage
from dayleaf.plan_limits import get_plan_limits
from dayleaf.sync.retention import PURGE_DELAY
from dayleaf.timestamps import get_current_time

# Processing one photo at a time bounds the memory of a process.
image_executor = ThreadPoolExecutor(max_workers=1, thread_name_prefix="image")


async def store_photo(
    session: AsyncSession, storage: MediaStorage, *, key: MediaKey, file: BinaryIO, is_pro: bool
) -> Media:
    """Store `file` under `key`, unless a copy of at least that size is already stored."""
    photo = await asyncio.get_running_loop().run_in_executor(
        image_executor, process_photo, file, get_plan_limits(is_pro=is_pro).max_photo_edge_pixels
    )
    # The row stays locked until commit, which serializes concurrent writes of the same files.
    if await upsert_media(session, key=key, photo=photo):
        await storage.write_photo(key, photo)
    return await session.get_one(Media, key)


async def upsert_media(session: AsyncSession, *, key: MediaKey, photo: ProcessedPhoto) -> bool:
    """Insert the row, or update that of a smaller copy. Returns whether a row was written."""
    media = Media(
        owner_id=key.owner_id,
        id=key.media_id,
        width=photo.width,
        height=photo.height,
        is_reduced=photo.is_reduced,
        purge_at=get_current_time() + PURGE_DELAY,
    )
    result = await session.exec(
        insert(Media)
        .values(media.model_dump())
        .on_conflict_do_update(
            index_elements=["owner_id", "id"],
            set_=media.model_dump(include={"width", "height", "is_reduced"}),
            where=col(Media.width) * Media.height < photo.width * photo.height,
        )
    )
    return result.rowcount == 1
