from dataclasses import dataclass
from datetime import datetime
from enum import StrEnum
from typing import Protocol
from uuid import UUID

from dayleaf.billing.errors import StoreNotConfiguredError


class Store(StrEnum):
    APPLE = "apple"
    GOOGLE = "google"


class SubscriptionStatus(StrEnum):
    ACTIVE = "active"
    PAST_DUE = "past_due"
    CANCELED = "canceled"


@dataclass(frozen=True, kw_only=True)
class VerifiedSubscription:
    """The state of a subscription as its store reports it."""

    store: Store
    provider_ref: str
    product_id: str
    status: SubscriptionStatus
    current_period_end: datetime
    # None if the subscription grants no access.
    pro_until: datetime | None
    # When the request to the store started. Orders the results of concurrent verifications.
    verified_at: datetime
    # The profile id that the app attached to the purchase.
    purchaser_id: UUID | None = None
    is_sandbox: bool = False
    needs_acknowledgement: bool = False
    replaced_provider_ref: str | None = None


class ReceiptVerifier(Protocol):
    async def verify_receipt(self, receipt: str) -> VerifiedSubscription:
        """Return the current state of the subscription, however old `receipt` is."""

    async def fetch_subscription(
        self, provider_ref: str, *, is_sandbox: bool
    ) -> VerifiedSubscription:
        """Return the current state of a subscription that was verified before."""


class AppleVerifier(ReceiptVerifier, Protocol):
    async def verify_notification(
        self, signed_payload: str, *, is_sandbox: bool
    ) -> VerifiedSubscription | None:
        """Return the current state of the Pro subscription concerned, if there is one."""


class GoogleVerifier(ReceiptVerifier, Protocol):
    async def acknowledge_purchase(self, subscription: VerifiedSubscription) -> None: ...


@dataclass(frozen=True, kw_only=True)
class ReceiptVerifiers:
    """The verifier of each store, or None for a store that is not configured."""

    apple: AppleVerifier | None
    google: GoogleVerifier | None

    def require_verifier(self, store: Store) -> ReceiptVerifier:
        verifier = self.apple if store is Store.APPLE else self.google
        if verifier is None:
            raise StoreNotConfiguredError(store=store)
        return verifier


def parse_purchaser_id(account_token: str | None) -> UUID | None:
    try:
        return UUID(account_token or "")
    except ValueError:
        return None
