import pytest


@pytest.mark.parametrize("path", ["/health", "/profile"])
async def test_response_forbids_caching(client, path):
    response = await client.get(path)

    assert response.headers["Cache-Control"] == "no-store"
