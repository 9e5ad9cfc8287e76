from uuid import uuid4

import pytest

from tests.boxes.api import remove_member
from tests.media.photos import upload_photo


@pytest.fixture
async def photo_path(box):
    media_id = uuid4()
    await upload_photo(box.owner.client, media_id=media_id)
    await box.add_card(box.owner, "photo", payload={"mediaIds": [str(media_id)]})
    return f"/media/{box.owner.id}_{media_id}"


async def test_member_downloads_a_box_photo(box, photo_path):
    assert (await box.member.client.get(photo_path)).status_code == 200


async def test_non_member_gets_no_box_photo(signed_in_client, photo_path):
    assert (await signed_in_client.get(photo_path)).status_code == 404


async def test_removed_member_gets_no_box_photo(box, photo_path):
    await remove_member(box)

    assert (await box.member.client.get(photo_path)).status_code == 404


async def test_purge_keeps_a_box_photo(box, photo_path, purge_after_days):
    await purge_after_days(30)

    assert (await box.member.client.get(photo_path)).status_code == 200


async def test_deleting_a_box_deletes_its_photos(box, photo_path, purge_after_days):
    await box.owner.client.delete(f"/boxes/{box.id}")
    await purge_after_days(0)

    assert (await box.owner.client.get(photo_path)).status_code == 404
