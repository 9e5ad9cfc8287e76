from contextlib import asynccontextmanager

from dayleaf.app import create_app
from dayleaf.config import Settings
from dev.app import create_fake_services

SESSION_SECRET = "s" * 32


def build_settings(database_url, media_directory, **overrides):
    return Settings(
        database_url=database_url,
        session_secret=SESSION_SECRET,
        redis_url=None,
        media_directory=media_directory,
        media_s3_url=None,
        **overrides,
    )


@asynccontextmanager
async def open_app(settings):
    """Omits the app's lifespan, whose periodic tasks would run in the middle of some test."""
    app = create_app(settings, create_fake_services())
    yield app
    await app.state.realtime.shut_down()
    await app.state.engine.dispose()
