import json

import httpx
import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from dayleaf.link_previews.metadata import PageMetadata, parse_page_metadata
from dayleaf.link_previews.page_fetcher import Page
from dayleaf.sync.payloads import LinkPayload

PAGE_URL = "https://site.test/posts/1"


def parse_html(html, charset=None):
    body = html.encode() if isinstance(html, str) else html
    page = Page(url=httpx.URL(PAGE_URL), media_type="text/html", charset=charset, body=body)
    return parse_page_metadata(page)


def build_meta(name, content):
    return f'<meta property="{name}" content="{content}">'


@pytest.mark.parametrize(
    ("html", "expected_title"),
    [
        (build_meta("twitter:title", "Second") + build_meta("og:title", "First"), "First"),
        ('<title>Third</title><meta name="twitter:title" content="Second">', "Second"),
        (build_meta("og:title", " ") + "<title>Third</title>", "Third"),
        ("<title>\n  Bread &amp;\tbutter </title>", "Bread & butter"),
        ("<body><svg><title>Icon</title></svg></body>", None),
        ("", None),
    ],
)
def test_selects_the_title(html, expected_title):
    assert parse_html(html).title == expected_title


def test_truncates_a_long_title():
    assert parse_html(f"<title>{'🌿' * 400}</title>", "utf-8").title == "🌿" * 299 + "…"


def test_finds_tags_after_the_head():
    html = f"<head></head><body><script>{'x' * 700_000}</script>{build_meta('og:title', 'Video')}"

    assert parse_html(html).title == "Video"


@pytest.mark.parametrize(
    ("body", "charset"),
    [
        ("<title>Дневник</title>".encode("cp1251"), "windows-1251"),
        ('<meta charset="koi8-r"><title>Дневник</title>'.encode("koi8-r"), None),
        ('<meta charset="koi8-r"><title>Дневник</title>'.encode(), "utf-8"),
        ("<title>Дневник</title>".encode("utf-16"), None),
        ("<title>Дневник</title>".encode(), None),
        ("<title>Дневник</title>".encode(), "unknown-charset"),
    ],
)
def test_decodes_the_page(body, charset):
    assert parse_html(body, charset).title == "Дневник"


def test_page_that_the_parser_rejects_has_no_metadata():
    assert parse_html(b'<meta charset="\x00"><title>Title</title>') == PageMetadata()


@pytest.mark.parametrize(
    ("content", "expected_url"),
    [
        ("cover.jpg", "https://site.test/posts/cover.jpg"),
        ("//cdn.test/a b.jpg", "https://cdn.test/a%20b.jpg"),
        ("javascript:void(0)", "https://site.test/fallback.jpg"),
        ("data:image/png;base64,AAAA", "https://site.test/fallback.jpg"),
        ("http://site.test:port/", "https://site.test/fallback.jpg"),
        pytest.param("x" * 2048, "https://site.test/fallback.jpg", id="too-long"),
        ("", "https://site.test/fallback.jpg"),
    ],
)
def test_selects_the_first_valid_image_url(content, expected_url):
    html = build_meta("twitter:image", "/fallback.jpg") + build_meta("og:image", content)

    assert parse_html(html).image_url == expected_url


@settings(derandomize=True, deadline=None, database=None)
@given(
    content=st.binary() | st.text().map(str.encode) | st.just(b"&#0;&#xD800;+2AA-"),
    repeat_count=st.sampled_from([1, 500]),
    charset=st.sampled_from([None, "utf-8", "utf-7", "shift_jis", "idna", "hex", "é"]),
)
def test_metadata_always_fits_a_link_card(content, repeat_count, charset):
    content *= repeat_count
    body = b'<meta property="og:image" content="%b"><title>%b</title>' % (content, content)

    metadata = parse_html(body, charset)

    payload = LinkPayload(url=PAGE_URL, title=metadata.title, image_url=metadata.image_url)
    assert LinkPayload.model_validate_json(payload.model_dump_json()) == payload


async def test_resolves_the_image_against_the_final_url(network, fetch_metadata):
    network.add_redirect("https://other.test/articles/2")
    network.add_response(build_meta("og:image", "cover.jpg"))

    assert (await fetch_metadata()).image_url == "https://other.test/articles/cover.jpg"


async def test_link_to_an_image_is_its_own_preview(network, fetch_metadata):
    network.add_response(content_type="image/png")

    assert await fetch_metadata(PAGE_URL) == PageMetadata(image_url=PAGE_URL)


async def test_other_media_types_have_no_metadata(network, fetch_metadata):
    network.add_response("<title>Ignored</title>", content_type="application/pdf")

    assert await fetch_metadata() == PageMetadata()


async def test_reads_a_youtube_link_through_oembed(network, fetch_metadata):
    oembed = {"title": "Sourdough", "thumbnail_url": "https://cdn.test/1.jpg"}
    network.add_response(json.dumps(oembed), content_type="application/json")

    metadata = await fetch_metadata("https://youtu.be/abc?t=1&list=2")

    assert metadata == PageMetadata(title="Sourdough", image_url="https://cdn.test/1.jpg")
    assert network.requests[0].url.params["url"] == "https://youtu.be/abc?t=1&list=2"


async def test_reads_the_page_of_a_youtube_link_without_oembed(network, fetch_metadata):
    network.add_response(status_code=404)
    network.add_response("<title>A channel</title>")

    assert (await fetch_metadata("https://www.youtube.com/@channel")).title == "A channel"
