"""Helpers for calls to any route."""

from dataclasses import dataclass
from uuid import UUID

import httpx


@dataclass(frozen=True)
class SignedInUser:
    id: UUID
    client: httpx.AsyncClient


def create_app_client(app, **options):
    transport = httpx.ASGITransport(app)
    return httpx.AsyncClient(transport=transport, base_url="http://testserver", **options)


async def get_json(user, path, **params):
    return (await user.client.get(path, params=params)).raise_for_status().json()


def get_error(response):
    return response.status_code, response.json()["code"]
