"""Verifies Google Play purchase tokens through the Play Developer API."""

import asyncio
from collections.abc import Mapping
from dataclasses import dataclass
from http import HTTPStatus
from urllib.parse import quote

import httpx
from google.auth.exceptions import GoogleAuthError
from google.oauth2.service_account import Credentials
from pydantic import AwareDatetime, ValidationError

from dayleaf.billing.errors import InvalidReceiptError, PurchasePendingError, StoreUnavailableError
from dayleaf.billing.verifier import (
    Store,
    SubscriptionStatus,
    VerifiedSubscription,
    parse_purchaser_id,
)
from dayleaf.config import GooglePlaySettings
from dayleaf.schemas import ApiModel
from dayleaf.timestamps import get_current_time

API_URL = "https://androidpublisher.googleapis.com/androidpublisher/v3/applications"
API_SCOPE = "https://www.googleapis.com/auth/androidpublisher"
INVALID_TOKEN_STATUS_CODES = (HTTPStatus.BAD_REQUEST, HTTPStatus.NOT_FOUND, HTTPStatus.GONE)

# The status of each paid subscriptionState, and whether it grants access until expiryTime.
PAID_STATES = {
    "SUBSCRIPTION_STATE_ACTIVE": (SubscriptionStatus.ACTIVE, True),
    "SUBSCRIPTION_STATE_IN_GRACE_PERIOD": (SubscriptionStatus.PAST_DUE, True),
    "SUBSCRIPTION_STATE_ON_HOLD": (SubscriptionStatus.PAST_DUE, False),
    "SUBSCRIPTION_STATE_CANCELED": (SubscriptionStatus.CANCELED, True),
    "SUBSCRIPTION_STATE_EXPIRED": (SubscriptionStatus.CANCELED, False),
    "SUBSCRIPTION_STATE_PAUSED": (SubscriptionStatus.CANCELED, False),
}


class LineItem(ApiModel):
    product_id: str
    expiry_time: AwareDatetime | None = None


class AccountIdentifiers(ApiModel):
    obfuscated_external_account_id: str | None = None


class SubscriptionPurchase(ApiModel):
    subscription_state: str
    acknowledgement_state: str | None = None
    line_items: tuple[LineItem, ...] = ()
    external_account_identifiers: AccountIdentifiers = AccountIdentifiers()
    linked_purchase_token: str | None = None
    test_purchase: object = None


@dataclass(frozen=True, kw_only=True)
class OauthResponse:
    status: int
    headers: Mapping[str, str]
    data: bytes


class GooglePlayVerifier:
    """google-auth refreshes credentials synchronously, so requests run in a worker thread."""

    def __init__(self, settings: GooglePlaySettings, http_client: httpx.Client) -> None:
        self._product_ids = settings.product_ids
        self._purchases_url = f"{API_URL}/{settings.package_name}/purchases"
        self._http_client = http_client
        # google-auth has no type annotations for this constructor.
        self._credentials = Credentials.from_service_account_file(  # type: ignore[no-untyped-call]
            settings.service_account_file, scopes=[API_SCOPE]
        )

    async def verify_receipt(self, receipt: str) -> VerifiedSubscription:
        verified_at = get_current_time()
        purchase = await self._fetch_purchase(receipt)
        if purchase.subscription_state == "SUBSCRIPTION_STATE_PENDING":
            raise PurchasePendingError
        if purchase.subscription_state not in PAID_STATES:
            raise InvalidReceiptError(f"subscriptionState={purchase.subscription_state} is unpaid")
        pro_items = (item for item in purchase.line_items if item.product_id in self._product_ids)
        line_item = next((item for item in pro_items if item.expiry_time), None)
        if line_item is None or line_item.expiry_time is None:
            raise InvalidReceiptError("the purchase has no line item for a Pro product")

        status, grants_access = PAID_STATES[purchase.subscription_state]
        account_id = purchase.external_account_identifiers.obfuscated_external_account_id
        is_unacknowledged = purchase.acknowledgement_state == "ACKNOWLEDGEMENT_STATE_PENDING"
        return VerifiedSubscription(
            store=Store.GOOGLE,
            provider_ref=receipt,
            product_id=line_item.product_id,
            status=status,
            current_period_end=line_item.expiry_time,
            pro_until=line_item.expiry_time if grants_access else None,
            verified_at=verified_at,
            purchaser_id=parse_purchaser_id(account_id),
            is_sandbox=purchase.test_purchase is not None,
            needs_acknowledgement=grants_access and is_unacknowledged,
            replaced_provider_ref=purchase.linked_purchase_token,
        )

    async def fetch_subscription(
        self, provider_ref: str, *, is_sandbox: bool
    ) -> VerifiedSubscription:
        return await self.verify_receipt(provider_ref)

    async def acknowledge_purchase(self, subscription: VerifiedSubscription) -> None:
        token = quote(subscription.provider_ref, safe="")
        path = f"subscriptions/{subscription.product_id}/tokens/{token}:acknowledge"
        await asyncio.to_thread(self._call_api, "POST", path, body={})

    async def _fetch_purchase(self, purchase_token: str) -> SubscriptionPurchase:
        path = f"subscriptionsv2/tokens/{quote(purchase_token, safe='')}"
        response_body = await asyncio.to_thread(self._call_api, "GET", path)
        try:
            return SubscriptionPurchase.model_validate_json(response_body)
        except ValidationError:
            raise StoreUnavailableError("the Play Developer API response is malformed") from None

    def _call_api(self, method: str, path: str, body: object = None) -> bytes:
        try:
            if not self._credentials.valid:
                self._credentials.refresh(self._send_oauth_request)
            response = self._http_client.request(
                method,
                f"{self._purchases_url}/{path}",
                headers={"Authorization": f"Bearer {self._credentials.token}"},
                json=body,
            )
        except (httpx.HTTPError, GoogleAuthError) as error:
            raise StoreUnavailableError(
                f"the Play Developer API request failed with {type(error).__name__}"
            ) from error
        if response.status_code in INVALID_TOKEN_STATUS_CODES:
            raise InvalidReceiptError("Google Play has no such purchase token for this app")
        if not response.is_success:
            raise StoreUnavailableError(
                f"the Play Developer API responded with status {response.status_code}"
            )
        return response.content

    def _send_oauth_request(
        self, *, url: str, method: str, headers: Mapping[str, str], body: bytes
    ) -> OauthResponse:
        """The transport that google-auth uses to obtain an access token."""
        response = self._http_client.request(method, url, headers=headers, content=body)
        return OauthResponse(
            status=response.status_code, headers=response.headers, data=response.content
        )
