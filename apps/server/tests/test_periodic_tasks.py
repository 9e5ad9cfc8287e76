import asyncio
from datetime import timedelta

from dayleaf.periodic_tasks import run_periodic_task


async def test_task_runs_again_after_a_failure():
    calls = asyncio.Queue()

    async def record_call_and_fail():
        calls.put_nowait("call")
        raise RuntimeError("database unreachable")

    async with asyncio.timeout(10), run_periodic_task(record_call_and_fail, interval=timedelta(0)):
        assert [await calls.get(), await calls.get()] == ["call", "call"]
