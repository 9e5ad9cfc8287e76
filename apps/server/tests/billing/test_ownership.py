import asyncio
from uuid import uuid4

import pytest

from tests.api import get_error
from tests.billing.mock_stores import NEXT_MONTH, NEXT_YEAR


@pytest.fixture(params=["apple", "google"])
def store(request):
    return request.param


@pytest.fixture
def create_receipt(store, app_store, google_play):
    def purchase_subscription(*, purchaser_id=None):
        account_token = purchaser_id and str(purchaser_id)
        if store == "apple":
            return app_store.set_subscription(appAccountToken=account_token)
        identifiers = {"obfuscatedExternalAccountId": account_token}
        return google_play.set_purchase(externalAccountIdentifiers=identifiers)

    return purchase_subscription


@pytest.fixture
async def other_profile(create_profile):
    return await create_profile()


@pytest.fixture
async def other_client(create_client, other_profile):
    return await create_client(other_profile)


async def test_refuses_a_receipt_bought_for_another_account(
    store, create_receipt, submit_receipt, other_profile, get_pro_until
):
    response = await submit_receipt(store, create_receipt(purchaser_id=other_profile.id))

    assert get_error(response) == (409, "receipt_in_use")
    assert await get_pro_until() is None


async def test_receipt_without_a_purchaser_serves_only_the_first_account(
    store, create_receipt, submit_receipt, other_client, other_profile, get_pro_until
):
    receipt = create_receipt()
    await submit_receipt(store, receipt)

    response = await submit_receipt(store, receipt, client=other_client)

    assert get_error(response) == (409, "receipt_in_use")
    assert (await get_pro_until(), await get_pro_until(other_profile)) == (NEXT_MONTH, None)


async def test_concurrent_submissions_serve_one_account(
    store, create_receipt, submit_receipt, other_client
):
    receipt = create_receipt()

    responses = await asyncio.gather(
        submit_receipt(store, receipt), submit_receipt(store, receipt, client=other_client)
    )

    assert sorted(response.status_code for response in responses) == [200, 409]


async def test_restores_the_purchase_of_a_deleted_account(
    store, create_receipt, submit_receipt, get_pro_until
):
    await submit_receipt(store, create_receipt(purchaser_id=uuid4()))

    assert await get_pro_until() == NEXT_MONTH


async def test_apple_subscription_moves_to_the_account_that_bought_it_last(
    app_store, submit_receipt, profile, other_profile, other_client, get_pro_until
):
    await submit_receipt("apple", app_store.set_subscription(appAccountToken=str(profile.id)))
    new_receipt = app_store.set_subscription(appAccountToken=str(other_profile.id))

    await submit_receipt("apple", new_receipt, client=other_client)

    assert (await get_pro_until(), await get_pro_until(other_profile)) == (None, NEXT_MONTH)


async def test_expired_subscription_leaves_another_one_in_effect(
    app_store, google_play, submit_receipt, get_pro_until
):
    await submit_receipt("apple", app_store.set_subscription(expires_at=NEXT_YEAR))

    response = await submit_receipt("google", google_play.set_purchase(state="EXPIRED"))

    assert response.json()["subscription"]["store"] == "apple"
    assert await get_pro_until() == NEXT_YEAR
