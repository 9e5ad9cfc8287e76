import pytest

from dayleaf.billing.verifier import ReceiptVerifiers
from dev.fake_receipt_verifier import create_fake_receipt_verifiers
from dev.sync_rows import build_change, build_profile_settings
from tests.api import get_error
from tests.sync.api import push_changes

PRO_FIELDS = {"isPro": True, "proUntil": "2999-01-01T00:00:00.000Z"}


@pytest.fixture
def verifiers():
    return create_fake_receipt_verifiers()


async def test_returns_the_verified_subscription(signed_in_client, submit_receipt):
    await submit_receipt("google", "dev:active:1")

    response = await signed_in_client.get("/billing/subscription")

    pro_until = (await signed_in_client.get("/profile")).json()["proUntil"]
    assert response.json()["subscription"] == {
        "store": "google",
        "status": "active",
        "currentPeriodEnd": pro_until,
        "proUntil": pro_until,
    }


async def test_returns_null_to_a_user_without_a_subscription(
    submit_receipt, create_client, create_profile
):
    await submit_receipt("apple", "dev:active:1")
    other_client = await create_client(await create_profile())

    response = await other_client.get("/billing/subscription")

    assert response.json() == {"subscription": None}


@pytest.mark.parametrize(
    ("state", "expected_status", "expected_is_pro"),
    [
        ("active", "active", True),
        ("canceled", "canceled", True),
        ("past_due", "past_due", True),
        ("lapsed", "canceled", False),
    ],
)
async def test_later_fake_receipt_updates_the_subscription(
    signed_in_client, submit_receipt, state, expected_status, expected_is_pro
):
    await submit_receipt("apple", "dev:active:1")

    response = await submit_receipt("apple", f"dev:{state}:1")

    assert response.json()["subscription"]["status"] == expected_status
    assert (await signed_in_client.get("/profile")).json()["isPro"] is expected_is_pro


@pytest.mark.parametrize(
    ("store", "receipt"), [("amazon", "dev:active:1"), ("apple", ""), ("apple", "dev:active:\0")]
)
async def test_refuses_a_malformed_request(submit_receipt, store, receipt):
    response = await submit_receipt(store, receipt)

    assert get_error(response) == (422, "invalid_request")


async def test_sync_push_cannot_set_pro(signed_in_client, profile, get_pro_until):
    row = build_profile_settings() | PRO_FIELDS
    change = build_change(profile.id, row, entity_type="profileSettings")

    [record] = await push_changes(signed_in_client, change)

    assert record["row"].keys().isdisjoint(PRO_FIELDS)
    assert await get_pro_until() is None


async def test_receipt_request_cannot_set_pro(signed_in_client, get_pro_until):
    body = {"store": "apple", "receipt": "dev:lapsed:1", **PRO_FIELDS}

    response = await signed_in_client.post("/billing/receipts", json=body)

    assert response.status_code == 422
    assert await get_pro_until() is None


@pytest.mark.parametrize("verifiers", [ReceiptVerifiers(apple=None, google=None)])
@pytest.mark.parametrize(
    ("path", "body"),
    [
        ("/billing/receipts", {"store": "apple", "receipt": "dev:active:1"}),
        ("/billing/receipts", {"store": "google", "receipt": "dev:active:1"}),
        ("/billing/apple/notifications/production", {"signedPayload": "a.b.c"}),
    ],
)
async def test_reports_that_the_store_is_not_configured(signed_in_client, path, body):
    response = await signed_in_client.post(path, json=body)

    assert get_error(response) == (503, "store_not_configured")
