import pytest
import socketio
from sqlmodel import delete

from dayleaf.accounts.models import AuthSession

SERVER_DISCONNECT = ("disconnect", "server disconnect")


@pytest.mark.parametrize("auth", [None, {"token": "text"}, {"token": 1}, {"token": "\ud83c"}])
async def test_socket_without_a_valid_token_is_refused(app_url, connect_socket, auth):
    with pytest.raises(socketio.exceptions.ConnectionError):
        await connect_socket(app_url, auth)


async def test_revoked_session_cannot_connect(signed_in_client, connect_device):
    await signed_in_client.post("/auth/signout")

    with pytest.raises(socketio.exceptions.ConnectionError):
        await connect_device(signed_in_client)


async def test_https_origin_from_android_is_accepted(signed_in_client, connect_device):
    socket = await connect_device(signed_in_client, headers={"Origin": "https://api.example.com"})

    assert socket.client.connected


async def test_polling_transport_is_refused(client):
    response = await client.get("/socket.io/", params={"EIO": 4, "transport": "polling"})

    assert response.status_code == 400


async def test_sign_out_disconnects_only_that_session(
    signed_in_client, profile, create_client, connect_device
):
    socket = await connect_device(signed_in_client)
    other_socket = await connect_device(await create_client(profile))

    await signed_in_client.post("/auth/signout")

    assert await socket.receive_event() == SERVER_DISCONNECT
    assert await other_socket.drain_events() == []


async def test_account_deletion_asks_the_other_devices_to_pull_before_disconnecting(
    signed_in_client, profile, create_client, connect_device
):
    other_socket = await connect_device(await create_client(profile))

    await signed_in_client.delete("/account")

    assert await other_socket.receive_event() == ("sync:available",)
    assert await other_socket.receive_event() == SERVER_DISCONNECT


async def test_session_check_disconnects_an_unannounced_revocation(
    app, session, box, connect_device
):
    revoked_socket = await connect_device(box.member.client)
    valid_socket = await connect_device(box.owner.client)
    await session.exec(delete(AuthSession).filter_by(user_id=box.member.id))
    await session.commit()

    await app.state.realtime.disconnect_invalid_sessions()

    assert await revoked_socket.receive_event() == SERVER_DISCONNECT
    assert await valid_socket.drain_events() == []


async def test_malformed_box_id_is_not_joined(signed_in_client, connect_device):
    socket = await connect_device(signed_in_client)

    assert await socket.join_box("text") == {"ok": False}
