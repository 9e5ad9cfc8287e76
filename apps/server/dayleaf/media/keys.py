from typing import NamedTuple
from uuid import UUID

UUID_PATTERN = r"[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}"
MEDIA_KEY_PATTERN = f"^{UUID_PATTERN}_{UUID_PATTERN}$"


class MediaKey(NamedTuple):
    owner_id: UUID
    media_id: UUID

    def __str__(self) -> str:
        return f"{self.owner_id}_{self.media_id}"


def parse_media_key(key: str) -> MediaKey:
    owner_id, media_id = key.split("_")
    return MediaKey(UUID(owner_id), UUID(media_id))
