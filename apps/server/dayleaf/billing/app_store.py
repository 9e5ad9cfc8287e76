"""Verifies App Store subscriptions.

A signed transaction still verifies after a refund, and notifications can arrive twice or out of
order. Both therefore only identify a subscription; its state comes from the App Store Server API.
"""

import asyncio
from collections.abc import Callable
from datetime import UTC, datetime
from typing import TypeVar

import httpx
import jwt
from appstoreserverlibrary.api_client import APIError, APIException, AsyncAppStoreServerAPIClient
from appstoreserverlibrary.models.AutoRenewStatus import AutoRenewStatus
from appstoreserverlibrary.models.Environment import Environment
from appstoreserverlibrary.models.JWSRenewalInfoDecodedPayload import JWSRenewalInfoDecodedPayload
from appstoreserverlibrary.models.JWSTransactionDecodedPayload import JWSTransactionDecodedPayload
from appstoreserverlibrary.models.LastTransactionsItem import LastTransactionsItem
from appstoreserverlibrary.models.Status import Status
from appstoreserverlibrary.signed_data_verifier import (
    SignedDataVerifier,
    VerificationException,
    VerificationStatus,
)

from dayleaf.billing.errors import InvalidReceiptError, StoreUnavailableError
from dayleaf.billing.verifier import (
    Store,
    SubscriptionStatus,
    VerifiedSubscription,
    parse_purchaser_id,
)
from dayleaf.config import AppStoreSettings
from dayleaf.timestamps import get_current_time

Payload = TypeVar("Payload")


class AppStoreClient:
    """Decodes signed data of one App Store environment and queries its API."""

    def __init__(
        self,
        settings: AppStoreSettings,
        environment: Environment,
        http_client: httpx.AsyncClient,
        *,
        enable_online_checks: bool,
    ) -> None:
        self._verifier = SignedDataVerifier(
            [settings.root_certificate_file.read_bytes()],
            enable_online_checks,
            environment,
            settings.bundle_id,
            settings.app_apple_id,
        )
        self._api_client = AsyncAppStoreServerAPIClient(
            settings.private_key_file.read_bytes(),
            settings.key_id,
            settings.issuer_id,
            settings.bundle_id,
            environment,
        )
        self._api_client.http_client = http_client

    async def decode_transaction(self, signed_data: str | None) -> JWSTransactionDecodedPayload:
        return await verify_signed_data(
            self._verifier.verify_and_decode_signed_transaction, signed_data
        )

    async def decode_renewal_info(self, signed_data: str | None) -> JWSRenewalInfoDecodedPayload:
        return await verify_signed_data(self._verifier.verify_and_decode_renewal_info, signed_data)

    async def decode_notification_transaction(
        self, signed_data: str
    ) -> JWSTransactionDecodedPayload | None:
        notification = await verify_signed_data(
            self._verifier.verify_and_decode_notification, signed_data
        )
        if notification.data is None or notification.data.signedTransactionInfo is None:
            return None
        return await self.decode_transaction(notification.data.signedTransactionInfo)

    async def fetch_last_transaction(self, original_transaction_id: str) -> LastTransactionsItem:
        try:
            response = await self._api_client.get_all_subscription_statuses(original_transaction_id)
        except APIException as error:
            if error.api_error is APIError.TRANSACTION_ID_NOT_FOUND:
                raise InvalidReceiptError("the App Store has no such transaction") from error
            raise StoreUnavailableError(
                f"the App Store Server API responded with status {error.http_status_code}"
            ) from error
        except (httpx.HTTPError, ValueError) as error:
            raise StoreUnavailableError(
                f"the App Store Server API request failed with {type(error).__name__}"
            ) from error
        for group in response.data or []:
            for item in group.lastTransactions or []:
                if item.originalTransactionId == original_transaction_id:
                    return item
        raise InvalidReceiptError("the App Store has no subscription for the transaction")


