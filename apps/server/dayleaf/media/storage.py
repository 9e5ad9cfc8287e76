import logging
from collections.abc import Iterator
from contextlib import contextmanager, suppress
from datetime import timedelta
from typing import TYPE_CHECKING, get_args
from uuid import UUID

from obstore.exceptions import BaseError
from obstore.store import LocalStore, ObjectStore, S3Store

from dayleaf.config import Settings
from dayleaf.media.errors import MediaNotFoundError, StorageUnavailableError
from dayleaf.media.images import ProcessedPhoto
from dayleaf.media.keys import MediaKey
from dayleaf.media.schemas import MediaVariant

if TYPE_CHECKING:
    from obstore import GetResult

logger = logging.getLogger(__name__)


class MediaStorage:
    """Photo files. Every method raises StorageUnavailableError if the store fails."""

    def __init__(self, store: ObjectStore) -> None:
        self._store = store

    async def write_photo(self, key: MediaKey, photo: ProcessedPhoto) -> None:
        with translate_store_errors():
            await self._store.put_async(build_object_path(key, "thumbnail"), photo.thumbnail_jpeg)
            await self._store.put_async(
                build_object_path(key, "full"), photo.jpeg, use_multipart=False
            )

    async def open_photo(self, key: MediaKey, variant: MediaVariant) -> "GetResult":
        with translate_store_errors():
            try:
                return await self._store.get_async(build_object_path(key, variant))
            except FileNotFoundError as error:
                raise MediaNotFoundError(key) from error

    async def delete_photo(self, key: MediaKey) -> None:
        with translate_store_errors():
            for variant in get_args(MediaVariant):
                with suppress(FileNotFoundError):
                    await self._store.delete_async(build_object_path(key, variant))

    async def delete_owner_photos(self, owner_id: UUID) -> None:
        with translate_store_errors():
            async for objects in self._store.list(str(owner_id)):
                await self._store.delete_async([metadata["path"] for metadata in objects])


def create_media_storage(settings: Settings) -> MediaStorage:
    if settings.media_s3_url is None:
        return MediaStorage(LocalStore(settings.media_directory, mkdir=True))
    # The default of 10 retries over 3 minutes outlasts the app's request timeout.
    return MediaStorage(
        S3Store.from_url(
            settings.media_s3_url,
            retry_config={"max_retries": 2, "retry_timeout": timedelta(seconds=10)},
        )
    )


def build_object_path(key: MediaKey, variant: MediaVariant) -> str:
    return f"{key.owner_id}/{key.media_id}-{variant}.jpg"


@contextmanager
def translate_store_errors() -> Iterator[None]:
    try:
        yield
    except (BaseError, OSError) as error:
        logger.exception("A media storage operation failed")
        raise StorageUnavailableError("media storage is full or unreachable") from error
