from datetime import UTC, datetime, timedelta

import pytest


async def test_display_name_is_trimmed_and_saved(signed_in_client):
    await signed_in_client.patch("/profile", json={"displayName": "  Mina 🌿 "})

    assert (await signed_in_client.get("/profile")).json()["displayName"] == "Mina 🌿"


@pytest.mark.parametrize("display_name", ["", "   ", "a" * 41, "a\x00"])
async def test_invalid_display_name_is_refused(signed_in_client, display_name):
    response = await signed_in_client.patch("/profile", json={"displayName": display_name})

    assert response.status_code == 422


async def test_later_sign_in_keeps_the_chosen_display_name(client):
    sign_in_body = {"idToken": "dev:Mina"}
    token = (await client.post("/auth/google", json=sign_in_body)).json()["sessionToken"]
    await client.patch(
        "/profile", json={"displayName": "Min"}, headers={"Authorization": f"Bearer {token}"}
    )

    response = await client.post("/auth/google", json=sign_in_body)

    assert response.json()["profile"]["displayName"] == "Min"


@pytest.mark.parametrize("fields", [{"isPro": True}, {"proUntil": "2999-01-01T00:00:00Z"}])
async def test_pro_status_is_read_only(signed_in_client, fields):
    response = await signed_in_client.patch("/profile", json={"displayName": "Mina", **fields})

    assert response.status_code == 422
    assert (await signed_in_client.get("/profile")).json()["isPro"] is False


@pytest.mark.parametrize(("day_offset", "expected"), [(1, True), (-1, False)])
async def test_is_pro_derives_from_pro_until(
    session, profile, signed_in_client, day_offset, expected
):
    profile.pro_until = datetime.now(UTC) + timedelta(days=day_offset)
    await session.commit()

    assert (await signed_in_client.get("/profile")).json()["isPro"] is expected
