import re
from dataclasses import replace
from datetime import timedelta

from dayleaf.billing.errors import InvalidReceiptError
from dayleaf.billing.verifier import (
    ReceiptVerifiers,
    Store,
    SubscriptionStatus,
    VerifiedSubscription,
)
from dayleaf.timestamps import get_current_time

# Each state's status, days until the period ends, and days until access ends.
RECEIPT_STATES = {
    "active": (SubscriptionStatus.ACTIVE, 30, 30),
    "canceled": (SubscriptionStatus.CANCELED, 12, 12),
    "past_due": (SubscriptionStatus.PAST_DUE, -2, 5),
    "on_hold": (SubscriptionStatus.PAST_DUE, -9, None),
    "lapsed": (SubscriptionStatus.CANCELED, -1, None),
}
RECEIPT_PATTERN = re.compile(
    rf"dev:(?P<state>{'|'.join(RECEIPT_STATES)}):(?P<reference>.{{1,200}})"
)


class FakeReceiptVerifier:
    """Accepts `dev:<state>:<reference>`. Receipts with one reference are one subscription."""

    def __init__(self, store: Store) -> None:
        self._store = store
        self._subscriptions: dict[str, VerifiedSubscription] = {}

    async def verify_receipt(self, receipt: str) -> VerifiedSubscription:
        match = RECEIPT_PATTERN.fullmatch(receipt)
        if match is None:
            raise InvalidReceiptError(
                f"receipt must have the form dev:<{'|'.join(RECEIPT_STATES)}>:<reference>"
            )
        status, period_days, access_days = RECEIPT_STATES[match["state"]]
        now = get_current_time()
        subscription = VerifiedSubscription(
            store=self._store,
            provider_ref=match["reference"],
            product_id="pro",
            status=status,
            current_period_end=now + timedelta(days=period_days),
            pro_until=now + timedelta(days=access_days) if access_days else None,
            verified_at=now,
        )
        self._subscriptions[subscription.provider_ref] = subscription
        return subscription

    async def fetch_subscription(
        self, provider_ref: str, *, is_sandbox: bool
    ) -> VerifiedSubscription:
        if provider_ref not in self._subscriptions:
            raise InvalidReceiptError("provider_ref was verified before this process started")
        return replace(self._subscriptions[provider_ref], verified_at=get_current_time())

    async def verify_notification(
        self, signed_payload: str, *, is_sandbox: bool
    ) -> VerifiedSubscription:
        return await self.verify_receipt(signed_payload)

    async def acknowledge_purchase(self, subscription: VerifiedSubscription) -> None:
        """Fake purchases need no acknowledgement."""


def create_fake_receipt_verifiers() -> ReceiptVerifiers:
    return ReceiptVerifiers(
        apple=FakeReceiptVerifier(Store.APPLE), google=FakeReceiptVerifier(Store.GOOGLE)
    )
