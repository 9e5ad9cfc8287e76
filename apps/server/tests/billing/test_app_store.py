import jwt
import pytest
from appstoreserverlibrary.models.Status import Status

from tests.api import get_error
from tests.billing.mock_stores import (
    NEXT_MONTH,
    NEXT_WEEK,
    NEXT_YEAR,
    NOW,
    YESTERDAY,
    MockAppStore,
    convert_to_epoch_milliseconds,
)

REFUNDED = {"status": Status.REVOKED, "revocationDate": convert_to_epoch_milliseconds(NOW)}
IN_GRACE_PERIOD = {
    "status": Status.BILLING_GRACE_PERIOD,
    "expires_at": YESTERDAY,
    "renewal_info": {"gracePeriodExpiresDate": convert_to_epoch_milliseconds(NEXT_WEEK)},
}


@pytest.fixture
def send_notification(client):
    return lambda signed_payload, environment="production": client.post(
        f"/billing/apple/notifications/{environment}", json={"signedPayload": signed_payload}
    )


@pytest.mark.parametrize(
    ("state", "expected_status", "expected_pro_until"),
    [
        ({}, "active", NEXT_MONTH),
        ({"renewal_info": {"autoRenewStatus": 0}}, "canceled", NEXT_MONTH),
        (IN_GRACE_PERIOD, "past_due", NEXT_WEEK),
        ({"status": Status.BILLING_RETRY, "expires_at": YESTERDAY}, "past_due", None),
        ({"status": Status.EXPIRED, "expires_at": YESTERDAY}, "canceled", None),
        (REFUNDED, "canceled", None),
    ],
    ids=["valid", "renewal-off", "grace-period", "billing-retry", "expired", "refunded"],
)
async def test_stores_the_state_that_apple_reports(
    app_store, submit_receipt, get_pro_until, state, expected_status, expected_pro_until
):
    response = await submit_receipt("apple", app_store.set_subscription(**state))

    assert response.json()["subscription"]["status"] == expected_status
    assert await get_pro_until() == expected_pro_until


async def test_accepts_a_sandbox_purchase(app_store, submit_receipt, get_pro_until):
    app_store.environment = "Sandbox"

    await submit_receipt("apple", app_store.set_subscription())

    assert await get_pro_until() == NEXT_MONTH


@pytest.mark.parametrize(
    "fields",
    [
        {"bundleId": "another.app"},
        {"productId": "another.product"},
        {"originalTransactionId": "2000"},
        {"environment": "Xcode"},
        {"environment": "LocalTesting"},
    ],
    ids=str,
)
async def test_refuses_a_transaction_of_another_origin(app_store, submit_receipt, fields):
    response = await submit_receipt("apple", app_store.set_subscription(**fields))

    assert get_error(response) == (422, "invalid_receipt")


async def test_refuses_a_transaction_signed_under_another_root(app_store, submit_receipt):
    app_store.set_subscription()

    response = await submit_receipt("apple", MockAppStore().set_subscription())

    assert get_error(response) == (422, "invalid_receipt")


async def test_refuses_a_transaction_with_a_modified_payload(app_store, submit_receipt):
    header, _, signature = app_store.set_subscription().split(".")
    _, payload, _ = app_store.set_subscription(expires_at=NEXT_YEAR).split(".")

    response = await submit_receipt("apple", f"{header}.{payload}.{signature}")

    assert get_error(response) == (422, "invalid_receipt")


@pytest.mark.parametrize(
    "receipt", ["dev:active:1", "a.b.c", jwt.encode({"environment": "Sandbox"}, None, "none")]
)
async def test_refuses_an_unsigned_receipt(submit_receipt, receipt):
    response = await submit_receipt("apple", receipt)

    assert get_error(response) == (422, "invalid_receipt")


async def test_old_transaction_does_not_restore_pro_after_a_refund(
    app_store, submit_receipt, get_pro_until
):
    old_receipt = app_store.set_subscription()
    await submit_receipt("apple", old_receipt)
    app_store.set_subscription(**REFUNDED)

    await submit_receipt("apple", old_receipt)

    assert await get_pro_until() is None


@pytest.mark.parametrize("status_code", [401, 429, 500])
async def test_signature_alone_grants_nothing_while_the_api_fails(
    app_store, submit_receipt, get_pro_until, status_code
):
    app_store.failure_status_code = status_code

    response = await submit_receipt("apple", app_store.set_subscription())

    assert get_error(response) == (502, "store_unavailable")
    assert await get_pro_until() is None


@pytest.mark.parametrize(
    ("notification_type", "state", "expected_pro_until"),
    [("DID_RENEW", {"expires_at": NEXT_YEAR}, NEXT_YEAR), ("REFUND", REFUNDED, None)],
    ids=["renewal", "refund"],
)
async def test_notification_updates_the_subscription(
    app_store,
    submit_receipt,
    send_notification,
    get_pro_until,
    notification_type,
    state,
    expected_pro_until,
):
    await submit_receipt("apple", app_store.set_subscription())
    app_store.set_subscription(**state)

    response = await send_notification(app_store.sign_notification(notification_type))

    assert response.status_code == 200
    assert await get_pro_until() == expected_pro_until


async def test_late_renewal_notification_does_not_undo_a_refund(
    app_store, submit_receipt, send_notification, get_pro_until
):
    await submit_receipt("apple", app_store.set_subscription())
    renewal_notification = app_store.sign_notification("DID_RENEW")
    app_store.set_subscription(**REFUNDED)
    await send_notification(app_store.sign_notification("REFUND"))

    await send_notification(renewal_notification)

    assert await get_pro_until() is None


@pytest.mark.parametrize("environment", ["Production", "Sandbox"])
async def test_notification_grants_a_purchase_that_the_app_never_submitted(
    app_store, profile, send_notification, get_pro_until, environment
):
    app_store.environment = environment
    app_store.set_subscription(appAccountToken=str(profile.id))

    await send_notification(app_store.sign_notification("SUBSCRIBED"), environment.lower())

    assert await get_pro_until() == NEXT_MONTH


async def test_accepts_a_notification_without_an_owner(app_store, send_notification):
    app_store.set_subscription()

    response = await send_notification(app_store.sign_notification("DID_RENEW"))

    assert response.status_code == 200


async def test_accepts_a_test_notification(app_store, send_notification):
    response = await send_notification(app_store.sign_notification("TEST"))

    assert response.status_code == 200


async def test_refuses_a_forged_notification(send_notification):
    response = await send_notification(MockAppStore().sign_notification("TEST"))

    assert get_error(response) == (422, "invalid_receipt")


async def test_refuses_a_notification_of_the_other_environment(app_store, send_notification):
    response = await send_notification(app_store.sign_notification("TEST"), "sandbox")

    assert get_error(response) == (422, "invalid_receipt")
