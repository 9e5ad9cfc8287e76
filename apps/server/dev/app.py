from pathlib import Path

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware
from pydantic import SecretStr

from dayleaf.app import create_app
from dayleaf.config import Settings
from dayleaf.services import Services
from dev.fake_id_token_verifier import FakeIdTokenVerifier
from dev.fake_link_previews import FakeLinkPreviewProvider
from dev.fake_receipt_verifier import create_fake_receipt_verifiers
from dev.fake_weather import FakeWeatherProvider

# End-to-end tests and benchmarks send all their requests from one address.
DEV_RATE_LIMIT = "1000000/minute"
DEV_MEDIA_DIRECTORY = Path(__file__).parent.parent / "data" / "media"


def create_fake_services() -> Services:
    return Services(
        id_token_verifier=FakeIdTokenVerifier(),
        weather_provider=FakeWeatherProvider(),
        link_preview_provider=FakeLinkPreviewProvider(),
        receipt_verifiers=create_fake_receipt_verifiers(),
    )


def create_dev_app(database_url: str, media_directory: Path = DEV_MEDIA_DIRECTORY) -> FastAPI:
    settings = Settings(
        database_url=database_url,
        session_secret=SecretStr("session-secret-for-development-only"),
        media_directory=media_directory,
        general_rate_limit=DEV_RATE_LIMIT,
        sign_in_rate_limit=DEV_RATE_LIMIT,
    )
    app = create_app(settings, create_fake_services())
    # The browser preview is served from another origin. Phones need no CORS headers.
    app.add_middleware(
        CORSMiddleware,
        allow_origins=["*"],
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["Retry-After"],
    )
    return app
