from tests.api import create_app_client
from tests.apps import build_settings, open_app


async def test_health_is_ok_when_database_is_reachable(client):
    response = await client.get("/health")

    assert response.json() == {"status": "ok"}


async def test_health_is_503_when_database_is_unreachable(tmp_path):
    settings = build_settings(f"postgresql:///dayleaf?host={tmp_path}", tmp_path)

    async with open_app(settings) as app, create_app_client(app) as client:
        response = await client.get("/health")

    assert response.status_code == 503
