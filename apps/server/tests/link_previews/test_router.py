import logging
from dataclasses import replace

import pytest

from tests.api import get_error


@pytest.fixture
def services(services, provider):
    return replace(services, link_preview_provider=provider)


@pytest.fixture
def request_preview(signed_in_client):
    return lambda url: signed_in_client.get("/link-preview", params={"url": url})


async def test_returns_a_link_payload_with_the_requested_url(network, request_preview):
    network.add_redirect("https://other.test/")
    network.add_response('<title>Bread</title><meta property="og:image" content="/bread.jpg">')

    response = await request_preview("https://site.test/bread")

    assert response.json() == {
        "url": "https://site.test/bread",
        "title": "Bread",
        "imageUrl": "https://other.test/bread.jpg",
    }


@pytest.mark.parametrize(
    ("url", "expected_code"),
    [
        ("site.test", "invalid_request"),
        ("ftp://site.test/", "invalid_request"),
        ("https://site.test/\r\nHeader:1", "invalid_request"),
        ("https://site.test:port/", "link_not_allowed"),
        ("https:///path", "link_not_allowed"),
        ("http://10.0.0.1/", "link_not_allowed"),
    ],
)
async def test_refuses_a_url(request_preview, url, expected_code):
    response = await request_preview(url)

    assert get_error(response) == (422, expected_code)


async def test_reports_a_failure_of_the_linked_site(network, request_preview):
    network.add_response(status_code=500)

    response = await request_preview("https://site.test/")

    assert get_error(response) == (502, "link_unavailable")


async def test_logs_do_not_hold_the_url(network, request_preview, caplog):
    caplog.set_level(logging.DEBUG)
    network.add_response()

    response = await request_preview("https://site.test/private-article")

    assert response.status_code == 200
    assert "private-article" not in caplog.text
