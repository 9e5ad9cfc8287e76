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


async def test_deleting_a_box_deletes_its_photos(box, photo_path):
    await box.owner.client.delete(f"/boxes/{box.id}")

    assert (await box.owner.client.get(photo_path)).status_code == 404
