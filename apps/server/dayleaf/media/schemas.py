from typing import Literal

from pydantic import Field

from dayleaf.schemas import ApiModel

MediaVariant = Literal["full", "thumbnail"]


class MediaResponse(ApiModel):
    remote_key: str
    width: int
    height: int
    resolution: Literal["full", "reduced"] = Field(
        description="`reduced` if the server downscaled the upload to the free plan's size."
    )
