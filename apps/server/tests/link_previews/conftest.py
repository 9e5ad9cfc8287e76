from ipaddress import ip_address

import httpx
import pytest

from dayleaf.link_previews.page_fetcher import PageFetcher
from dayleaf.link_previews.provider import WebLinkPreviewProvider


class FakeNetwork:
    """An in-memory resolver and transport. Nothing in this directory opens a connection."""

    def __init__(self):
        self.addresses_by_host = {}
        self.responses = []
        self.requests = []

    def add_response(self, body=b"", *, status_code=200, content_type="text/html", headers=None):
        stream = httpx.ByteStream(body.encode() if isinstance(body, str) else body)
        headers = {"Content-Type": content_type, **(headers or {})}
        self.responses.append(httpx.Response(status_code, headers=headers, stream=stream))

    def add_redirect(self, location):
        self.add_response(status_code=302, headers={"Location": location})

    async def resolve_host(self, host):
        addresses = self.addresses_by_host.get(host, ["93.184.216.34"])
        if isinstance(addresses, Exception):
            raise addresses
        return [ip_address(address) for address in addresses]

    def handle_request(self, request):
        self.requests.append(request)
        response = self.responses.pop(0)
        if isinstance(response, Exception):
            raise response
        return response


@pytest.fixture
def network():
    return FakeNetwork()


@pytest.fixture
def provider(network):
    transport = httpx.MockTransport(network.handle_request)
    return WebLinkPreviewProvider(PageFetcher(network.resolve_host, transport))


@pytest.fixture
def fetch_metadata(provider):
    return lambda url="https://site.test/posts/1": provider.fetch_metadata(httpx.URL(url))
