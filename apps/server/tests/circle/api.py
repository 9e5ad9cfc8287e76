"""Calls the circle's routes as the app does."""

from uuid import uuid4

from dev.sync_rows import DEFAULT_DATE, build_board, build_change, build_sharing
from tests.api import get_json
from tests.sync.api import pull_rows, push_changes


def build_day_path(owner, date=DEFAULT_DATE):
    return f"/circle/days/{owner.id}/{date}"


async def create_invite(user):
    return (await user.client.post("/circle/invites")).raise_for_status().json()


async def accept_invite(user, code):
    return await user.client.post("/circle/invites/accept", json={"code": code})


async def add_friend(user, friend):
    (await accept_invite(friend, (await create_invite(user))["code"])).raise_for_status()


async def remove_friend(user, friend):
    (await user.client.delete(f"/circle/friends/{friend.id}")).raise_for_status()


async def block_user(user, blocked_user):
    (await user.client.put(f"/circle/blocks/{blocked_user.id}")).raise_for_status()


async def list_friend_names(user):
    return [friend["displayName"] for friend in (await get_json(user, "/circle"))["friends"]]


async def push_board(owner, after, *, before=None):
    change = build_change(owner.id, after, before=before, entity_type="board")
    await push_changes(owner.client, change)
    return after


async def push_cards(owner, *cards):
    await push_changes(owner.client, *(build_change(owner.id, card) for card in cards))


async def pull_board(owner, cursor=None):
    [board] = (row for row in await pull_rows(owner.client, cursor) if "sharedWith" in row)
    return board


async def share_day(owner, *recipients, date=DEFAULT_DATE):
    sharing = build_sharing(*(recipient.id for recipient in recipients))
    return await push_board(owner, build_board(date=date, **sharing))


async def post_comment(user, owner, text="Lovely", *, comment_id=None):
    body = {"id": str(comment_id or uuid4()), "text": text}
    return await user.client.post(f"{build_day_path(owner)}/comments", json=body)


async def put_reaction(user, owner, emoji="❤️"):
    return await user.client.put(f"{build_day_path(owner)}/reaction", json={"emoji": emoji})


async def list_activity_types(user):
    return [item["type"] for item in (await get_json(user, "/circle/activity"))["activities"]]


async def can_view_day(user, owner):
    return (await user.client.get(build_day_path(owner))).is_success
