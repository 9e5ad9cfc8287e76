import asyncio
from collections import Counter

import pytest

from dev.sync_rows import build_box_card, build_change
from tests.api import get_error
from tests.boxes.api import post_box, post_join
from tests.sync.api import post_changes


async def count_outcomes(requests):
    responses = await asyncio.gather(*requests)
    return Counter(response.json().get("code", "success") for response in responses)


@pytest.mark.parametrize(("is_pro", "box_count"), [(False, 1), (True, 5)])
async def test_simultaneous_creations_stop_at_the_plan_limit(create_user, is_pro, box_count):
    user = await create_user(is_pro=is_pro)

    outcomes = await count_outcomes(post_box(user.client) for _ in range(8))

    assert outcomes == {"success": box_count, "box_limit_reached": 8 - box_count}


async def test_simultaneous_joins_stop_at_the_plan_limit(signed_in_client, create_user):
    owner = await create_user(is_pro=True)
    codes = [(await post_box(owner.client)).json()["joinCode"] for _ in range(5)]

    outcomes = await count_outcomes(post_join(signed_in_client, code) for code in codes)

    assert outcomes == {"success": 1, "box_limit_reached": 4}


async def test_simultaneous_joins_stop_at_8_members(box, create_user):
    users = [await create_user() for _ in range(9)]

    outcomes = await count_outcomes(post_join(user.client, box.code) for user in users)

    assert outcomes == {"success": 6, "box_full": 3}


async def test_joined_box_counts_toward_the_limit(box):
    assert get_error(await post_box(box.member.client)) == (409, "box_limit_reached")


async def test_lapsed_user_can_write_to_existing_boxes_but_adds_none(
    session, create_profile, create_client
):
    profile = await create_profile(is_pro=True)
    client = await create_client(profile)
    box_ids = [(await post_box(client)).json()["id"] for _ in range(4)]
    changes = [build_change(box_id, build_box_card(box_id, profile.id)) for box_id in box_ids]

    profile.pro_until = None
    await session.commit()

    assert (await post_changes(client, *changes)).status_code == 200
    assert get_error(await post_box(client)) == (409, "box_limit_reached")
