import httpx
import pytest
from pydantic import ValidationError

from dayleaf.main import create_production_app
from tests.api import create_app_client, get_error

REQUIRED_VARIABLES = {
    "DATABASE_URL": "postgresql:///unused",
    "SESSION_SECRET": "s" * 32,
    "GOOGLE_IOS_CLIENT_ID": "ios-client",
    "GOOGLE_ANDROID_CLIENT_ID": "android-client",
}


@pytest.fixture(autouse=True)
def set_production_environment(monkeypatch, tmp_path):
    for name, value in REQUIRED_VARIABLES.items():
        monkeypatch.setenv(name, value)
    monkeypatch.setenv("MEDIA_DIRECTORY", str(tmp_path))
    monkeypatch.delenv("REDIS_URL", raising=False)


@pytest.mark.parametrize("name", list(REQUIRED_VARIABLES))
def test_start_fails_without_a_required_variable(monkeypatch, name):
    monkeypatch.delenv(name)

    with pytest.raises(ValidationError, match=name.lower()):
        create_production_app()


def test_start_fails_with_a_short_secret_and_does_not_print_it(monkeypatch):
    monkeypatch.setenv("SESSION_SECRET", "short-value")

    with pytest.raises(ValidationError, match="session_secret") as error_info:
        create_production_app()

    assert "short-value" not in str(error_info.value)


async def test_dev_token_is_refused(monkeypatch):
    certificate_response = httpx.Response(200, json={})
    monkeypatch.setattr(httpx.HTTPTransport, "handle_request", lambda *_: certificate_response)

    async with create_app_client(create_production_app()) as client:
        response = await client.post("/auth/google", json={"idToken": "dev:Mina"})

    assert get_error(response) == (401, "invalid_id_token")
