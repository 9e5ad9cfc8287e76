import httpx
import pytest

from dev.fake_link_previews import FakeLinkPreviewProvider


@pytest.mark.parametrize(
    ("url", "expected_title"),
    [
        ("https://site.test/2026/how-to-bake_bread.html?ref=1", "How to bake bread"),
        ("https://site.test/slow-mornings/42/", "Slow mornings"),
        ("https://www.site.test", "site.test"),
    ],
)
async def test_derives_the_title_from_the_url(url, expected_title):
    metadata = await FakeLinkPreviewProvider().fetch_metadata(httpx.URL(url))

    assert metadata.title == expected_title
