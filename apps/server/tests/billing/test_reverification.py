from datetime import timedelta

import pytest
from sqlmodel import update

from dayleaf.billing.models import Subscription
from dayleaf.billing.schedule import calculate_next_verification_time
from dayleaf.billing.service import apply_subscription, reverify_due_subscriptions
from dayleaf.billing.verifier import Store, SubscriptionStatus, VerifiedSubscription
from tests.billing.mock_stores import NEXT_MONTH, NEXT_YEAR, NOW, PRODUCT_ID, YESTERDAY


async def mark_subscriptions_due(session):
    await session.exec(update(Subscription).values(next_verification_at=YESTERDAY))
    await session.commit()


@pytest.fixture
def force_reverification(session, verifiers):
    async def mark_due_and_reverify():
        await mark_subscriptions_due(session)
        await reverify_due_subscriptions(session, verifiers=verifiers)

    return mark_due_and_reverify


@pytest.mark.parametrize(
    ("purchase", "expected_pro_until"),
    [({"expires_at": NEXT_YEAR}, NEXT_YEAR), ({"state": "EXPIRED", "expires_at": NOW}, None)],
    ids=["renewal", "refund"],
)
async def test_applies_a_change_at_google(
    google_play, submit_receipt, force_reverification, get_pro_until, purchase, expected_pro_until
):
    await submit_receipt("google", google_play.set_purchase())
    google_play.set_purchase(**purchase)

    await force_reverification()

    assert await get_pro_until() == expected_pro_until


@pytest.mark.parametrize("environment", ["Production", "Sandbox"])
async def test_applies_an_apple_renewal_whose_notification_was_lost(
    app_store, submit_receipt, force_reverification, get_pro_until, environment
):
    app_store.environment = environment
    await submit_receipt("apple", app_store.set_subscription())
    app_store.set_subscription(expires_at=NEXT_YEAR)

    await force_reverification()

    assert await get_pro_until() == NEXT_YEAR


async def test_reading_a_due_subscription_verifies_it(
    google_play, submit_receipt, session, signed_in_client
):
    await submit_receipt("google", google_play.set_purchase())
    google_play.set_purchase(state="CANCELED")
    await mark_subscriptions_due(session)

    response = await signed_in_client.get("/billing/subscription")

    assert response.json()["subscription"]["status"] == "canceled"


async def test_skips_a_subscription_not_yet_due(google_play, submit_receipt, session, verifiers):
    await submit_receipt("google", google_play.set_purchase())

    await reverify_due_subscriptions(session, verifiers=verifiers)

    assert google_play.operations.count("get") == 1


async def test_skips_a_subscription_that_ended_long_ago(
    google_play, submit_receipt, force_reverification
):
    token = google_play.set_purchase(state="EXPIRED", expires_at=NOW - timedelta(days=121))
    await submit_receipt("google", token)

    await force_reverification()

    assert google_play.operations.count("get") == 1


@pytest.mark.parametrize("status_code", [410, 503])
async def test_keeps_the_last_known_state_after_a_store_error(
    google_play, submit_receipt, force_reverification, get_pro_until, status_code
):
    await submit_receipt("google", google_play.set_purchase())
    google_play.failure_status_codes = {"get": status_code}

    await force_reverification()

    assert await get_pro_until() == NEXT_MONTH


async def test_retries_a_failed_acknowledgement(google_play, submit_receipt, force_reverification):
    google_play.failure_status_codes = {"acknowledge": 503}
    response = await submit_receipt("google", google_play.set_purchase("token-1"))
    google_play.failure_status_codes = {}

    await force_reverification()

    assert response.status_code == 200
    assert google_play.acknowledged_tokens == ["token-1"]


async def test_slow_verification_does_not_overwrite_a_newer_one(
    google_play, submit_receipt, session, verifiers, get_pro_until
):
    outdated_result = await verifiers.google.verify_receipt(google_play.set_purchase())
    await submit_receipt("google", google_play.set_purchase(state="EXPIRED"))

    await apply_subscription(session, verifiers=verifiers, verified=outdated_result)

    assert await get_pro_until() is None


@pytest.mark.parametrize(
    ("fields", "expected_delay"),
    [
        ({}, timedelta(hours=12)),
        ({"pro_until": NOW + timedelta(hours=2)}, timedelta(hours=2)),
        ({"pro_until": NOW}, timedelta(minutes=5)),
        ({"needs_acknowledgement": True}, timedelta(minutes=5)),
        ({"status": SubscriptionStatus.PAST_DUE, "pro_until": None}, timedelta(hours=1)),
        ({"status": SubscriptionStatus.CANCELED, "pro_until": None}, timedelta(hours=12)),
    ],
)
def test_schedules_the_next_verification(fields, expected_delay):
    subscription = VerifiedSubscription(
        store=Store.GOOGLE,
        provider_ref="token-1",
        product_id=PRODUCT_ID,
        current_period_end=NEXT_MONTH,
        verified_at=NOW,
        **{"status": SubscriptionStatus.ACTIVE, "pro_until": NEXT_MONTH} | fields,
    )

    assert calculate_next_verification_time(subscription) == NOW + expected_delay
