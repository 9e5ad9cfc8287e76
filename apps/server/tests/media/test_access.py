from uuid import uuid4

import pytest

from dev.sync_rows import (
    build_box_card,
    build_card,
    build_change,
    build_sharing,
    delete_row,
    edit_row,
)
from tests.boxes.api import create_shared_box
from tests.circle.api import push_board, push_cards
from tests.media.photos import upload_photo
from tests.sync.api import push_changes

MEDIA_ID = uuid4()
PHOTO_PAYLOAD = {"mediaIds": [str(MEDIA_ID)]}


@pytest.fixture
async def can_download(day_owner):
    remote_key = (await upload_photo(day_owner.client, media_id=MEDIA_ID)).json()["remoteKey"]

    async def request_photo(user):
        return (await user.client.get(f"/media/{remote_key}")).is_success

    return request_photo


@pytest.fixture
async def shared_card(day_owner, friend, shared_board, can_download):
    card = build_card("photo", payload=PHOTO_PAYLOAD)
    await push_cards(day_owner, card)
    assert await can_download(friend)
    return card


@pytest.fixture
async def member(create_user):
    return await create_user("Ari")


@pytest.fixture
async def box_id(day_owner, member):
    return await create_shared_box(day_owner, member)


@pytest.fixture
async def box_card(day_owner, member, box_id, can_download):
    card = build_box_card(box_id, day_owner.id, "photo", payload=PHOTO_PAYLOAD)
    await push_changes(day_owner.client, build_change(box_id, card))
    assert await can_download(member)
    return card


@pytest.mark.parametrize(
    "fields",
    [{"deletedAt": "2027-01-07T00:00:00Z"}, {"payload": {"mediaIds": []}}],
    ids=["card-deleted", "photo-removed"],
)
async def test_friend_loses_a_photo_that_no_live_card_lists(
    day_owner, friend, shared_card, can_download, fields
):
    change = build_change(day_owner.id, edit_row(shared_card, 1, **fields), before=shared_card)
    await push_changes(day_owner.client, change)

    assert not await can_download(friend)


async def test_unsharing_ends_a_friends_access(
    day_owner, friend, shared_board, shared_card, can_download
):
    await push_board(day_owner, edit_row(shared_board, 1, **build_sharing()), before=shared_board)

    assert not await can_download(friend)


async def test_friend_cannot_download_a_photo_of_a_private_day(
    day_owner, friend, shared_board, can_download
):
    await push_cards(day_owner, build_card("photo", date="2027-01-05", payload=PHOTO_PAYLOAD))

    assert not await can_download(friend)


async def test_friends_own_card_with_the_media_id_grants_nothing(
    friend, shared_board, can_download
):
    await push_cards(friend, build_card("photo", payload=PHOTO_PAYLOAD))

    assert not await can_download(friend)


async def test_members_own_box_card_with_the_media_id_grants_nothing(member, box_id, can_download):
    card = build_box_card(box_id, member.id, "photo", payload=PHOTO_PAYLOAD)
    await push_changes(member.client, build_change(box_id, card))

    assert not await can_download(member)


async def test_friend_cannot_download_a_box_photo(friend, shared_board, box_card, can_download):
    assert not await can_download(friend)


async def test_member_cannot_download_a_journal_photo(member, box_id, shared_card, can_download):
    assert not await can_download(member)


async def test_leaving_the_box_ends_access(member, box_id, box_card, can_download):
    await member.client.post(f"/boxes/{box_id}/leave")

    assert not await can_download(member)


async def test_deleting_the_box_card_ends_access(day_owner, member, box_id, box_card, can_download):
    change = build_change(box_id, delete_row(box_card, 1), before=box_card)
    await push_changes(day_owner.client, change)

    assert not await can_download(member)
