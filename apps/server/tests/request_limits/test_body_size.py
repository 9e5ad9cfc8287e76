import pytest

from tests.apps import build_settings, open_app
from tests.media.photos import create_jpeg, upload_photo


@pytest.fixture
async def base_app(database_url, tmp_path):
    settings = build_settings(database_url, tmp_path, max_request_bytes=100, max_upload_bytes=5000)
    async with open_app(settings) as app:
        yield app


async def test_body_above_max_request_bytes_is_refused(client):
    response = await client.post("/auth/google", json={"idToken": "a" * 100})

    assert response.status_code == 413


async def test_chunked_body_above_max_request_bytes_is_refused(client):
    async def generate_chunks():
        for _ in range(3):
            yield b" " * 50

    response = await client.post("/auth/google", content=generate_chunks())

    assert response.status_code == 413


async def test_upload_may_exceed_max_request_bytes(signed_in_client):
    assert (await upload_photo(signed_in_client)).status_code == 200


async def test_upload_above_max_upload_bytes_is_refused(signed_in_client):
    assert (await upload_photo(signed_in_client, create_jpeg((1000, 1000)))).status_code == 413
