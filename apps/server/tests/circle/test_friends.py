from tests.api import get_json
from tests.circle.api import (
    accept_invite,
    block_user,
    build_day_path,
    can_view_day,
    create_invite,
    list_friend_names,
    post_comment,
    put_reaction,
    remove_friend,
    share_day,
)


async def test_friend_list_has_the_latest_day_shared_with_the_caller(
    day_owner, friend, other_friend
):
    await share_day(day_owner, friend, date="2027-01-04")
    await share_day(day_owner, friend, date="2027-01-03")
    await share_day(day_owner, other_friend, date="2027-01-05")

    [entry] = (await get_json(friend, "/circle"))["friends"]

    assert entry["lastSharedDate"] == "2027-01-04"


async def test_removal_empties_both_friend_lists(day_owner, friend):
    await remove_friend(day_owner, friend)

    assert await list_friend_names(day_owner) == await list_friend_names(friend) == []


async def test_blocking_ends_the_friendship(day_owner, friend, shared_board):
    await block_user(day_owner, friend)

    assert await list_friend_names(friend) == []
    assert not await can_view_day(friend, day_owner)


async def test_only_the_blocker_sees_the_block(day_owner, friend):
    await block_user(day_owner, friend)

    expected_user = {"id": str(friend.id), "displayName": "Jon"}
    assert (await get_json(day_owner, "/circle"))["blockedUsers"] == [expected_user]
    assert (await get_json(friend, "/circle"))["blockedUsers"] == []


async def test_unblocking_allows_a_new_invite_but_restores_no_friendship(day_owner, friend):
    await block_user(day_owner, friend)

    await day_owner.client.delete(f"/circle/blocks/{friend.id}")

    assert await list_friend_names(day_owner) == []
    assert (await accept_invite(friend, (await create_invite(day_owner))["code"])).is_success


async def test_block_hides_comments_and_reactions_on_a_mutual_friends_day_from_the_blocker(
    day_owner, friend, other_friend, shared_board
):
    await post_comment(other_friend, day_owner)
    await put_reaction(other_friend, day_owner)

    await block_user(friend, other_friend)

    day = await get_json(friend, build_day_path(day_owner))
    assert (day["comments"], day["reactions"]) == ([], [])
    assert (await get_json(friend, "/circle/feed"))["days"][0]["commentCount"] == 0
    assert len((await get_json(day_owner, build_day_path(day_owner)))["comments"]) == 1


async def test_owners_block_hides_comments_on_their_day_from_everyone(
    day_owner, friend, other_friend, shared_board
):
    await post_comment(other_friend, day_owner)

    await block_user(day_owner, other_friend)

    assert (await get_json(friend, build_day_path(day_owner)))["comments"] == []
