import asyncio
from contextlib import suppress
from typing import Protocol

import httpx
from pydantic import ValidationError

from dayleaf.link_previews.errors import LinkNotAllowedError, LinkUnavailableError
from dayleaf.link_previews.metadata import PageMetadata, parse_oembed_metadata, parse_page_metadata
from dayleaf.link_previews.page_fetcher import PageFetcher

TIMEOUT_SECONDS = 10
YOUTUBE_HOSTS = {b"youtube.com", b"www.youtube.com", b"m.youtube.com", b"youtu.be"}
YOUTUBE_OEMBED_URL = "https://www.youtube.com/oembed"


class LinkPreviewProvider(Protocol):
    async def fetch_metadata(self, url: httpx.URL) -> PageMetadata: ...


def parse_url(url: str) -> httpx.URL:
    try:
        return httpx.URL(url)
    except httpx.InvalidURL:
        raise LinkNotAllowedError("url is malformed") from None


class WebLinkPreviewProvider:
    def __init__(self, page_fetcher: PageFetcher, timeout_seconds: float = TIMEOUT_SECONDS) -> None:
        self._page_fetcher = page_fetcher
        self._timeout_seconds = timeout_seconds

    async def fetch_metadata(self, url: httpx.URL) -> PageMetadata:
        try:
            return await asyncio.wait_for(self._fetch_and_parse(url), self._timeout_seconds)
        except TimeoutError:
            raise LinkUnavailableError(
                f"the preview of url exceeded the timeout of {self._timeout_seconds} seconds"
            ) from None

    async def _fetch_and_parse(self, url: httpx.URL) -> PageMetadata:
        # YouTube serves a consent or sign-in page to many data center addresses.
        if url.raw_host in YOUTUBE_HOSTS:
            with suppress(LinkUnavailableError, ValidationError):
                oembed_url = httpx.URL(YOUTUBE_OEMBED_URL, params={"url": str(url)})
                return parse_oembed_metadata(await self._page_fetcher.fetch_page(oembed_url))
        page = await self._page_fetcher.fetch_page(url)
        return await asyncio.to_thread(parse_page_metadata, page)
