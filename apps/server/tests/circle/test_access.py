"""The response of every circle and media route to every kind of caller."""

from uuid import uuid4

import pytest

from dev.sync_rows import DEFAULT_DATE, build_card
from tests.circle.api import create_invite, post_comment, push_cards, remove_friend, share_day
from tests.media.photos import upload_photo

DAY = "/circle/days/{owner_id}/{date}"
ROLES = ("owner", "chosen friend", "unchosen friend", "removed friend", "stranger", "no session")
EXPECTED_STATUS_CODES = {
    ("POST", "/media"): (200, 200, 200, 200, 200, 401),
    ("GET", "/media/{key}"): (200, 200, 404, 404, 404, 401),
    ("GET", "/media/{key}?variant=thumbnail"): (200, 200, 404, 404, 404, 401),
    ("GET", "/circle"): (200, 200, 200, 200, 200, 401),
    ("GET", "/circle/feed"): (200, 200, 200, 200, 200, 401),
    ("GET", "/circle/own-days/{date}"): (200, 200, 200, 200, 200, 401),
    ("GET", "/circle/activity"): (200, 200, 200, 200, 200, 401),
    ("POST", "/circle/activity/seen"): (204, 204, 204, 204, 204, 401),
    ("GET", DAY): (200, 200, 404, 404, 404, 401),
    ("PUT", DAY + "/reaction"): (403, 204, 404, 404, 404, 401),
    ("DELETE", DAY + "/reaction"): (204, 204, 404, 404, 404, 401),
    ("POST", DAY + "/comments"): (201, 201, 404, 404, 404, 401),
    ("DELETE", DAY + "/comments/{comment_id}"): (204, 403, 404, 404, 404, 401),
    ("POST", DAY + "/reports"): (204, 204, 404, 404, 404, 401),
    ("POST", "/circle/invites"): (201, 201, 201, 201, 201, 401),
    ("POST", "/circle/invites/preview"): (409, 409, 409, 200, 200, 401),
    # The stranger accepts first, so the removed friend finds the code used.
    ("POST", "/circle/invites/accept"): (409, 409, 409, 410, 200, 401),
    ("DELETE", "/circle/invites/{invite_id}"): (204, 404, 404, 404, 404, 401),
    ("DELETE", "/circle/friends/{user_id}"): (204, 204, 204, 204, 204, 401),
    ("PUT", "/circle/blocks/{user_id}"): (404, 204, 204, 204, 204, 401),
    ("DELETE", "/circle/blocks/{user_id}"): (204, 204, 204, 204, 204, 401),
}
PRIVATE_TEXT = "Only for chosen friends"


@pytest.fixture
async def clients(client, create_user, day_owner, friend, other_friend, stranger):
    removed_friend = await create_user("Ray", friend_of=day_owner)
    await share_day(day_owner, friend, removed_friend)
    await remove_friend(day_owner, removed_friend)
    users = (day_owner, friend, other_friend, removed_friend, stranger)
    return dict(zip(ROLES, [*(user.client for user in users), client], strict=True))


@pytest.fixture
async def send_request(clients, day_owner):
    media_id = uuid4()
    await push_cards(
        day_owner,
        build_card("photo", payload={"mediaIds": [str(media_id)]}),
        build_card(payload={"text": PRIVATE_TEXT}),
    )
    invite = await create_invite(day_owner)
    path_values = {
        "owner_id": day_owner.id,
        "user_id": day_owner.id,
        "date": DEFAULT_DATE,
        "key": (await upload_photo(day_owner.client, media_id=media_id)).json()["remoteKey"],
        "comment_id": (await post_comment(day_owner, day_owner, PRIVATE_TEXT)).json()["id"],
        "invite_id": invite["id"],
    }

    async def send_as_role(role, method, path):
        if path == "/media":
            return await upload_photo(clients[role])
        body = {
            "seen": {"activityIds": []},
            "reaction": {"emoji": "👏"},
            "comments": {"id": str(uuid4()), "text": "Lovely"},
            "reports": {"commentId": None, "reason": "Spam"},
            "preview": {"code": invite["code"]},
            "accept": {"code": invite["code"]},
        }.get(path.split("/")[-1])
        return await clients[role].request(method, path.format(**path_values), json=body)

    return send_as_role


@pytest.mark.parametrize(("method", "path"), list(EXPECTED_STATUS_CODES))
async def test_route_answers_each_role_as_expected(send_request, method, path):
    # The owner is last, because their request can delete the resource.
    responses = {role: await send_request(role, method, path) for role in reversed(ROLES)}

    status_codes = {role: response.status_code for role, response in responses.items()}
    assert status_codes == dict(zip(ROLES, EXPECTED_STATUS_CODES[method, path], strict=True))
    reader_roles = {role for role in ROLES if PRIVATE_TEXT in responses[role].text}
    assert reader_roles <= {"owner", "chosen friend"}


def test_table_lists_every_circle_and_media_route(app):
    routes = {
        (method.upper(), path)
        for path, operations in app.openapi()["paths"].items()
        for method in operations
        if path.startswith(("/circle", "/media"))
    }

    assert routes <= set(EXPECTED_STATUS_CODES)
