import pytest

from dayleaf.realtime.schemas import BoxReference
from dev.sync_rows import build_box_card, build_card, build_change, delete_row
from tests.boxes.api import post_join, remove_member
from tests.sync.api import post_changes, pull_page, push_changes


async def pull_record(user):
    [record] = (await pull_page(user.client))["records"]
    return record


@pytest.mark.parametrize("role", ["owner", "member"])
async def test_upsert_event_has_the_record_that_the_receiver_would_pull(box, connect_device, role):
    receiver = getattr(box, role)
    socket = await connect_device(receiver.client, box_id=box.id)

    await box.add_card(box.owner, "weather", conflictTexts=["A draft"])

    assert await socket.drain_events() == [("card:upsert", await pull_record(receiver))]


async def test_deletion_emits_a_delete_event(box, connect_device):
    card = await box.add_card(box.owner)
    socket = await connect_device(box.member.client, box_id=box.id)

    await push_changes(box.owner.client, build_change(box.id, delete_row(card, 1), before=card))

    assert await socket.drain_events() == [("card:delete", await pull_record(box.member))]


async def test_rejected_batch_emits_nothing(box, connect_device):
    socket = await connect_device(box.member.client, box_id=box.id)
    cards = [build_box_card(box.id, box.owner.id, w=width) for width in (2, 3)]

    await post_changes(box.owner.client, *(build_change(box.id, card) for card in cards))

    assert await socket.drain_events() == []


async def test_non_member_receives_no_event(box, signed_in_client, connect_device):
    socket = await connect_device(signed_in_client, box_id=box.id)

    await box.add_card(box.owner, "spending")

    assert await socket.drain_events() == []


async def test_removed_member_receives_no_event_from_the_last_member(box, connect_device):
    socket = await connect_device(box.member.client, box_id=box.id)
    await remove_member(box)
    await socket.drain_events()

    await box.add_card(box.owner, "spending")

    assert await socket.drain_events() == []


async def test_journal_push_notifies_only_the_users_other_devices(
    signed_in_client, profile, create_client, create_user, connect_device
):
    origin_socket = await connect_device(signed_in_client)
    second_socket = await connect_device(await create_client(profile))
    other_user_socket = await connect_device((await create_user()).client)

    await push_changes(signed_in_client, build_change(profile.id, build_card()))

    assert await second_socket.drain_events() == [("sync:available",)]
    assert await origin_socket.drain_events() == []
    assert await other_user_socket.drain_events() == []


@pytest.mark.parametrize(
    ("method", "path"),
    [
        ("PATCH", "/boxes/{box.id}"),
        ("POST", "/boxes/{box.id}/code"),
        ("POST", "/boxes/{box.id}/leave"),
        ("DELETE", "/boxes/{box.id}/members/{box.member.id}"),
        ("DELETE", "/boxes/{box.id}"),
        ("DELETE", "/account"),
    ],
)
async def test_member_is_notified_of_a_box_change(box, connect_device, method, path):
    socket = await connect_device(box.member.client)

    await box.owner.client.request(method, path.format(box=box), json={"name": "Home"})

    assert await socket.drain_events() == [
        ("box:changed", {"boxId": str(box.id)}),
        ("sync:available",),
    ]


async def test_member_is_notified_of_a_new_display_name(box, connect_device):
    socket = await connect_device(box.member.client)

    await box.owner.client.patch("/profile", json={"displayName": "Alexa"})

    assert await socket.receive_event() == ("box:changed", {"boxId": str(box.id)})


async def test_member_is_notified_of_a_join(box, signed_in_client, connect_device):
    socket = await connect_device(box.member.client)

    await post_join(signed_in_client, box.code)

    assert await socket.receive_event() == ("box:changed", {"boxId": str(box.id)})


async def test_push_message_reaches_only_its_recipients(app, box, connect_device):
    recipient_socket = await connect_device(box.member.client)
    other_socket = await connect_device(box.owner.client)

    message = BoxReference(box_id=box.id)
    await app.state.realtime.publisher.publish_push_message([box.member.id], message)

    assert await recipient_socket.drain_events() == [("push:message", {"boxId": str(box.id)})]
    assert await other_socket.drain_events() == []
