import pytest

from dev.sync_rows import DEFAULT_DATE, build_sharing, edit_row
from tests.api import get_json
from tests.circle.api import (
    block_user,
    build_day_path,
    list_activity_types,
    post_comment,
    push_board,
    put_reaction,
    remove_friend,
    share_day,
)


async def mark_all_seen(user):
    activities = (await get_json(user, "/circle/activity"))["activities"]
    body = {"activityIds": [activity["id"] for activity in activities]}
    (await user.client.post("/circle/activity/seen", json=body)).raise_for_status()


@pytest.fixture
async def seen_board(shared_board, day_owner, friend, other_friend):
    for user in (day_owner, friend, other_friend):
        await mark_all_seen(user)
    return shared_board


async def test_accepted_invite_is_activity_for_the_inviter(day_owner, friend):
    assert await list_activity_types(day_owner) == ["inviteAccepted"]


async def test_shared_day_is_activity_for_its_recipients_only(day_owner, friend, other_friend):
    await share_day(day_owner, friend)

    [activity] = (await get_json(friend, "/circle/activity"))["activities"]

    assert (activity["type"], activity["actor"]["displayName"]) == ("dayShared", "Mara")
    assert (activity["ownerId"], activity["date"]) == (str(day_owner.id), DEFAULT_DATE)
    assert await list_activity_types(other_friend) == []


async def test_user_cannot_mark_another_users_activity_as_seen(friend, other_friend, shared_board):
    [activity] = (await get_json(friend, "/circle/activity"))["activities"]

    await other_friend.client.post("/circle/activity/seen", json={"activityIds": [activity["id"]]})

    assert await list_activity_types(friend) == ["dayShared"]


async def test_decorating_a_shared_day_is_no_activity(day_owner, friend, seen_board):
    await push_board(day_owner, edit_row(seen_board, 1, background="dots"), before=seen_board)

    assert await list_activity_types(friend) == []


async def test_unsharing_deletes_the_recipients_activity(day_owner, friend, shared_board):
    await push_board(day_owner, edit_row(shared_board, 1, **build_sharing()), before=shared_board)

    assert await list_activity_types(friend) == []


async def test_removal_deletes_only_the_activity_of_that_friendship(
    day_owner, friend, other_friend, seen_board
):
    await post_comment(friend, day_owner)
    await post_comment(other_friend, day_owner)

    await remove_friend(day_owner, friend)

    assert await list_activity_types(friend) == []
    assert await list_activity_types(day_owner) == ["comment"]


async def test_replaced_reaction_is_one_activity(day_owner, friend, seen_board):
    await put_reaction(friend, day_owner, "❤️")
    await put_reaction(friend, day_owner, "😂")

    assert await list_activity_types(day_owner) == ["reaction"]


async def test_withdrawn_reaction_leaves_no_activity(day_owner, friend, seen_board):
    await put_reaction(friend, day_owner)

    await friend.client.delete(f"{build_day_path(day_owner)}/reaction")

    assert await list_activity_types(day_owner) == []


async def test_deleted_comment_leaves_no_activity(day_owner, friend, seen_board):
    comment = (await post_comment(friend, day_owner)).json()

    await friend.client.delete(f"{build_day_path(day_owner)}/comments/{comment['id']}")

    assert await list_activity_types(day_owner) == []


async def test_reply_is_activity_for_earlier_commenters_only(
    day_owner, friend, other_friend, seen_board
):
    await post_comment(friend, day_owner)

    await post_comment(day_owner, day_owner)

    assert await list_activity_types(friend) == ["comment"]
    assert await list_activity_types(other_friend) == []


async def test_blocked_users_comment_is_no_activity(day_owner, friend, other_friend, seen_board):
    await post_comment(friend, day_owner)
    await block_user(friend, other_friend)

    await post_comment(other_friend, day_owner)

    assert await list_activity_types(friend) == []
