import asyncio
from collections.abc import Collection
from concurrent.futures import ThreadPoolExecutor
from typing import BinaryIO

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, delete, tuple_
from sqlmodel.ext.asyncio.session import AsyncSession

from dayleaf.media.images import ProcessedPhoto, process_photo
from dayleaf.media.keys import MediaKey
from dayleaf.media.models import Media
from dayleaf.media.storage import MediaStorage
from dayleaf.plan_limits import get_plan_limits

# A decoded photo takes 4 bytes per pixel, so max_workers bounds the memory of a process.
image_executor = ThreadPoolExecutor(max_workers=2, thread_name_prefix="image")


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


async def delete_media(
    session: AsyncSession, storage: MediaStorage, *, keys: Collection[MediaKey]
) -> None:
    """Delete the rows and files of `keys`, ignoring unknown ones. Safe to repeat.

    The caller checks that no card still lists them, and commits.
    """
    await session.exec(delete(Media).where(tuple_(col(Media.owner_id), col(Media.id)).in_(keys)))
    await storage.delete_photos(keys)
