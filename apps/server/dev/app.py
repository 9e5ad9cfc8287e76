from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware

from dayleaf.app import create_app
from dayleaf.config import Settings
from dayleaf.services import Services


def create_dev_app(database_url: str) -> FastAPI:
    app = create_app(Settings(database_url=database_url), Services())
    # The browser preview is served from another origin. Phones need no CORS headers.
    app.add_middleware(
        CORSMiddleware,
        allow_origins=["*"],
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["Retry-After"],
    )
    return app
