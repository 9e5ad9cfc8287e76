"""Production entry point: `uvicorn dayleaf.main:create_production_app --factory`."""

import httpx
from fastapi import FastAPI

from dayleaf.accounts.google_verifier import GoogleIdTokenVerifier
from dayleaf.app import create_app
from dayleaf.config import GoogleSignInSettings, Settings
from dayleaf.services import Services


def create_id_token_verifier() -> GoogleIdTokenVerifier:
    settings = GoogleSignInSettings()
    return GoogleIdTokenVerifier(
        client_ids=[settings.google_ios_client_id, settings.google_android_client_id],
        http_client=httpx.Client(),
    )


def create_production_app() -> FastAPI:
    settings = Settings()
    services = Services(
        id_token_verifier=create_id_token_verifier(),
    )
    return create_app(settings, services)
