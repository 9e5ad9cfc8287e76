import os
from pathlib import Path

import httpx
import pytest
from sqlmodel import SQLModel
from sqlmodel.ext.asyncio.session import AsyncSession

from dayleaf.app import create_app
from dayleaf.config import Settings
from dayleaf.services import Services
from dev.database import drop_database, get_database_url, prepare_database
from dev.fake_id_token_verifier import FakeIdTokenVerifier
from dev.fake_link_previews import FakeLinkPreviewProvider
from dev.fake_receipt_verifier import create_fake_receipt_verifiers
from dev.fake_weather import FakeWeatherProvider

# Each domain keeps its shared fixtures in its own module under tests/fixtures.
pytest_plugins = [
    f"tests.fixtures.{path.stem}" for path in sorted(Path(__file__).parent.glob("fixtures/*.py"))
]


@pytest.fixture(scope="session")
def database_url():
    url = get_database_url(f"_test_{os.getpid()}")
    prepare_database(url)
    yield url
    drop_database(url)


@pytest.fixture
def settings(database_url, tmp_path):
    return Settings(
        database_url=database_url,
        session_secret="s" * 32,
        redis_url=None,
        media_directory=tmp_path / "media",
        media_s3_url=None,
    )


@pytest.fixture
def services():
    return Services(
        id_token_verifier=FakeIdTokenVerifier(),
        weather_provider=FakeWeatherProvider(),
        link_preview_provider=FakeLinkPreviewProvider(),
        receipt_verifiers=create_fake_receipt_verifiers(),
    )


@pytest.fixture
async def app(settings, services):
    app = create_app(settings, services)
    async with app.router.lifespan_context(app):
        yield app
        async with app.state.engine.begin() as connection:
            for table in reversed(SQLModel.metadata.sorted_tables):
                await connection.execute(table.delete())


@pytest.fixture
async def session(app):
    async with AsyncSession(app.state.engine, expire_on_commit=False) as session:
        yield session


@pytest.fixture
async def client(app):
    transport = httpx.ASGITransport(app)
    async with httpx.AsyncClient(transport=transport, base_url="http://testserver") as client:
        yield client
