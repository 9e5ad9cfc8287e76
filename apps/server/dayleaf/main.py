"""Production entry point: `uvicorn dayleaf.main:create_production_app --factory`."""

import httpx
from fastapi import FastAPI

from dayleaf.accounts.google_verifier import GoogleIdTokenVerifier
from dayleaf.app import create_app
from dayleaf.billing.app_store import AppStoreVerifier
from dayleaf.billing.google_play import GooglePlayVerifier
from dayleaf.billing.verifier import ReceiptVerifiers
from dayleaf.config import GoogleSignInSettings, ProviderSettings, Settings
from dayleaf.link_previews.address_guard import resolve_host_with_dns
from dayleaf.link_previews.page_fetcher import PageFetcher
from dayleaf.link_previews.provider import WebLinkPreviewProvider
from dayleaf.services import Services
from dayleaf.weather.open_meteo import OpenMeteoClient


def create_id_token_verifier() -> GoogleIdTokenVerifier:
    settings = GoogleSignInSettings()
    return GoogleIdTokenVerifier(
        client_ids=[settings.google_ios_client_id, settings.google_android_client_id],
        http_client=httpx.Client(),
    )


def create_weather_provider(settings: ProviderSettings) -> OpenMeteoClient | None:
    return OpenMeteoClient(settings.weather, httpx.AsyncClient()) if settings.weather else None


def create_receipt_verifiers(settings: ProviderSettings) -> ReceiptVerifiers:
    app_store, google_play = settings.app_store, settings.google_play
    return ReceiptVerifiers(
        apple=AppStoreVerifier(app_store, httpx.AsyncClient()) if app_store else None,
        google=GooglePlayVerifier(google_play, httpx.Client(timeout=15)) if google_play else None,
    )


def create_production_app() -> FastAPI:
    settings = Settings()
    provider_settings = ProviderSettings()
    services = Services(
        id_token_verifier=create_id_token_verifier(),
        weather_provider=create_weather_provider(provider_settings),
        link_preview_provider=WebLinkPreviewProvider(PageFetcher(resolve_host_with_dns)),
        receipt_verifiers=create_receipt_verifiers(provider_settings),
    )
    return create_app(settings, services)
