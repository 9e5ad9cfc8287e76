import pytest

from dayleaf.link_previews.errors import LinkNotAllowedError

NON_PUBLIC_ADDRESSES = [
    "0.0.0.0",
    "10.0.0.1",
    "100.64.0.1",
    "127.0.0.1",
    "169.254.0.1",
    "172.16.0.1",
    "192.0.0.100",
    "192.168.0.1",
    "224.0.0.1",
    "255.255.255.255",
    "::",
    "::1",
    "::10.0.0.1",
    "::ffff:10.0.0.1",
    "::ffff:100.64.0.1",
    "64:ff9b::7f00:1",
    "2002:a00:1::",
    "fc00::1",
    "fe80::1",
    "fec0::1",
    "ff0e::1",
]
REFUSED_URLS = [
    "http://10.0.0.1/",
    "http://[fc00::1]/",
    "http://internal.test/",
    "http://site.test:8080/",
    "http://user:password@site.test/",
    "ftp://site.test/",
]


@pytest.fixture(autouse=True)
def register_internal_host(network):
    network.addresses_by_host["internal.test"] = ["10.0.0.1"]


@pytest.mark.parametrize("address", NON_PUBLIC_ADDRESSES)
async def test_refuses_a_host_with_any_non_public_address(network, fetch_metadata, address):
    network.addresses_by_host["site.test"] = ["93.184.216.34", address]

    with pytest.raises(LinkNotAllowedError):
        await fetch_metadata("https://site.test/")

    assert network.requests == []


@pytest.mark.parametrize("url", REFUSED_URLS)
async def test_refuses_a_url_without_requesting_it(network, fetch_metadata, url):
    with pytest.raises(LinkNotAllowedError):
        await fetch_metadata(url)

    assert network.requests == []


@pytest.mark.parametrize("location", REFUSED_URLS)
async def test_checks_every_redirect(network, fetch_metadata, location):
    network.add_redirect("https://other.test/")
    network.add_redirect(location)

    with pytest.raises(LinkNotAllowedError):
        await fetch_metadata()

    assert len(network.requests) == 2


@pytest.mark.parametrize("address", ["93.184.216.34", "2606:2800:220:1::1"])
async def test_requests_the_checked_address_under_the_hostname(network, fetch_metadata, address):
    network.addresses_by_host["xn--bcher-kva.test"] = [address]
    network.add_response()

    await fetch_metadata("https://bücher.test/list?page=2")

    [request] = network.requests
    assert (request.url.host, request.url.raw_path) == (address, b"/list?page=2")
    assert request.headers["Host"] == request.extensions["sni_hostname"] == "xn--bcher-kva.test"
