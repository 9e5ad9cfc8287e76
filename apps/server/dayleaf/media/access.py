from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from dayleaf.media.errors import MediaNotFoundError
from dayleaf.media.keys import MediaKey
from dayleaf.media.models import Media


async def require_media_access(session: AsyncSession, *, key: MediaKey, viewer_id: UUID) -> None:
    if viewer_id != key.owner_id or await session.get(Media, key) is None:
        raise MediaNotFoundError(key)
