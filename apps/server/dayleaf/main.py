"""Production entry point: `uvicorn dayleaf.main:create_production_app --factory`."""

from fastapi import FastAPI

from dayleaf.app import create_app
from dayleaf.config import Settings
from dayleaf.services import Services


def create_production_app() -> FastAPI:
    return create_app(Settings(), Services())
