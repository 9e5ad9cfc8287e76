"""Follows a receipt through to the limits that the server enforces."""

from uuid import uuid4

import pytest

from dev.fake_receipt_verifier import create_fake_receipt_verifiers
from dev.sync_rows import build_board, build_card, build_change
from tests.api import get_error
from tests.boxes.api import list_boxes, post_box
from tests.media.photos import create_jpeg, download_image, upload_photo
from tests.sync.api import pull_page, push_changes

FULL_SIZE = (3000, 1500)
REDUCED_SIZE = (2048, 1024)


@pytest.fixture
def verifiers():
    return create_fake_receipt_verifiers()


@pytest.fixture
def set_subscription(submit_receipt):
    async def submit_fake_receipt(state):
        (await submit_receipt("apple", f"dev:{state}:1")).raise_for_status()

    return submit_fake_receipt


async def upload_large_photo(client, media_id=None):
    response = await upload_photo(client, create_jpeg(FULL_SIZE), media_id=media_id)
    return response.json()["remoteKey"]


async def test_purchase_raises_the_box_limit(signed_in_client, set_subscription):
    await post_box(signed_in_client)
    assert get_error(await post_box(signed_in_client)) == (409, "box_limit_reached")

    await set_subscription("active")

    assert (await post_box(signed_in_client)).is_success


async def test_purchase_allows_full_resolution_for_an_earlier_photo(
    signed_in_client, set_subscription
):
    media_id = uuid4()
    remote_key = await upload_large_photo(signed_in_client, media_id)
    assert (await download_image(signed_in_client, remote_key)).size == REDUCED_SIZE

    await set_subscription("active")
    await upload_large_photo(signed_in_client, media_id)

    assert (await download_image(signed_in_client, remote_key)).size == FULL_SIZE


async def test_lapse_keeps_all_content(signed_in_client, profile, set_subscription):
    await set_subscription("active")
    board = build_board(background="midnight")
    card = build_card("photo", payload={"mediaIds": [str(uuid4()) for _ in range(25)]})
    await push_changes(
        signed_in_client,
        build_change(profile.id, board, entity_type="board"),
        build_change(profile.id, card),
    )
    remote_key = await upload_large_photo(signed_in_client)
    for _ in range(4):
        await post_box(signed_in_client)

    await set_subscription("lapsed")

    rows = [record["row"] for record in (await pull_page(signed_in_client))["records"]]
    assert rows == [board, card]
    assert (await download_image(signed_in_client, remote_key)).size == FULL_SIZE
    assert len(await list_boxes(signed_in_client)) == 4


async def test_lapse_refuses_another_box(signed_in_client, set_subscription):
    await set_subscription("active")
    await post_box(signed_in_client)

    await set_subscription("lapsed")

    assert get_error(await post_box(signed_in_client)) == (409, "box_limit_reached")


async def test_lapse_reduces_new_photos(signed_in_client, set_subscription):
    await set_subscription("active")
    await set_subscription("lapsed")

    remote_key = await upload_large_photo(signed_in_client)

    assert (await download_image(signed_in_client, remote_key)).size == REDUCED_SIZE
