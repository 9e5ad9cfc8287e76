import errno
from datetime import UTC, datetime, timedelta
from uuid import uuid4

import pytest

from tests.api import get_error
from tests.media.photos import create_jpeg, download_image, upload_photo

LARGE_JPEG = create_jpeg((3000, 1500))


async def test_remote_key_derives_from_owner_and_media_id(signed_in_client, profile):
    media_id = uuid4()

    response = await upload_photo(signed_in_client, media_id=media_id)

    assert response.json() == {
        "remoteKey": f"{profile.id}_{media_id}",
        "width": 40,
        "height": 30,
        "resolution": "full",
    }


@pytest.mark.parametrize(
    ("is_pro", "expected_resolution", "expected_size"),
    [(False, "reduced", (2048, 1024)), (True, "full", (3000, 1500))],
)
async def test_plan_decides_the_stored_resolution(
    create_profile, create_client, is_pro, expected_resolution, expected_size
):
    client = await create_client(await create_profile(is_pro=is_pro))

    media = (await upload_photo(client, LARGE_JPEG)).json()

    assert media["resolution"] == expected_resolution
    assert (await download_image(client, media["remoteKey"])).size == expected_size


async def test_thumbnail_has_a_long_edge_of_640_pixels(signed_in_client):
    remote_key = (await upload_photo(signed_in_client, LARGE_JPEG)).json()["remoteKey"]

    assert (await download_image(signed_in_client, remote_key, "thumbnail")).size == (640, 320)


async def test_repeated_upload_stores_no_second_copy(signed_in_client, settings):
    media_id = uuid4()
    first_response = await upload_photo(signed_in_client, media_id=media_id)

    second_response = await upload_photo(signed_in_client, media_id=media_id)

    assert second_response.json() == first_response.json()
    assert len(list(settings.media_directory.rglob("*-full.jpg"))) == 1


@pytest.mark.parametrize("is_pro_first", [False, True], ids=["upgrade", "lapse"])
async def test_full_resolution_wins_over_a_reduced_copy(
    session, create_profile, create_client, is_pro_first
):
    profile = await create_profile(is_pro=is_pro_first)
    client, media_id = await create_client(profile), uuid4()
    await upload_photo(client, LARGE_JPEG, media_id=media_id)
    profile.pro_until = None if is_pro_first else datetime.now(UTC) + timedelta(days=30)
    await session.commit()

    media = (await upload_photo(client, LARGE_JPEG, media_id=media_id)).json()

    assert media["resolution"] == "full"
    assert (await download_image(client, media["remoteKey"])).size == (3000, 1500)


async def test_upload_with_another_users_media_id_leaves_their_photo(
    signed_in_client, create_profile, create_client
):
    media_id = uuid4()
    remote_key = (await upload_photo(signed_in_client, media_id=media_id)).json()["remoteKey"]

    await upload_photo(await create_client(await create_profile()), LARGE_JPEG, media_id=media_id)

    assert (await download_image(signed_in_client, remote_key)).size == (40, 30)


async def test_upload_that_is_no_image_is_refused(signed_in_client):
    response = await upload_photo(signed_in_client, b"<html></html>")

    assert get_error(response) == (422, "invalid_image")


async def test_photo_that_is_not_uploaded_yet_is_not_found(signed_in_client, profile):
    response = await signed_in_client.get(f"/media/{profile.id}_{uuid4()}")

    assert get_error(response) == (404, "media_not_found")


@pytest.mark.parametrize(
    "write_function", ["obstore.store.LocalStore.put_async", "tempfile.SpooledTemporaryFile.write"]
)
async def test_upload_to_a_full_disk_is_refused_and_can_be_retried(
    signed_in_client, monkeypatch, write_function
):
    def fail_write(*_args, **_kwargs):
        raise OSError(errno.ENOSPC, "No space left on device")

    media_id = uuid4()
    with monkeypatch.context() as patch:
        patch.setattr(write_function, fail_write)
        refusal = await upload_photo(signed_in_client, media_id=media_id)

    remote_key = (await upload_photo(signed_in_client, media_id=media_id)).json()["remoteKey"]

    assert get_error(refusal) == (503, "storage_unavailable")
    assert refusal.headers["Retry-After"] == "60"
    assert (await download_image(signed_in_client, remote_key)).size == (40, 30)
