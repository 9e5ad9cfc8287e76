import asyncio
import signal
from pathlib import Path

import pytest
from sqlalchemy import text

from dev.processes import wait_until
from dev.sync_rows import build_card, build_change
from tests.api import get_error
from tests.apps import build_settings, open_app
from tests.sync.api import post_changes, pull_rows, push_changes

# Every write to this device fails with ENOSPC.
FULL_DEVICE = Path("/dev/full")


async def wait_until_healthy(client):
    async def is_healthy():
        return (await client.get("/health")).is_success

    await wait_until(is_healthy)


@pytest.fixture
async def base_app(private_database_url, tmp_path):
    async with open_app(build_settings(private_database_url, tmp_path)) as app:
        yield app


@pytest.mark.parametrize("stop_signal", [signal.SIGINT, signal.SIGQUIT], ids=["shutdown", "crash"])
async def test_server_answers_503_until_postgresql_is_back_and_loses_no_card(
    postgres_process, signed_in_client, profile, stop_signal
):
    acknowledged, retried = (build_change(profile.id, build_card()) for _ in range(2))
    await push_changes(signed_in_client, acknowledged)

    await postgres_process.stop(stop_signal)
    # The first request finds a closed pooled connection, and the second fails to connect.
    refusals = [await post_changes(signed_in_client, retried) for _ in range(2)]
    await postgres_process.start()
    await wait_until_healthy(signed_in_client)
    await push_changes(signed_in_client, retried)

    assert list(map(get_error, refusals)) == [(503, "database_unavailable")] * 2
    assert await pull_rows(signed_in_client) == [acknowledged["after"], retried["after"]]


async def create_board_file(session):
    """Give the board table a new, empty file. Returns its path within the data directory."""
    await session.exec(text("TRUNCATE board"))
    path = await session.scalar(text("SELECT pg_relation_filepath('board')"))
    await session.commit()
    return path


@pytest.fixture
async def full_board_file(postgres_process, session, client):
    board_file = Path(postgres_process.directory, await create_board_file(session))
    await postgres_process.stop()
    await asyncio.to_thread(board_file.unlink)
    await asyncio.to_thread(board_file.symlink_to, FULL_DEVICE)
    await postgres_process.start()
    await wait_until_healthy(client)


@pytest.mark.skipif(not FULL_DEVICE.exists(), reason="only Linux has /dev/full")
@pytest.mark.usefixtures("full_board_file")
async def test_push_to_a_full_disk_stores_nothing_and_can_be_retried(
    session, signed_in_client, changes
):
    refusal = await post_changes(signed_in_client, *changes)
    assert get_error(refusal) == (503, "database_unavailable")
    assert await pull_rows(signed_in_client) == []

    await create_board_file(session)
    await push_changes(signed_in_client, *changes)

    assert await pull_rows(signed_in_client) == [change["after"] for change in changes]
