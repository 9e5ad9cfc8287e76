"""Runs servers as child processes on loopback, for tests and benchmarks."""

import asyncio
import os
import signal
import socket
import sys
from collections.abc import Awaitable, Callable, Mapping, Sequence
from contextlib import suppress
from dataclasses import dataclass, field
from pathlib import Path
from typing import Self

from dayleaf.config import Settings

LOOPBACK_HOST = "127.0.0.1"
SERVER_DIRECTORY = Path(__file__).parent.parent
WAIT_TIMEOUT_SECONDS = 60


async def wait_until(check_condition: Callable[[], Awaitable[object]]) -> None:
    async with asyncio.timeout(WAIT_TIMEOUT_SECONDS):
        while True:
            if await check_condition():
                return
            await asyncio.sleep(0.05)


def find_free_port() -> int:
    with socket.create_server((LOOPBACK_HOST, 0)) as listener:
        return int(listener.getsockname()[1])


@dataclass(kw_only=True)
class ServerProcess:
    """A program that listens on `port`. It can be stopped and started again."""

    command: Sequence[str | Path]
    port: int
    directory: Path = SERVER_DIRECTORY
    environment: Mapping[str, str] | None = None
    user: str | None = None
    _process: asyncio.subprocess.Process = field(init=False)

    @property
    def address(self) -> str:
        return f"{LOOPBACK_HOST}:{self.port}"

    async def start(self) -> None:
        self._process = await asyncio.create_subprocess_exec(
            *self.command, cwd=self.directory, env=self.environment, user=self.user
        )
        try:
            await wait_until(self._is_listening)
        except BaseException:
            await self.stop()
            raise

    async def stop(self, stop_signal: signal.Signals = signal.SIGINT) -> None:
        with suppress(ProcessLookupError):
            self._process.send_signal(stop_signal)
        await self._process.wait()

    async def __aenter__(self) -> Self:
        await self.start()
        return self

    async def __aexit__(self, *_exception_info: object) -> None:
        await self.stop()

    async def _is_listening(self) -> bool:
        if self._process.returncode is not None:
            raise RuntimeError(f"{self.command} exited with code {self._process.returncode}")
        with socket.socket() as probe:
            return probe.connect_ex((LOOPBACK_HOST, self.port)) == 0


def create_api_process(
    app_factory: str, environment: Mapping[str, str], *, worker_count: int = 1
) -> ServerProcess:
    """Prepare a uvicorn process whose `Settings` come from `environment` alone."""
    port = find_free_port()
    options = [f"--port={port}", f"--workers={worker_count}", "--log-level=warning"]
    # Longer than a client's idle timeout, so that no request races with the server's close.
    options.append("--timeout-keep-alive=75")
    inherited = {
        name: value
        for name, value in os.environ.items()
        if name.lower() not in Settings.model_fields
    }
    return ServerProcess(
        command=[sys.executable, "-m", "uvicorn", "--factory", app_factory, *options],
        port=port,
        environment={**inherited, **environment},
    )
