import pytest

from tests.api import get_json
from tests.circle.api import block_user, post_comment, put_reaction, remove_friend, share_day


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
