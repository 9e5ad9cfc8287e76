import asyncio
import os
import shutil
import subprocess
from contextlib import AsyncExitStack
from pathlib import Path
from tempfile import TemporaryDirectory

import httpx
import pytest

from dev.database import prepare_database
from dev.processes import (
    LOOPBACK_HOST,
    WAIT_TIMEOUT_SECONDS,
    ServerProcess,
    create_api_process,
    find_free_port,
    wait_until,
)
from dev.sync_rows import build_board, build_card, build_change
from tests.apps import SESSION_SECRET

APP_FACTORY = "dayleaf.main:create_production_app"


def find_postgres_program(name):
    # Debian keeps PostgreSQL's server programs out of PATH.
    path = shutil.which(name) or max(
        Path("/usr/lib/postgresql").glob(f"*/bin/{name}"), default=None
    )
    assert path, f"{name}, a program of the PostgreSQL server, must be in PATH"
    return path


@pytest.fixture(scope="module")
def postgres_process():
    # PostgreSQL refuses to run as root, and only the current user can enter tmp_path.
    user = "nobody" if os.geteuid() == 0 else None
    with TemporaryDirectory(prefix="dayleaf-postgres-") as directory:
        if user:
            shutil.chown(directory, user)
        options = ["--username=dayleaf", "--auth=trust", "--encoding=UTF8", "--no-sync"]
        command = [find_postgres_program("initdb"), "--no-locale", *options, directory]
        subprocess.run(command, user=user, cwd=directory, check=True)
        port = find_free_port()
        options = [f"--port={port}", f"--listen_addresses={LOOPBACK_HOST}", "-k", ""]
        command = [find_postgres_program("postgres"), "-D", directory, *options]
        yield ServerProcess(command=command, port=port, directory=directory, user=user)


@pytest.fixture
async def private_database_url(postgres_process):
    """The URL of a migrated database in the running `postgres_process`."""
    url = f"postgresql://dayleaf@{postgres_process.address}/dayleaf"

    async def is_ready():
        process = await asyncio.create_subprocess_exec(
            find_postgres_program("pg_isready"), "-d", url
        )
        return await process.wait() == 0

    async with postgres_process:
        await wait_until(is_ready)
        await asyncio.to_thread(prepare_database, url)
        yield url


@pytest.fixture(scope="module")
async def redis_process(tmp_path_factory):
    assert shutil.which("redis-server"), "redis-server must be in PATH"
    port = find_free_port()
    command = ["redis-server", "--port", str(port), "--bind", LOOPBACK_HOST, "--save", ""]
    directory = tmp_path_factory.mktemp("redis")
    async with ServerProcess(command=command, port=port, directory=directory) as process:
        yield process


@pytest.fixture(scope="module")
async def start_api_process(database_url, tmp_path_factory):
    """Returns a factory of production servers that accept the sessions of `app`."""
    environment = {
        "DATABASE_URL": database_url,
        "SESSION_SECRET": SESSION_SECRET,
        "MEDIA_DIRECTORY": str(tmp_path_factory.mktemp("media")),
        "GOOGLE_IOS_CLIENT_ID": "ios-client",
        "GOOGLE_ANDROID_CLIENT_ID": "android-client",
    }
    async with AsyncExitStack() as exit_stack:

        async def start_process(**overrides):
            process = create_api_process(APP_FACTORY, environment | overrides)
            return await exit_stack.enter_async_context(process)

        yield start_process


@pytest.fixture
async def connect_client():
    async with AsyncExitStack() as exit_stack:

        async def open_client(process, token):
            client = httpx.AsyncClient(
                base_url=f"http://{process.address}",
                headers={"Authorization": f"Bearer {token}"},
                timeout=WAIT_TIMEOUT_SECONDS,
                trust_env=False,
            )
            return await exit_stack.enter_async_context(client)

        yield open_client


@pytest.fixture
def changes(profile):
    """A batch that writes two tables, so that a fault can occur between them."""
    return [
        build_change(profile.id, build_card()),
        build_change(profile.id, build_board(), entity_type="board"),
    ]
