"""Applies the stores' answers. Functions commit, so that no transaction spans a store request."""

import logging
from datetime import timedelta
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncEngine
from sqlmodel import col, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from dayleaf.billing.errors import StoreUnavailableError
from dayleaf.billing.models import Subscription
from dayleaf.billing.schedule import MAX_LAPSED_AGE, REGULAR_INTERVAL, RETRY_INTERVAL
from dayleaf.billing.subscriptions import save_subscription
from dayleaf.billing.verifier import ReceiptVerifiers, VerifiedSubscription
from dayleaf.errors import DomainError
from dayleaf.timestamps import get_current_time

REVERIFICATION_INTERVAL = timedelta(minutes=1)

logger = logging.getLogger(__name__)


async def apply_subscription(
    session: AsyncSession,
    *,
    verifiers: ReceiptVerifiers,
    verified: VerifiedSubscription,
    submitter_id: UUID | None = None,
) -> None:
    """Store `verified`, then acknowledge it. Re-verification retries a failed acknowledgement."""
    has_owner = await save_subscription(session, verified=verified, submitter_id=submitter_id)
    await session.commit()
    if has_owner and verified.needs_acknowledgement and verifiers.google:
        try:
            await verifiers.google.acknowledge_purchase(verified)
        except DomainError as error:
            logger.warning("Acknowledging a Google Play purchase failed: %s", error)


async def reverify_all_users(engine: AsyncEngine, verifiers: ReceiptVerifiers) -> None:
    async with AsyncSession(engine, expire_on_commit=False) as session:
        await reverify_due_subscriptions(session, verifiers=verifiers)


async def reverify_due_subscriptions(
    session: AsyncSession, *, verifiers: ReceiptVerifiers, user_id: UUID | None = None
) -> None:
    """Update the subscriptions of `user_id`, or of all users, whose verification is due."""
    while subscription := await claim_due_subscription(session, user_id=user_id):
        try:
            verified = await verifiers.require_verifier(subscription.store).fetch_subscription(
                subscription.provider_ref, is_sandbox=subscription.is_sandbox
            )
        except StoreUnavailableError as error:
            logger.warning("Re-verifying a subscription failed: %s", error)
        except DomainError as error:
            # Routine for Google, which forgets a purchase token 60 days after its expiry.
            logger.info("Re-verifying a subscription was refused: %s", error)
            await postpone_verification(session, subscription=subscription, delay=REGULAR_INTERVAL)
            await session.commit()
        else:
            await apply_subscription(session, verifiers=verifiers, verified=verified)


async def claim_due_subscription(
    session: AsyncSession, *, user_id: UUID | None
) -> Subscription | None:
    """Postpone one due subscription, which hides it from other processes and schedules a retry."""
    now = get_current_time()
    query = select(Subscription).where(
        Subscription.next_verification_at <= now,
        Subscription.current_period_end > now - MAX_LAPSED_AGE,
    )
    if user_id:
        query = query.where(Subscription.user_id == user_id)
    result = await session.exec(
        query.order_by(col(Subscription.next_verification_at))
        .limit(1)
        .with_for_update(skip_locked=True)
    )
    subscription = result.first()
    if subscription:
        await postpone_verification(session, subscription=subscription, delay=RETRY_INTERVAL)
    await session.commit()
    return subscription


async def postpone_verification(
    session: AsyncSession, *, subscription: Subscription, delay: timedelta
) -> None:
    await session.exec(
        update(Subscription)
        .filter_by(store=subscription.store, provider_ref=subscription.provider_ref)
        .values(next_verification_at=get_current_time() + delay)
    )
