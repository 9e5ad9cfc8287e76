import pytest

from tests.api import get_error
from tests.billing.mock_stores import NEXT_MONTH, NEXT_WEEK, NEXT_YEAR, YESTERDAY


@pytest.mark.parametrize(
    ("state", "expires_at", "expected_status", "expected_pro_until"),
    [
        ("ACTIVE", NEXT_MONTH, "active", NEXT_MONTH),
        ("CANCELED", NEXT_MONTH, "canceled", NEXT_MONTH),
        ("IN_GRACE_PERIOD", NEXT_WEEK, "past_due", NEXT_WEEK),
        ("ON_HOLD", YESTERDAY, "past_due", None),
        ("PAUSED", YESTERDAY, "canceled", None),
        ("EXPIRED", YESTERDAY, "canceled", None),
    ],
)
async def test_stores_the_state_that_google_reports(
    google_play,
    submit_receipt,
    get_pro_until,
    state,
    expires_at,
    expected_status,
    expected_pro_until,
):
    token = google_play.set_purchase(state=state, expires_at=expires_at)

    response = await submit_receipt("google", token)

    assert response.json()["subscription"]["status"] == expected_status
    assert await get_pro_until() == expected_pro_until


async def test_acknowledges_a_purchase_once(google_play, submit_receipt):
    token = google_play.set_purchase()

    await submit_receipt("google", token)
    await submit_receipt("google", token)

    assert google_play.operations == ["authorize", "get", "acknowledge", "get"]


async def test_pending_purchase_is_neither_granted_nor_acknowledged(
    google_play, submit_receipt, get_pro_until
):
    response = await submit_receipt("google", google_play.set_purchase(state="PENDING"))

    assert get_error(response) == (409, "purchase_pending")
    assert await get_pro_until() is None
    assert google_play.acknowledged_tokens == []


@pytest.mark.parametrize(
    "purchase", [{"product_id": "another.product"}, {"state": "PENDING_PURCHASE_CANCELED"}]
)
async def test_refuses_a_purchase_that_does_not_pay_for_pro(google_play, submit_receipt, purchase):
    response = await submit_receipt("google", google_play.set_purchase(**purchase))

    assert get_error(response) == (422, "invalid_receipt")


@pytest.mark.parametrize(
    "token", ["forged", "dev:active:1", "token-1?copy", "token-1#copy", "x/../token-1", "token%2D1"]
)
async def test_refuses_a_token_that_google_did_not_issue(google_play, submit_receipt, token):
    google_play.set_purchase("token-1")

    response = await submit_receipt("google", token)

    assert get_error(response) == (422, "invalid_receipt")


async def test_refuses_the_token_of_another_app(google_play, submit_receipt):
    google_play.package_name = "another.app"

    response = await submit_receipt("google", google_play.set_purchase())

    assert get_error(response) == (422, "invalid_receipt")


@pytest.mark.parametrize("failure", [{"authorize": 400}, {"get": 403}, {"get": 503}, {"get": 200}])
async def test_api_failure_is_transient(google_play, submit_receipt, failure):
    google_play.failure_status_codes = failure

    response = await submit_receipt("google", google_play.set_purchase())

    assert get_error(response) == (502, "store_unavailable")


@pytest.mark.parametrize("tokens", [("old", "new"), ("new", "old"), ("old", "new", "old")])
async def test_replaced_purchase_grants_nothing(google_play, submit_receipt, get_pro_until, tokens):
    google_play.set_purchase("old", expires_at=NEXT_YEAR)
    google_play.set_purchase("new", expires_at=NEXT_MONTH, linkedPurchaseToken="old")

    for token in tokens:
        await submit_receipt("google", token)

    assert await get_pro_until() == NEXT_MONTH
