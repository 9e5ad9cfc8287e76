"""Stores verified subscriptions. This module is the only writer of `Profile.pro_until`."""

from uuid import UUID

from sqlmodel import col, func, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from dayleaf.accounts.models import Profile
from dayleaf.billing.errors import ReceiptInUseError
from dayleaf.billing.models import Subscription
from dayleaf.billing.schedule import calculate_next_verification_time
from dayleaf.billing.verifier import SubscriptionStatus, VerifiedSubscription


async def find_current_subscription(session: AsyncSession, *, user_id: UUID) -> Subscription | None:
    """Return the subscription that grants the longest access, or else the one that ended last."""
    result = await session.exec(
        select(Subscription)
        .where(Subscription.user_id == user_id)
        .order_by(
            col(Subscription.pro_until).desc().nulls_last(),
            col(Subscription.current_period_end).desc(),
        )
    )
    return result.first()


async def save_subscription(
    session: AsyncSession, *, verified: VerifiedSubscription, submitter_id: UUID | None
) -> bool:
    """Store `verified` for its owner. Returns False, and stores nothing, if it has no owner.

    `submitter_id` is the user who sent the receipt, or None if the update came from the store.
    Raises ReceiptInUseError if the owner is another user.
    """
    # Writes are rare and short, and can affect two subscriptions and two users: one lock for all.
    await session.exec(select(func.pg_advisory_xact_lock(func.hashtext("subscription"))))
    stored = await session.get(
        Subscription, (verified.store, verified.provider_ref), populate_existing=True
    )
    owner_id = await find_owner_id(session, verified=verified, stored=stored) or submitter_id
    if owner_id is None:
        return False
    if submitter_id not in (None, owner_id):
        raise ReceiptInUseError
    if stored and stored.verified_at > verified.verified_at:
        return True

    affected_user_ids = {owner_id, stored.user_id} if stored else {owner_id}
    await session.merge(build_subscription(verified, user_id=owner_id))
    affected_user_ids |= await revoke_replaced_subscriptions(session, verified=verified)
    await update_pro_until(session, user_ids=affected_user_ids)
    return True


async def find_owner_id(
    session: AsyncSession, *, verified: VerifiedSubscription, stored: Subscription | None
) -> UUID | None:
    # The purchaser comes first because Apple keeps the originalTransactionId when the same
    # Apple account subscribes again for another user. A deleted purchaser owns nothing.
    purchaser = await session.get(Profile, verified.purchaser_id) if verified.purchaser_id else None
    if purchaser:
        return purchaser.id
    return stored.user_id if stored else None


def build_subscription(verified: VerifiedSubscription, *, user_id: UUID) -> Subscription:
    return Subscription(
        store=verified.store,
        provider_ref=verified.provider_ref,
        user_id=user_id,
        is_sandbox=verified.is_sandbox,
        status=verified.status,
        current_period_end=verified.current_period_end,
        pro_until=verified.pro_until,
        replaced_provider_ref=verified.replaced_provider_ref,
        verified_at=verified.verified_at,
        next_verification_at=calculate_next_verification_time(verified),
    )


async def revoke_replaced_subscriptions(
    session: AsyncSession, *, verified: VerifiedSubscription
) -> set[UUID]:
    """Revoke the predecessor of `verified`, and `verified` itself if it has a successor.

    Google can report a replaced purchase token as active. Returns the ids of the affected users.
    """
    provider_ref = col(Subscription.provider_ref)
    result = await session.exec(
        update(Subscription)
        .where(
            col(Subscription.store) == verified.store,
            provider_ref.in_([verified.provider_ref, verified.replaced_provider_ref]),
            provider_ref.in_(select(Subscription.replaced_provider_ref).correlate(None)),
        )
        .values(status=SubscriptionStatus.CANCELED, pro_until=None)
        .returning(col(Subscription.user_id))
    )
    return set(result.scalars())


async def update_pro_until(session: AsyncSession, *, user_ids: set[UUID]) -> None:
    latest_pro_until = (
        select(func.max(Subscription.pro_until))
        .where(Subscription.user_id == Profile.id)
        .scalar_subquery()
    )
    await session.exec(
        update(Profile).where(col(Profile.id).in_(user_ids)).values(pro_until=latest_pro_until)
    )
