import asyncio
import signal
from contextlib import asynccontextmanager

import httpx
import pytest
from sqlalchemy import text

from dev.sync_rows import build_card, build_change
from tests.processes.locks import list_blocked_pids, wait_for_blocked_connections
from tests.sync.api import post_changes, pull_rows, push_changes


@asynccontextmanager
async def block_push(session, client, changes):
    """Yield the task of a push that has written its card and waits to write its board."""
    await session.exec(text("LOCK TABLE board IN SHARE MODE"))
    push_task = asyncio.create_task(post_changes(client, *changes))
    await wait_for_blocked_connections(session.bind, 1)
    yield push_task
    await session.commit()


async def test_server_killed_during_a_push_stores_none_of_it_and_accepts_the_retry(
    session, profile, changes, create_token, start_api_process, connect_client
):
    process = await start_api_process()
    client = await connect_client(process, await create_token(profile))
    acknowledged_card = build_card()
    await push_changes(client, build_change(profile.id, acknowledged_card))

    async with block_push(session, client, changes) as push_task:
        await process.stop(signal.SIGKILL)
        with pytest.raises(httpx.TransportError):
            await push_task
    await process.start()

    assert await pull_rows(client) == [acknowledged_card]
    await push_changes(client, *changes)
    assert await pull_rows(client) == [acknowledged_card, *(change["after"] for change in changes)]


async def test_connection_lost_during_a_push_gives_503_and_the_retry_applies(
    session, signed_in_client, changes
):
    async with block_push(session, signed_in_client, changes) as push_task:
        [blocked_pid] = await list_blocked_pids(session.bind)
        await session.scalar(text("SELECT pg_terminate_backend(:pid)"), {"pid": blocked_pid})
        response = await push_task

    await push_changes(signed_in_client, *changes)

    assert response.status_code == 503
    assert await pull_rows(signed_in_client) == [change["after"] for change in changes]
