import logging
import re
from uuid import uuid4

import httpx
import pytest
from sqlalchemy.exc import DBAPIError
from sqlmodel import func, literal, select

from dev.sync_rows import DEFAULT_DATE, build_box_card, build_card, build_change
from tests.boxes.api import create_shared_box
from tests.circle.api import post_comment, push_cards
from tests.media.photos import upload_photo
from tests.sync.api import post_changes, push_changes

PRIVATE_TEXT = "Nobody-else-may-read-this"
PUBLIC_PATHS = {"/auth/google", "/health", "/billing/apple/notifications/{environment}"}


def list_routes(app):
    return [
        (method, path) for path, methods in app.openapi()["paths"].items() for method in methods
    ]


async def test_only_the_public_routes_work_without_a_session(app, client):
    open_paths = set()

    for method, path in list_routes(app):
        response = await client.request(method, re.sub(r"{\w+}", "value", path))
        if response.status_code != 401:
            open_paths.add(path)

    assert open_paths == PUBLIC_PATHS


async def test_no_get_route_gives_a_stranger_another_users_rows_or_media(
    app, day_owner, shared_board, stranger
):
    media_id, payload = uuid4(), {"text": PRIVATE_TEXT}
    photo_card = build_card("photo", payload={"mediaIds": [str(media_id)]})
    await push_cards(day_owner, build_card(payload=payload), photo_card)
    await post_comment(day_owner, day_owner, PRIVATE_TEXT)
    box_id = await create_shared_box(day_owner)
    box_card = build_box_card(box_id, day_owner.id, payload=payload)
    await push_changes(day_owner.client, build_change(box_id, box_card))
    key = (await upload_photo(day_owner.client, media_id=media_id)).json()["remoteKey"]
    path_values = {"owner_id": day_owner.id, "date": DEFAULT_DATE, "box_id": box_id, "key": key}

    for path in (path for method, path in list_routes(app) if method == "get"):
        response = await stranger.client.get(path.format(**path_values))
        assert response.headers["Content-Type"] == "application/json", path
        assert not re.search(f"{PRIVATE_TEXT}|Mara|Flat 4B", response.text), path


async def test_logs_hold_no_journal_text_coordinates_links_or_tokens(app_url, caplog):
    caplog.set_level(logging.DEBUG)

    async with httpx.AsyncClient(base_url=app_url, trust_env=False) as client:
        body = (await client.post("/auth/google", json={"idToken": "dev:Mina"})).json()
        client.headers["Authorization"] = f"Bearer {body['sessionToken']}"
        for text in (PRIVATE_TEXT, PRIVATE_TEXT * 100):
            card = build_card(payload={"text": text})
            await post_changes(client, build_change(body["profile"]["id"], card))
        await client.get("/weather", params={"lat": "52.5163", "lon": "13.3777"})
        await client.get("/link-preview", params={"url": f"https://a.invalid/{PRIVATE_TEXT}"})

    assert "GET /weather HTTP" in caplog.text
    for value in (PRIVATE_TEXT, "52.5163", "13.3777", "dev:Mina", body["sessionToken"]):
        assert value not in caplog.text


async def test_database_error_omits_the_statements_parameters(session):
    with pytest.raises(DBAPIError) as error_info:
        await session.exec(select(func.length(literal(PRIVATE_TEXT)) // 0))

    assert PRIVATE_TEXT not in str(error_info.value)
