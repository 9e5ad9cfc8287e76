from fastapi import APIRouter

from dayleaf.dependencies import AppServices
from dayleaf.link_previews.provider import parse_url
from dayleaf.request_limits.dependencies import create_user_rate_limit
from dayleaf.sync.payloads import LinkPayload, WebUrl

LINK_PREVIEW_RATE_LIMIT = create_user_rate_limit(
    "link-preview", lambda settings: settings.link_preview_rate_limit
)

router = APIRouter(tags=["link previews"])


@router.get("/link-preview", dependencies=[LINK_PREVIEW_RATE_LIMIT])
async def get_link_preview(url: WebUrl, services: AppServices) -> LinkPayload:
    metadata = await services.link_preview_provider.fetch_metadata(parse_url(url))
    return LinkPayload(url=url, title=metadata.title, image_url=metadata.image_url)
