import re
from pathlib import PurePosixPath

import httpx

from dayleaf.link_previews.errors import LinkUnavailableError
from dayleaf.link_previews.metadata import PageMetadata, select_title

WORD_PATTERN = re.compile(r"[^\W_]+")


class FakeLinkPreviewProvider:
    """Derives a title from the URL without a request. Hosts under `.invalid` fail."""

    async def fetch_metadata(self, url: httpx.URL) -> PageMetadata:
        host = url.raw_host.decode("ascii")
        if host.endswith(".invalid"):
            raise LinkUnavailableError("the host of url does not resolve")
        slugs = [PurePosixPath(segment).stem for segment in reversed(url.path.split("/"))]
        titles = [
            " ".join(WORD_PATTERN.findall(slug)).capitalize()
            for slug in slugs
            if not slug.isdigit()
        ]
        return PageMetadata(title=select_title([*titles, host.removeprefix("www.")]))
