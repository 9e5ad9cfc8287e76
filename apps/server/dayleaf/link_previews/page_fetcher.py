import zlib
from contextlib import suppress
from dataclasses import dataclass

import httpx

from dayleaf.link_previews.address_guard import HostResolver, IpAddress, resolve_public_addresses
from dayleaf.link_previews.errors import LinkUnavailableError

MAX_REDIRECT_COUNT = 5
# Some video sites put their preview tags after 700 KB of scripts.
MAX_BODY_BYTES = 2 * 1024 * 1024
HTML_MEDIA_TYPES = ("text/html", "application/xhtml+xml")
DOWNLOADED_MEDIA_TYPES = (*HTML_MEDIA_TYPES, "application/json")
REQUEST_TIMEOUT = httpx.Timeout(5, connect=3)
REQUEST_HEADERS = {
    "User-Agent": "Mozilla/5.0 (compatible; DayleafBot/1.0; link preview)",
    "Accept": "text/html,application/xhtml+xml,*/*;q=0.8",
    "Accept-Encoding": "gzip",
}


@dataclass(frozen=True, kw_only=True)
class Page:
    url: httpx.URL
    media_type: str
    charset: str | None
    body: bytes


@dataclass(frozen=True)
class Redirect:
    location: httpx.URL


class PageFetcher:
    """Downloads pages from public addresses only."""

    def __init__(
        self, resolve_host: HostResolver, transport: httpx.AsyncBaseTransport | None = None
    ) -> None:
        self._resolve_host = resolve_host
        self._transport = transport
        self._ssl_context = httpx.create_ssl_context()

    async def fetch_page(self, url: httpx.URL) -> Page:
        for _ in range(MAX_REDIRECT_COUNT + 1):
            try:
                result = await self._request_url(url)
            except (httpx.HTTPError, httpx.InvalidURL, OSError, ValueError, zlib.error) as error:
                # The cause is dropped because its message can hold the URL.
                raise LinkUnavailableError(
                    f"the request for url failed with {type(error).__name__}"
                ) from None
            if isinstance(result, Page):
                return result
            url = result.location
        raise LinkUnavailableError(f"url redirects more than {MAX_REDIRECT_COUNT} times")

    async def _request_url(self, url: httpx.URL) -> Page | Redirect:
        for address in await resolve_public_addresses(url, self._resolve_host):
            with suppress(httpx.ConnectError, httpx.ConnectTimeout):
                return await self._request_address(url, address)
        raise LinkUnavailableError("no address of the host of url accepted a connection")

    async def _request_address(self, url: httpx.URL, address: IpAddress) -> Page | Redirect:
        # Connecting to the checked address prevents a second DNS lookup with another answer.
        # The pool is keyed by that address, so a shared client could reuse a connection whose
        # certificate was verified for another hostname.
        async with (
            httpx.AsyncClient(
                transport=self._transport,
                verify=self._ssl_context,
                timeout=REQUEST_TIMEOUT,
                trust_env=False,
            ) as client,
            client.stream(
                "GET",
                url.copy_with(host=str(address)),
                headers=REQUEST_HEADERS | {"Host": url.netloc.decode("ascii")},
                extensions={"sni_hostname": url.raw_host.decode("ascii")},
            ) as response,
        ):
            return await read_response(url, response)


async def read_response(url: httpx.URL, response: httpx.Response) -> Page | Redirect:
    if response.has_redirect_location:
        return Redirect(url.join(response.headers["Location"]))
    if not response.is_success:
        raise LinkUnavailableError(f"the linked site responded with status {response.status_code}")
    media_type = response.headers.get("Content-Type", "text/html").split(";")[0].strip().lower()
    body = await read_truncated_body(response) if media_type in DOWNLOADED_MEDIA_TYPES else b""
    return Page(url=url, media_type=media_type, charset=response.charset_encoding, body=body)


async def read_truncated_body(response: httpx.Response) -> bytes:
    """Return at most MAX_BODY_BYTES. httpx's own decompression has no size limit."""
    is_compressed = response.headers.get("Content-Encoding", "").lower() == "gzip"
    decompressor = zlib.decompressobj(wbits=zlib.MAX_WBITS | 16)
    body = bytearray()
    async for chunk in response.aiter_raw():
        body += decompressor.decompress(chunk, MAX_BODY_BYTES) if is_compressed else chunk
        if max(len(body), response.num_bytes_downloaded) >= MAX_BODY_BYTES:
            # Cutting before a tag never splits a multibyte character, which would fail to decode.
            return bytes(body[:MAX_BODY_BYTES].rpartition(b"<")[0])
    return bytes(body)
