"""Each test holds a lock until both processes wait, so that their jobs overlap for certain."""

import asyncio
import os
import sys

import pytest
from alembic import command
from sqlmodel import func, select, update

from dayleaf.database import create_database_engine
from dayleaf.sync.models import Card
from dayleaf.sync.store import lock_scopes
from dev.database import (
    build_alembic_config,
    drop_database,
    execute_database_statement,
    get_database_url,
)
from dev.processes import SERVER_DIRECTORY
from dev.sync_rows import build_card, build_change, delete_row
from tests.processes.locks import wait_for_blocked_connections
from tests.sync.api import pull_page, push_changes

MIGRATION_LOCK_ID = 1


def run_module_twice(database_url, *arguments):
    async def run_module():
        environment = os.environ | {"DATABASE_URL": database_url}
        process = await asyncio.create_subprocess_exec(
            sys.executable, "-m", *arguments, cwd=SERVER_DIRECTORY, env=environment
        )
        return await process.wait()

    return asyncio.gather(run_module(), run_module())


@pytest.fixture
async def empty_database_url():
    url = get_database_url(f"_empty_{os.getpid()}")
    await execute_database_statement(url, "CREATE DATABASE %I")
    yield url
    await asyncio.to_thread(drop_database, url)


async def test_simultaneous_migrations_both_succeed(empty_database_url):
    engine = create_database_engine(empty_database_url)

    async with engine.begin() as connection:
        await connection.execute(select(func.pg_advisory_xact_lock(MIGRATION_LOCK_ID)))
        exit_codes = run_module_twice(empty_database_url, "alembic", "upgrade", "head")
        await wait_for_blocked_connections(engine, 2)
    await engine.dispose()

    assert await exit_codes == [0, 0]
    await asyncio.to_thread(command.check, build_alembic_config(empty_database_url))


async def test_simultaneous_purges_erase_a_card_once(
    database_url, session, signed_in_client, profile
):
    await push_changes(signed_in_client, build_change(profile.id, delete_row(build_card(), 1)))
    await session.exec(update(Card).values(purge_at=func.to_timestamp(0)))
    await session.commit()

    await lock_scopes(session, scope_ids=[profile.id])
    exit_codes = run_module_twice(database_url, "tests.processes.purge_worker")
    await wait_for_blocked_connections(session.bind, 2)
    await session.commit()

    assert await exit_codes == [0, 0]
    [record] = (await pull_page(signed_in_client))["records"]
    assert (record["entityType"], record["revision"]) == ("purgedCard", 2)
