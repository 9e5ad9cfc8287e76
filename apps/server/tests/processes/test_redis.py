"""Two API processes share a Redis. Requests go to the first and sockets to the second."""

import asyncio
import signal

import pytest
from redis.asyncio import Redis

from dev.processes import wait_until
from dev.sync_rows import build_box_card, build_card, build_change
from tests.boxes.api import post_box, post_join
from tests.sync.api import pull_rows, push_changes


@pytest.fixture(scope="module")
async def api_processes(redis_process, start_api_process):
    overrides = {
        "REDIS_URL": f"redis://{redis_process.address}",
        "INVITE_CODE_RATE_LIMIT": "1/hour",
    }
    return await asyncio.gather(start_api_process(**overrides), start_api_process(**overrides))


@pytest.fixture
async def token(create_token, profile):
    return await create_token(profile)


@pytest.fixture
async def first_client(api_processes, connect_client, token):
    return await connect_client(api_processes[0], token)


@pytest.fixture
async def second_socket(api_processes, connect_socket, token):
    return await connect_socket(f"http://{api_processes[1].address}", {"token": token})


@pytest.fixture
def wait_for_subscriber(redis_process):
    async def list_channels():
        async with Redis.from_url(f"redis://{redis_process.address}") as redis:
            return await redis.pubsub_channels()

    return lambda: wait_until(list_channels)


@pytest.fixture
async def box_change(signed_in_client, profile, second_socket):
    box_id = (await post_box(signed_in_client)).json()["id"]
    await second_socket.join_box(box_id)
    return build_change(box_id, build_box_card(box_id, profile.id))


async def test_event_reaches_a_socket_in_another_process(
    first_client, second_socket, box_change, wait_for_subscriber
):
    await wait_for_subscriber()

    [record] = await push_changes(first_client, box_change)

    assert await second_socket.receive_event() == ("card:upsert", record)


async def test_sign_out_disconnects_a_socket_in_another_process(
    first_client, second_socket, wait_for_subscriber
):
    await wait_for_subscriber()

    await first_client.post("/auth/signout")

    assert await second_socket.receive_event() == ("disconnect", "server disconnect")


async def test_processes_share_a_rate_limit(api_processes, connect_client, token):
    clients = [await connect_client(process, token) for process in api_processes]

    responses = [await post_join(client, "22222222") for client in clients]

    assert [response.status_code for response in responses] == [404, 429]


async def test_push_succeeds_without_redis_and_events_resume_after_its_restart(
    redis_process, first_client, second_socket, profile, box_change, wait_for_subscriber
):
    await wait_for_subscriber()
    await redis_process.stop(signal.SIGKILL)
    card = build_card()
    await push_changes(first_client, build_change(profile.id, card))
    assert await pull_rows(first_client) == [card]

    await redis_process.start()
    await wait_for_subscriber()
    [record] = await push_changes(first_client, box_change)

    assert await second_socket.receive_event() == ("card:upsert", record)
