from http import HTTPStatus

from dayleaf.errors import DomainError


class InvalidReceiptError(DomainError):
    """The receipt is forged, unknown to the store, or for another app or product."""

    status_code = HTTPStatus.UNPROCESSABLE_ENTITY
    code = "invalid_receipt"


class ReceiptInUseError(DomainError):
    status_code = HTTPStatus.CONFLICT
    code = "receipt_in_use"

    def __init__(self) -> None:
        super().__init__("receipt is for a subscription that belongs to another account")


class PurchasePendingError(DomainError):
    status_code = HTTPStatus.CONFLICT
    code = "purchase_pending"

    def __init__(self) -> None:
        super().__init__("the store has not received the payment for receipt yet")


class StoreNotConfiguredError(DomainError):
    status_code = HTTPStatus.SERVICE_UNAVAILABLE
    code = "store_not_configured"

    def __init__(self, *, store: str) -> None:
        super().__init__(f"this server has no credentials for store={store}")


class StoreUnavailableError(DomainError):
    """The store did not answer, or refused the server's credentials. A retry can succeed."""

    status_code = HTTPStatus.BAD_GATEWAY
    code = "store_unavailable"
