import pytest
from obstore.exceptions import GenericError
from obstore.store import LocalStore
from sqlmodel import SQLModel

from dev.sync_rows import build_box_card, build_card, build_change
from tests.api import get_error, get_json
from tests.boxes.api import create_shared_box
from tests.circle.api import (
    build_day_path,
    create_invite,
    list_friend_names,
    post_comment,
    pull_board,
    push_cards,
    put_reaction,
    share_day,
)
from tests.media.photos import upload_photo
from tests.sync.api import pull_rows, push_changes

PRIVATE_PAYLOAD = {"text": "Written by the deleted user"}


@pytest.fixture
async def user(day_owner, friend, other_friend, shared_board):
    """A user with a journal, a photo, a box and activity on both sides of a friendship."""
    await push_cards(friend, build_card(payload=PRIVATE_PAYLOAD))
    await upload_photo(friend.client)
    await share_day(friend, day_owner)
    await create_invite(friend)
    for author, owner in ((friend, day_owner), (day_owner, friend)):
        await post_comment(author, owner, PRIVATE_PAYLOAD["text"])
        await put_reaction(author, owner)
        report = {"commentId": None, "reason": ""}
        await author.client.post(f"{build_day_path(owner)}/reports", json=report)
    box_id = await create_shared_box(friend, other_friend, day_owner)
    box_card = build_box_card(box_id, friend.id, payload=PRIVATE_PAYLOAD)
    await push_changes(friend.client, build_change(box_id, box_card))
    return friend


async def delete_account(user):
    (await user.client.delete("/account")).raise_for_status()


async def test_no_table_keeps_the_users_id_or_text(session, user):
    await delete_account(user)

    for table in SQLModel.metadata.sorted_tables:
        content = str((await session.exec(table.select())).all())
        assert str(user.id) not in content, table.name
        assert PRIVATE_PAYLOAD["text"] not in content, table.name


async def test_only_the_users_photo_files_are_deleted(settings, user, day_owner):
    await upload_photo(day_owner.client)

    await delete_account(user)

    owner_ids = {path.parent.name for path in settings.media_directory.rglob("*.jpg")}
    assert owner_ids == {str(day_owner.id)}


async def test_session_is_revoked(user):
    await delete_account(user)

    assert (await user.client.get("/profile")).status_code == 401


async def test_friends_boards_lose_the_recipient(user, day_owner, other_friend):
    await delete_account(user)

    assert (await pull_board(day_owner))["sharedWith"] == [str(other_friend.id)]


async def test_box_passes_to_the_longest_standing_member(user, other_friend):
    await delete_account(user)

    [box] = await get_json(other_friend, "/boxes")
    assert box["ownerId"] == str(other_friend.id)


async def test_members_pull_the_deletion_of_the_users_box_cards(user, other_friend):
    await delete_account(user)

    [card] = await pull_rows(other_friend.client)
    assert card["deletedAt"] is not None


async def test_storage_failure_keeps_the_account_for_a_retry(user, monkeypatch):
    async def fail_deletion(*_args):
        raise GenericError("unreachable")

    monkeypatch.setattr(LocalStore, "delete_async", fail_deletion)

    assert get_error(await user.client.delete("/account")) == (503, "storage_unavailable")
    assert await list_friend_names(user) == ["Mara"]
