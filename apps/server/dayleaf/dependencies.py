from typing import Annotated

from fastapi import Depends, Request

from dayleaf.config import Settings
from dayleaf.media.storage import MediaStorage
from dayleaf.request_limits.rate_limiter import RateLimiter
from dayleaf.services import Services


async def get_settings(request: Request) -> Settings:
    settings: Settings = request.app.state.settings
    return settings


async def get_services(request: Request) -> Services:
    services: Services = request.app.state.services
    return services


async def get_rate_limiter(request: Request) -> RateLimiter:
    rate_limiter: RateLimiter = request.app.state.rate_limiter
    return rate_limiter


async def get_media_storage(request: Request) -> MediaStorage:
    media_storage: MediaStorage = request.app.state.media_storage
    return media_storage


AppSettings = Annotated[Settings, Depends(get_settings)]
AppServices = Annotated[Services, Depends(get_services)]
AppRateLimiter = Annotated[RateLimiter, Depends(get_rate_limiter)]
AppMediaStorage = Annotated[MediaStorage, Depends(get_media_storage)]
