import httpx

from dayleaf.app import create_app


async def test_health_is_ok_when_database_is_reachable(client):
    response = await client.get("/health")

    assert response.json() == {"status": "ok"}


async def test_health_is_503_when_database_is_unreachable(settings, services, tmp_path):
    missing_socket_url = f"postgresql:///dayleaf?host={tmp_path}"
    app = create_app(settings.model_copy(update={"database_url": missing_socket_url}), services)

    async with httpx.AsyncClient(transport=httpx.ASGITransport(app)) as client:
        response = await client.get("http://testserver/health")

    assert response.status_code == 503
