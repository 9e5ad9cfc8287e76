"""Request handlers for httpx.MockTransport that answer as the two stores' APIs do."""

from datetime import timedelta

import httpx

from dayleaf.timestamps import get_current_time
from tests.billing.certificate_chain import CertificateChain

APP_ID = "app.dayleaf"
APP_APPLE_ID = 1234
PRODUCT_ID = "pro.monthly"
NOW = get_current_time().replace(microsecond=0)
YESTERDAY = NOW - timedelta(days=1)
NEXT_WEEK = NOW + timedelta(days=7)
NEXT_MONTH = NOW + timedelta(days=30)
NEXT_YEAR = NOW + timedelta(days=365)


def convert_to_epoch_milliseconds(time):
    return int(time.timestamp() * 1000)


class MockAppStore:
    """Holds one subscription."""

    def __init__(self):
        self.chain = CertificateChain()
        self.environment = "Production"
        self.last_transaction = None
        self.failure_status_code = None

    def set_subscription(self, *, status=1, expires_at=NEXT_MONTH, renewal_info=None, **fields):
        """Set the state that the API reports. Returns the signed transaction."""
        common_fields = {
            "originalTransactionId": "1000",
            "environment": self.environment,
            "signedDate": convert_to_epoch_milliseconds(NOW),
        }
        transaction = {
            **common_fields,
            "bundleId": APP_ID,
            "productId": PRODUCT_ID,
            "expiresDate": convert_to_epoch_milliseconds(expires_at),
            **fields,
        }
        renewal_info = {**common_fields, "autoRenewStatus": 1, **(renewal_info or {})}
        self.last_transaction = {
            "status": status,
            "originalTransactionId": "1000",
            "signedTransactionInfo": self.chain.sign_payload(transaction),
            "signedRenewalInfo": self.chain.sign_payload(renewal_info),
        }
        return self.last_transaction["signedTransactionInfo"]

    def sign_notification(self, notification_type):
        data = {"environment": self.environment, "bundleId": APP_ID, "appAppleId": APP_APPLE_ID}
        return self.chain.sign_payload(
            {"notificationType": notification_type, "data": data | (self.last_transaction or {})}
        )

    def handle_request(self, request):
        if self.failure_status_code:
            return httpx.Response(self.failure_status_code)
        environment = "Sandbox" if "sandbox" in request.url.host else "Production"
        is_known = (environment, request.url.path) == (
            self.environment,
            "/inApps/v1/subscriptions/1000",
        )
        if not is_known or self.last_transaction is None:
            return httpx.Response(404, json={"errorCode": 4040010, "errorMessage": "Not found."})
        return httpx.Response(200, json={"data": [{"lastTransactions": [self.last_transaction]}]})


class MockGooglePlay:
    TOKEN_URL = "https://oauth.test/token"

    def __init__(self):
        self.package_name = APP_ID
        self.purchases = {}
        self.acknowledged_tokens = []
        self.failure_status_codes = {}
        self.operations = []

    def set_purchase(
        self,
        token="token-1",
        *,
        state="ACTIVE",
        expires_at=NEXT_MONTH,
        product_id=PRODUCT_ID,
        **fields,
    ):
        """Set the state that the API reports. Returns the purchase token."""
        self.purchases[token] = {
            "subscriptionState": f"SUBSCRIPTION_STATE_{state}",
            "lineItems": [{"productId": product_id, "expiryTime": expires_at.isoformat()}],
            **fields,
        }
        return token

    def handle_request(self, request):
        operation, token = self._parse_request(request)
        self.operations.append(operation)
        if operation in self.failure_status_codes:
            return httpx.Response(self.failure_status_codes[operation], json={"error": "failure"})
        if operation == "authorize":
            return httpx.Response(200, json={"access_token": "access-token", "expires_in": 3600})
        if request.headers["Authorization"] != "Bearer access-token":
            return httpx.Response(401)
        if token not in self.purchases:
            return httpx.Response(400)
        if operation == "acknowledge":
            self.acknowledged_tokens.append(token)
            return httpx.Response(204)
        state = "ACKNOWLEDGED" if token in self.acknowledged_tokens else "PENDING"
        acknowledgement = {"acknowledgementState": f"ACKNOWLEDGEMENT_STATE_{state}"}
        return httpx.Response(200, json=self.purchases[token] | acknowledgement)

    def _parse_request(self, request):
        if request.url == self.TOKEN_URL:
            return "authorize", None
        prefix = f"/androidpublisher/v3/applications/{self.package_name}/purchases/"
        match request.method, request.url.path.removeprefix(prefix).split("/"):
            case "GET", ["subscriptionsv2", "tokens", token]:
                return "get", token
            case "POST", ["subscriptions", _, "tokens", action] if action.endswith(":acknowledge"):
                return "acknowledge", action.removesuffix(":acknowledge")
        return "unknown", None
