import asyncio
import logging
from collections.abc import AsyncIterator, Awaitable, Callable
from contextlib import asynccontextmanager, suppress
from datetime import timedelta

logger = logging.getLogger(__name__)


@asynccontextmanager
async def run_periodic_task(
    task_function: Callable[[], Awaitable[None]], *, interval: timedelta
) -> AsyncIterator[None]:
    """Call `task_function` after each `interval` until the context exits, even if a call fails."""

    async def repeat_task() -> None:
        while True:
            await asyncio.sleep(interval.total_seconds())
            try:
                await task_function()
            except Exception:
                logger.exception("A periodic task failed and runs again in %s", interval)

    task = asyncio.create_task(repeat_task())
    try:
        yield
    finally:
        task.cancel()
        with suppress(asyncio.CancelledError):
            await task
