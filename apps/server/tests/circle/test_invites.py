import asyncio
from datetime import UTC, datetime, timedelta

import pytest
from sqlmodel import update

from dayleaf.circle.friends.service import add_friendship
from dayleaf.circle.invites.models import Invite
from tests.api import get_error, get_json
from tests.circle.api import accept_invite, add_friend, block_user, create_invite, list_friend_names


@pytest.fixture
def add_friends(session, create_profile):
    async def insert_friends(user, friend_count):
        for _ in range(friend_count):
            add_friendship(session, user_id=user.id, friend_id=(await create_profile()).id)
        await session.commit()

    return insert_friends


@pytest.fixture(params=["preview", "accept"])
def submit_code(request):
    """Both routes must refuse a code for the same reasons."""

    async def post_code(user, code):
        return await user.client.post(f"/circle/invites/{request.param}", json={"code": code})

    return post_code


@pytest.fixture
async def inviter(create_user):
    return await create_user("Mara")


@pytest.fixture
async def invite(inviter):
    return await create_invite(inviter)


async def test_new_invite_is_pending_for_seven_days(inviter, invite):
    assert (await get_json(inviter, "/circle"))["pendingInvites"] == [invite]
    lifetime = datetime.fromisoformat(invite["expiresAt"]) - datetime.now(UTC)
    assert round(lifetime / timedelta(days=1)) == 7


async def test_preview_names_the_inviter_without_accepting(invite, stranger):
    response = await stranger.client.post("/circle/invites/preview", json={"code": invite["code"]})

    assert response.json()["inviter"]["displayName"] == "Mara"
    assert await list_friend_names(stranger) == []


async def test_acceptance_turns_the_invite_into_a_mutual_friendship(inviter, invite, stranger):
    await accept_invite(stranger, invite["code"])

    assert await list_friend_names(inviter) == ["Sam"]
    assert await list_friend_names(stranger) == ["Mara"]
    assert (await get_json(inviter, "/circle"))["pendingInvites"] == []


async def test_code_ignores_letter_case_spaces_and_hyphens(invite, stranger, submit_code):
    code = f" {invite['code'][:4].lower()} - {invite['code'][4:]}\n"

    assert (await submit_code(stranger, code)).status_code == 200


async def test_unknown_code_is_refused(stranger, submit_code):
    assert get_error(await submit_code(stranger, "O0O0")) == (404, "invite_not_found")


async def test_own_code_is_refused(inviter, invite, submit_code):
    assert get_error(await submit_code(inviter, invite["code"])) == (409, "own_invite")


async def test_expired_code_is_refused(session, invite, stranger, submit_code):
    await session.exec(update(Invite).values(expires_at=datetime.now(UTC)))
    await session.commit()

    assert get_error(await submit_code(stranger, invite["code"])) == (410, "invite_expired")


async def test_used_code_is_refused(create_user, invite, stranger, submit_code):
    await accept_invite(await create_user("Jon"), invite["code"])

    assert get_error(await submit_code(stranger, invite["code"])) == (410, "invite_used")


async def test_revoked_code_is_refused(inviter, invite, stranger, submit_code):
    await inviter.client.delete(f"/circle/invites/{invite['id']}")

    assert get_error(await submit_code(stranger, invite["code"])) == (404, "invite_not_found")


async def test_code_of_an_existing_friend_is_refused(inviter, invite, stranger, submit_code):
    await add_friend(inviter, stranger)

    assert get_error(await submit_code(stranger, invite["code"])) == (409, "already_friends")


async def test_user_with_15_friends_is_refused(add_friends, invite, stranger, submit_code):
    await add_friends(stranger, 15)

    assert get_error(await submit_code(stranger, invite["code"])) == (409, "circle_full")


async def test_code_of_an_inviter_with_15_friends_is_refused(
    add_friends, inviter, invite, stranger, submit_code
):
    await add_friends(inviter, 15)

    assert get_error(await submit_code(stranger, invite["code"])) == (409, "inviter_circle_full")


async def test_blocked_user_is_told_that_the_code_is_unknown(
    inviter, invite, stranger, submit_code
):
    await block_user(inviter, stranger)

    assert get_error(await submit_code(stranger, invite["code"])) == (404, "invite_not_found")


async def test_code_of_a_blocked_inviter_is_refused(inviter, invite, stranger, submit_code):
    await block_user(stranger, inviter)

    assert get_error(await submit_code(stranger, invite["code"])) == (409, "inviter_blocked")


async def test_user_with_15_friends_cannot_create_an_invite(add_friends, inviter):
    await add_friends(inviter, 15)

    assert get_error(await inviter.client.post("/circle/invites")) == (409, "circle_full")


async def test_16th_pending_invite_is_refused(inviter):
    for _ in range(15):
        await create_invite(inviter)

    assert get_error(await inviter.client.post("/circle/invites")) == (409, "too_many_invites")


async def test_code_attempts_are_rate_limited(settings, invite, stranger, submit_code):
    settings.invite_code_rate_limit = "1/hour"
    await accept_invite(stranger, "MISTYPED")

    assert get_error(await submit_code(stranger, invite["code"])) == (429, "rate_limited")


async def test_simultaneous_acceptances_use_a_code_once(create_user, inviter, invite):
    users = [await create_user(f"User {index}") for index in range(4)]

    responses = await asyncio.gather(*(accept_invite(user, invite["code"]) for user in users))

    assert sorted(response.status_code for response in responses) == [200, 410, 410, 410]
    assert len(await list_friend_names(inviter)) == 1


@pytest.mark.parametrize("is_inviter", [True, False], ids=["inviter", "invitee"])
async def test_simultaneous_acceptances_cannot_exceed_15_friends(
    create_user, add_friends, is_inviter
):
    user = await create_user("Mara")
    await add_friends(user, 14)
    attempts = []
    for index in range(4):
        other_user = await create_user(f"User {index}")
        inviter, invitee = (user, other_user) if is_inviter else (other_user, user)
        attempts.append(accept_invite(invitee, (await create_invite(inviter))["code"]))

    responses = await asyncio.gather(*attempts)

    assert sorted(response.status_code for response in responses) == [200, 409, 409, 409]
    assert len(await list_friend_names(user)) == 15
