import pytest

from dev.sync_rows import build_card, build_sharing
from tests.api import get_json
from tests.circle.api import (
    block_user,
    build_day_path,
    post_comment,
    push_board,
    push_cards,
    put_reaction,
    remove_friend,
    share_day,
)


async def get_latest_activity(user):
    return (await get_json(user, "/circle/activity"))["activities"][0]


async def test_shared_day_sends_a_push_message_to_its_recipients_only(
    day_owner, friend, other_friend, connect_device
):
    friend_socket = await connect_device(friend.client)
    other_socket = await connect_device(other_friend.client)

    await share_day(day_owner, friend)

    assert await friend_socket.drain_events() == [
        ("push:message", await get_latest_activity(friend))
    ]
    assert await other_socket.drain_events() == []


@pytest.mark.parametrize("send_request", [put_reaction, post_comment])
async def test_reaction_or_comment_sends_a_push_message_to_the_owner(
    day_owner, friend, shared_board, connect_device, send_request
):
    owner_socket = await connect_device(day_owner.client)

    await send_request(friend, day_owner)

    expected_event = ("push:message", await get_latest_activity(day_owner))
    assert await owner_socket.drain_events() == [expected_event]


@pytest.mark.parametrize("end_friendship", [remove_friend, block_user])
async def test_ended_friendship_asks_both_users_devices_to_pull(
    day_owner, friend, connect_device, end_friendship
):
    sockets = [await connect_device(user.client) for user in (day_owner, friend)]

    await end_friendship(friend, day_owner)

    for socket in sockets:
        assert await socket.drain_events() == [("sync:available",)]


async def test_unshared_day_is_announced_to_its_former_recipient(
    day_owner, friend, shared_board, connect_device
):
    friend_socket = await connect_device(friend.client)

    await push_board(day_owner, shared_board | build_sharing(), before=shared_board)

    assert await friend_socket.drain_events() == [("day:changed",)]


async def test_card_of_a_shared_day_is_announced_to_its_recipients_only(
    day_owner, friend, other_friend, connect_device
):
    await share_day(day_owner, friend)
    friend_socket = await connect_device(friend.client)
    other_socket = await connect_device(other_friend.client)

    await push_cards(day_owner, build_card("note"))

    assert await friend_socket.drain_events() == [("day:changed",)]
    assert await other_socket.drain_events() == []


async def test_expense_of_a_shared_day_is_not_announced(
    day_owner, friend, shared_board, connect_device
):
    friend_socket = await connect_device(friend.client)

    await push_cards(day_owner, build_card("expense"))

    assert await friend_socket.drain_events() == []


@pytest.mark.parametrize("send_request", [put_reaction, post_comment])
async def test_reaction_or_comment_is_announced_to_another_recipient(
    day_owner, friend, other_friend, shared_board, connect_device, send_request
):
    other_socket = await connect_device(other_friend.client)

    await send_request(friend, day_owner)

    assert await other_socket.drain_events() == [("day:changed",)]


async def test_comment_is_not_announced_to_a_friend_without_access(
    day_owner, friend, other_friend, connect_device
):
    await share_day(day_owner, friend)
    await share_day(day_owner, other_friend, date="2026-12-24")
    other_socket = await connect_device(other_friend.client)

    await post_comment(friend, day_owner)

    assert await other_socket.drain_events() == []


async def test_comment_is_not_announced_to_a_recipient_who_blocked_its_author(
    day_owner, friend, other_friend, shared_board, connect_device
):
    await block_user(other_friend, friend)
    other_socket = await connect_device(other_friend.client)

    await post_comment(friend, day_owner)

    assert await other_socket.drain_events() == []


async def test_deleted_comment_is_announced_to_the_owner_and_the_recipients(
    day_owner, friend, other_friend, shared_board, connect_device
):
    comment = (await post_comment(friend, day_owner)).json()
    sockets = [await connect_device(user.client) for user in (day_owner, other_friend)]

    await friend.client.delete(f"{build_day_path(day_owner)}/comments/{comment['id']}")

    for socket in sockets:
        assert await socket.drain_events() == [("day:changed",)]


async def test_withdrawn_reaction_is_announced_to_the_owner_and_the_recipients(
    day_owner, friend, other_friend, shared_board, connect_device
):
    await put_reaction(friend, day_owner)
    sockets = [await connect_device(user.client) for user in (day_owner, other_friend)]

    await friend.client.delete(f"{build_day_path(day_owner)}/reaction")

    for socket in sockets:
        assert await socket.drain_events() == [("day:changed",)]


async def test_new_display_name_is_announced_to_friends_only(
    day_owner, friend, other_friend, shared_board, connect_device
):
    owner_socket = await connect_device(day_owner.client)
    other_socket = await connect_device(other_friend.client)

    await friend.client.patch("/profile", json={"displayName": "Jonas"})

    assert await owner_socket.drain_events() == [("day:changed",)]
    assert await other_socket.drain_events() == []


@pytest.mark.parametrize("send_request", [put_reaction, post_comment])
@pytest.mark.parametrize(("method", "path"), [("PATCH", "/profile"), ("DELETE", "/account")])
async def test_account_change_is_announced_to_a_recipient_who_sees_its_response(
    day_owner, friend, other_friend, shared_board, connect_device, send_request, method, path
):
    await send_request(friend, day_owner)
    other_socket = await connect_device(other_friend.client)

    await friend.client.request(method, path, json={"displayName": "Jonas"})

    assert await other_socket.drain_events() == [("day:changed",)]
