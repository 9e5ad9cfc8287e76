from uuid import uuid4

import pytest

from dev.sync_rows import build_card, delete_row, edit_row
from tests.circle.api import push_cards
from tests.media.photos import upload_photo

MEDIA_ID = uuid4()
PHOTO_CARD = build_card("photo", payload={"mediaIds": [str(MEDIA_ID)]})
EMPTY_CARD = edit_row(PHOTO_CARD, 1, payload={"mediaIds": []})


@pytest.fixture
async def is_photo_stored(settings, signed_in_client):
    (await upload_photo(signed_in_client, media_id=MEDIA_ID)).raise_for_status()
    return lambda: any(settings.media_directory.rglob(f"{MEDIA_ID}*"))


@pytest.mark.parametrize(("day_count", "expected"), [(29, True), (30, False)])
async def test_photo_that_no_card_ever_lists_is_kept_for_30_days(
    is_photo_stored, purge_after_days, day_count, expected
):
    await purge_after_days(day_count)

    assert is_photo_stored() is expected


@pytest.mark.parametrize(("day_count", "expected"), [(29, True), (30, False)])
@pytest.mark.parametrize(
    "after", [EMPTY_CARD, delete_row(PHOTO_CARD, 1)], ids=["photo-removed", "card-deleted"]
)
async def test_photo_is_kept_for_30_days_after_its_removal(
    is_photo_stored, push_card, purge_after_days, after, day_count, expected
):
    await push_card(PHOTO_CARD)
    await purge_after_days(100)

    await push_card(after, before=PHOTO_CARD)
    await purge_after_days(day_count)

    assert is_photo_stored() is expected


async def test_photo_that_returns_to_its_card_is_kept(is_photo_stored, push_card, purge_after_days):
    await push_card(PHOTO_CARD)
    await push_card(EMPTY_CARD, before=PHOTO_CARD)

    await push_card(PHOTO_CARD, before=EMPTY_CARD)
    await purge_after_days(30)

    assert is_photo_stored()


async def test_photo_of_a_purged_card_is_kept_if_another_card_lists_it(
    is_photo_stored, push_card, purge_after_days
):
    await push_card(delete_row(PHOTO_CARD, 1))
    await push_card(PHOTO_CARD | {"id": str(uuid4())})

    await purge_after_days(30)

    assert is_photo_stored()


async def test_another_users_card_does_not_keep_a_photo(
    is_photo_stored, stranger, purge_after_days
):
    await push_cards(stranger, PHOTO_CARD)

    await purge_after_days(30)

    assert not is_photo_stored()
