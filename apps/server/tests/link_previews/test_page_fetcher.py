import asyncio
import gzip
import socket

import httpx
import pytest

from dayleaf.link_previews.errors import LinkUnavailableError
from dayleaf.link_previews.page_fetcher import MAX_BODY_BYTES, MAX_REDIRECT_COUNT, PageFetcher
from dayleaf.link_previews.provider import WebLinkPreviewProvider

GZIP_HEADERS = {"Content-Encoding": "gzip"}


async def test_resolves_a_relative_redirect_against_the_hostname(network, fetch_metadata):
    network.add_redirect("/moved")
    network.add_response()

    await fetch_metadata()

    request = network.requests[1]
    assert (request.headers["Host"], request.url.path) == ("site.test", "/moved")


async def test_stops_a_redirect_loop(network, fetch_metadata):
    for _ in range(MAX_REDIRECT_COUNT + 1):
        network.add_redirect("/loop")

    with pytest.raises(LinkUnavailableError, match="redirects more than"):
        await fetch_metadata()


async def test_tries_the_next_address_after_a_connection_failure(network, fetch_metadata):
    network.addresses_by_host["site.test"] = ["2606:2800:220:1::1", "93.184.216.34"]
    network.responses.append(httpx.ConnectError("unreachable"))
    network.add_response("<title>Over IPv4</title>")

    assert (await fetch_metadata()).title == "Over IPv4"


async def test_decompresses_gzip(network, fetch_metadata):
    network.add_response(gzip.compress(b"<title>Compressed</title>"), headers=GZIP_HEADERS)

    assert (await fetch_metadata()).title == "Compressed"


async def test_ignores_decompressed_bytes_beyond_the_size_limit(network, fetch_metadata):
    html = f'<title>Start</title><p>{" " * MAX_BODY_BYTES}<meta name="og:title" content="End">'
    network.add_response(gzip.compress(html.encode()), headers=GZIP_HEADERS)

    assert (await fetch_metadata()).title == "Start"


@pytest.mark.parametrize("offset", [0, 1, 2])
async def test_truncates_an_endless_page_between_characters(network, fetch_metadata, offset):
    async def generate_chunks():
        yield f"<title>日記</title><p>{' ' * offset}".encode()
        while True:
            yield ("語" * 100_000).encode()

    headers = {"Content-Type": "text/html; charset=utf-8"}
    network.responses.append(httpx.Response(200, headers=headers, content=generate_chunks()))

    assert (await fetch_metadata()).title == "日記"


@pytest.mark.parametrize(
    "response",
    [
        {"status_code": 404, "body": "<title>Not found</title>"},
        {"status_code": 302},
        {"status_code": 302, "headers": {"Location": "http://site.test:port/"}},
        {"body": "not gzip", "headers": GZIP_HEADERS},
    ],
)
async def test_unusable_response_is_unavailable(network, fetch_metadata, response):
    network.add_response(**response)

    with pytest.raises(LinkUnavailableError):
        await fetch_metadata()


async def test_unknown_host_is_unavailable(network, fetch_metadata):
    network.addresses_by_host["site.test"] = socket.gaierror()

    with pytest.raises(LinkUnavailableError):
        await fetch_metadata()


async def test_timeout_covers_name_resolution(network):
    transport = httpx.MockTransport(network.handle_request)
    page_fetcher = PageFetcher(lambda _host: asyncio.Future(), transport)
    provider = WebLinkPreviewProvider(page_fetcher, timeout_seconds=0.01)

    with pytest.raises(LinkUnavailableError, match="timeout"):
        await provider.fetch_metadata(httpx.URL("https://site.test/"))