class AppStoreVerifier:
    def __init__(
        self,
        settings: AppStoreSettings,
        http_client: httpx.AsyncClient,
        *,
        enable_online_checks: bool = True,
    ) -> None:
        self._product_ids = settings.product_ids
        # App Review buys in Sandbox with the production build, so both environments are accepted.
        self._production_client, self._sandbox_client = (
            AppStoreClient(
                settings, environment, http_client, enable_online_checks=enable_online_checks
            )
            for environment in (Environment.PRODUCTION, Environment.SANDBOX)
        )

    async def verify_receipt(self, receipt: str) -> VerifiedSubscription:
        is_sandbox = is_sandbox_receipt(receipt)
        transaction = await self._get_client(is_sandbox).decode_transaction(receipt)
        if transaction.productId not in self._product_ids or not transaction.originalTransactionId:
            raise InvalidReceiptError(f"productId={transaction.productId} is not a Pro product")
        return await self.fetch_subscription(
            transaction.originalTransactionId, is_sandbox=is_sandbox
        )

    async def verify_notification(
        self, signed_payload: str, *, is_sandbox: bool
    ) -> VerifiedSubscription | None:
        client = self._get_client(is_sandbox)
        transaction = await client.decode_notification_transaction(signed_payload)
        if (
            transaction is None
            or transaction.productId not in self._product_ids
            or not transaction.originalTransactionId
        ):
            return None
        return await self.fetch_subscription(
            transaction.originalTransactionId, is_sandbox=is_sandbox
        )

    async def fetch_subscription(
        self, provider_ref: str, *, is_sandbox: bool
    ) -> VerifiedSubscription:
        verified_at = get_current_time()
        client = self._get_client(is_sandbox)
        item = await client.fetch_last_transaction(provider_ref)
        transaction = await client.decode_transaction(item.signedTransactionInfo)
        renewal_info = await client.decode_renewal_info(item.signedRenewalInfo)
        if transaction.productId not in self._product_ids or transaction.expiresDate is None:
            raise InvalidReceiptError(f"productId={transaction.productId} is not a Pro product")
        expires_at = parse_epoch_milliseconds(transaction.expiresDate)
        status, pro_until = map_status(item.status, renewal_info, expires_at)
        return VerifiedSubscription(
            store=Store.APPLE,
            provider_ref=provider_ref,
            product_id=transaction.productId,
            status=status,
            current_period_end=expires_at,
            pro_until=None if transaction.revocationDate else pro_until,
            verified_at=verified_at,
            purchaser_id=parse_purchaser_id(transaction.appAccountToken),
            is_sandbox=is_sandbox,
        )

    def _get_client(self, is_sandbox: bool) -> AppStoreClient:
        return self._sandbox_client if is_sandbox else self._production_client


def is_sandbox_receipt(receipt: str) -> bool:
    """Read the unverified environment. The verifier that it selects checks it again."""
    try:
        claims = jwt.decode(receipt, options={"verify_signature": False})
    except jwt.InvalidTokenError as error:
        raise InvalidReceiptError("receipt is not a signed transaction") from error
    return bool(claims.get("environment") == Environment.SANDBOX.value)


async def verify_signed_data(decode: Callable[[str], Payload], signed_data: str | None) -> Payload:
    try:
        # Online checks make blocking OCSP requests.
        return await asyncio.to_thread(decode, signed_data or "")
    except VerificationException as error:
        if error.status is VerificationStatus.RETRYABLE_VERIFICATION_FAILURE:
            raise StoreUnavailableError("Apple's OCSP responder is unreachable") from error
        raise InvalidReceiptError(f"the signed data was refused: {error.status.name}") from error


def map_status(
    status: Status | None, renewal_info: JWSRenewalInfoDecodedPayload, expires_at: datetime
) -> tuple[SubscriptionStatus, datetime | None]:
    """Return the subscription's status and the end of the access that it grants."""
    match status:
        case Status.ACTIVE if renewal_info.autoRenewStatus is AutoRenewStatus.OFF:
            return SubscriptionStatus.CANCELED, expires_at
        case Status.ACTIVE:
            return SubscriptionStatus.ACTIVE, expires_at
        case Status.BILLING_GRACE_PERIOD if renewal_info.gracePeriodExpiresDate:
            return SubscriptionStatus.PAST_DUE, parse_epoch_milliseconds(
                renewal_info.gracePeriodExpiresDate
            )
        case Status.BILLING_GRACE_PERIOD | Status.BILLING_RETRY:
            return SubscriptionStatus.PAST_DUE, None
        case _:
            return SubscriptionStatus.CANCELED, None


def parse_epoch_milliseconds(epoch_milliseconds: int) -> datetime:
    return datetime.fromtimestamp(epoch_milliseconds / 1000, UTC)
