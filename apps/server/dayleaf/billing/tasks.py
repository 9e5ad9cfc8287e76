from contextlib import AbstractAsyncContextManager
from datetime import timedelta

from sqlalchemy.ext.asyncio import AsyncEngine
from sqlmodel.ext.asyncio.session import AsyncSession

from dayleaf.billing.service import reverify_due_subscriptions
from dayleaf.billing.verifier import ReceiptVerifiers
from dayleaf.periodic_tasks import run_periodic_task

POLL_INTERVAL = timedelta(minutes=1)


def run_reverification_task(
    engine: AsyncEngine, verifiers: ReceiptVerifiers
) -> AbstractAsyncContextManager[None]:
    async def reverify_subscriptions() -> None:
        async with AsyncSession(engine, expire_on_commit=False) as session:
            await reverify_due_subscriptions(session, verifiers=verifiers)

    return run_periodic_task(reverify_subscriptions, interval=POLL_INTERVAL)
