from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Form, Path, UploadFile
from fastapi.responses import StreamingResponse

from dayleaf.accounts.dependencies import AuthenticatedProfile
from dayleaf.database import DatabaseSession
from dayleaf.dependencies import AppMediaStorage
from dayleaf.media import service
from dayleaf.media.access import require_media_access
from dayleaf.media.keys import MEDIA_KEY_PATTERN, MediaKey, parse_media_key
from dayleaf.media.schemas import MediaResponse, MediaVariant
from dayleaf.media.upload_route import UploadRoute

router = APIRouter(prefix="/media", tags=["media"], route_class=UploadRoute)


@router.post("")
async def upload_media(
    media_id: Annotated[UUID, Form(alias="mediaId")],
    file: UploadFile,
    session: DatabaseSession,
    storage: AppMediaStorage,
    profile: AuthenticatedProfile,
) -> MediaResponse:
    key = MediaKey(profile.id, media_id)
    media = await service.store_photo(
        session, storage, key=key, file=file.file, is_pro=profile.is_pro
    )
    await session.commit()
    return MediaResponse(
        remote_key=str(key),
        width=media.width,
        height=media.height,
        resolution="reduced" if media.is_reduced else "full",
    )


@router.get(
    "/{key}", response_class=StreamingResponse, responses={200: {"content": {"image/jpeg": {}}}}
)
async def download_media(
    key: Annotated[str, Path(pattern=MEDIA_KEY_PATTERN, description="`{ownerId}_{mediaId}`")],
    session: DatabaseSession,
    storage: AppMediaStorage,
    profile: AuthenticatedProfile,
    variant: MediaVariant = "full",
) -> StreamingResponse:
    media_key = parse_media_key(key)
    await require_media_access(session, key=media_key, viewer_id=profile.id)
    # A slow download must not hold a database connection.
    await session.close()
    photo = await storage.open_photo(media_key, variant)
    return StreamingResponse(
        (memoryview(chunk) async for chunk in photo.stream(min_chunk_size=256 * 1024)),
        media_type="image/jpeg",
        headers={"Content-Length": str(photo.meta["size"])},
    )
