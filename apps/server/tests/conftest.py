import os
from pathlib import Path

import pytest
from sqlmodel import delete
from sqlmodel.ext.asyncio.session import AsyncSession

from dayleaf.accounts.models import Profile
from dayleaf.app import set_request_dependencies
from dev.app import create_fake_services
from dev.database import drop_database, get_database_url, prepare_database
from tests.api import create_app_client
from tests.apps import build_settings, open_app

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
    return build_settings(database_url, tmp_path / "media")


@pytest.fixture
def services():
    return create_fake_services()


@pytest.fixture(scope="session")
async def base_app(database_url, tmp_path_factory):
    """Tests reuse its routes and connections. Override it to change how the app is built."""
    async with open_app(build_settings(database_url, tmp_path_factory.mktemp("media"))) as app:
        yield app


@pytest.fixture
async def app(base_app, settings, services):
    set_request_dependencies(base_app, settings, services)
    yield base_app
    async with base_app.state.engine.begin() as connection:
        # Cascades to every other table.
        await connection.execute(delete(Profile))


@pytest.fixture
async def session(app):
    async with AsyncSession(app.state.engine, expire_on_commit=False) as session:
        yield session


@pytest.fixture
async def client(app):
    async with create_app_client(app) as client:
        yield client
