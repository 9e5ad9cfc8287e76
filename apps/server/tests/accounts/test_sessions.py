import asyncio
from datetime import UTC, datetime, timedelta

import jwt
import pytest
from sqlmodel import select, update

from dayleaf.accounts.models import AuthSession
from tests.api import get_error


async def sign_in(client, name):
    response = await client.post("/auth/google", json={"idToken": f"dev:{name}"})
    return response.raise_for_status().json()


async def set_remaining_lifetime(session, lifetime):
    await session.exec(update(AuthSession).values(expires_at=datetime.now(UTC) + lifetime))
    await session.commit()


async def test_sign_in_returns_a_token_that_authenticates_the_new_profile(client):
    body = await sign_in(client, "Mina")

    response = await client.get(
        "/profile", headers={"Authorization": f"Bearer {body['sessionToken']}"}
    )

    assert response.json() == body["profile"]
    assert body["profile"]["displayName"] == "Mina"


async def test_simultaneous_first_sign_ins_share_one_profile(client):
    first, second = await asyncio.gather(sign_in(client, "Mina"), sign_in(client, "Mina"))

    assert first["profile"]["id"] == second["profile"]["id"]


async def test_invalid_id_token_is_refused(client):
    response = await client.post("/auth/google", json={"idToken": "invalid"})

    assert get_error(response) == (401, "invalid_id_token")


@pytest.mark.parametrize("authorization", ["", "Bearer invalid", "Basic bWluYQ=="])
async def test_request_without_a_session_token_is_refused(client, authorization):
    response = await client.get("/profile", headers={"Authorization": authorization})

    assert get_error(response) == (401, "invalid_session")


async def test_token_signed_with_another_secret_is_refused(client, create_token, profile):
    claims = jwt.decode(await create_token(profile), options={"verify_signature": False})
    token = jwt.encode(claims, jwt.Key.load("x" * 32, "HS256"))

    response = await client.get("/profile", headers={"Authorization": f"Bearer {token}"})

    assert response.status_code == 401


async def test_sign_out_revokes_only_its_own_session(create_client, profile):
    first_device, second_device = await create_client(profile), await create_client(profile)

    await first_device.post("/auth/signout")

    assert (await first_device.get("/profile")).status_code == 401
    assert (await second_device.get("/profile")).status_code == 200


async def test_expired_session_is_refused(session, signed_in_client):
    await set_remaining_lifetime(session, timedelta(seconds=-1))

    assert (await signed_in_client.get("/profile")).status_code == 401


async def test_request_renews_the_session(session, signed_in_client):
    await set_remaining_lifetime(session, timedelta(hours=1))

    await signed_in_client.get("/profile")

    expires_at = (await session.exec(select(AuthSession.expires_at))).one()
    assert expires_at > datetime.now(UTC) + timedelta(days=179)
