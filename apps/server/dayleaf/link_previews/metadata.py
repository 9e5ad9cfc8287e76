"""Extracts a title and an image from a page, within the limits of a link card's payload."""

import re
from collections.abc import Iterable
from contextlib import suppress
from dataclasses import dataclass

import httpx
from bs4 import BeautifulSoup, ParserRejectedMarkup
from bs4.filter import SoupStrainer
from pydantic import BaseModel, TypeAdapter

from dayleaf.link_previews.page_fetcher import HTML_MEDIA_TYPES, Page
from dayleaf.sync.payloads import MAX_TITLE_LENGTH, WebUrl

TITLE_PROPERTIES = ("og:title", "twitter:title")
IMAGE_PROPERTIES = ("og:image:secure_url", "og:image:url", "og:image", "twitter:image")
# Whitespace, control characters and lone surrogates.
SEPARATOR_PATTERN = re.compile(r"[\s\x00-\x1f\x7f-\x9f\ud800-\udfff]+")
WEB_URL_ADAPTER: TypeAdapter[str] = TypeAdapter(WebUrl)


@dataclass(frozen=True, kw_only=True)
class PageMetadata:
    title: str | None = None
    image_url: str | None = None


class OembedResponse(BaseModel):
    title: str
    thumbnail_url: str = ""


def parse_page_metadata(page: Page) -> PageMetadata:
    if page.media_type.startswith("image/"):
        return PageMetadata(image_url=select_image_url([str(page.url)], page.url))
    if page.media_type not in HTML_MEDIA_TYPES:
        return PageMetadata()

    # Keeping <svg> nests the <title> of an icon in it, apart from the document's own.
    strainer = SoupStrainer(["meta", "title", "svg"])
    try:
        # The built-in html.parser takes quadratic time on malformed markup.
        document = BeautifulSoup(page.body, "lxml", from_encoding=page.charset, parse_only=strainer)
    except (ParserRejectedMarkup, ValueError):
        return PageMetadata()
    titles = list_meta_contents(document, TITLE_PROPERTIES)
    titles += [element.get_text() for element in document.find_all("title", recursive=False)]
    return PageMetadata(
        title=select_title(titles),
        image_url=select_image_url(list_meta_contents(document, IMAGE_PROPERTIES), page.url),
    )


def parse_oembed_metadata(page: Page) -> PageMetadata:
    oembed = OembedResponse.model_validate_json(page.body)
    return PageMetadata(
        title=select_title([oembed.title]),
        image_url=select_image_url([oembed.thumbnail_url], page.url),
    )


def list_meta_contents(document: BeautifulSoup, properties: Iterable[str]) -> list[str]:
    """Return the content of each <meta> that has one of `properties`, in their order."""
    return [
        str(element.get("content", ""))
        for name in properties
        for element in document.select(f'meta[property="{name}" i], meta[name="{name}" i]')
    ]


def select_title(candidates: Iterable[str]) -> str | None:
    """Return the first candidate that is not blank, as one line of at most MAX_TITLE_LENGTH."""
    for candidate in candidates:
        if title := SEPARATOR_PATTERN.sub(" ", candidate).strip():
            return title if len(title) <= MAX_TITLE_LENGTH else f"{title[: MAX_TITLE_LENGTH - 1]}…"
    return None


def select_image_url(candidates: Iterable[str], page_url: httpx.URL) -> str | None:
    """Return the first candidate that resolves against `page_url` to a valid WebUrl."""
    for candidate in filter(None, map(str.strip, candidates)):
        with suppress(httpx.InvalidURL, ValueError):
            return WEB_URL_ADAPTER.validate_python(str(page_url.join(candidate)))
    return None
