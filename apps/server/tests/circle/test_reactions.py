import pytest

from tests.api import get_json
from tests.circle.api import build_day_path, put_reaction

pytestmark = pytest.mark.usefixtures("shared_board")


async def list_emojis(owner):
    day = await get_json(owner, build_day_path(owner))
    return [reaction["emoji"] for reaction in day["reactions"]]


async def test_second_reaction_replaces_the_first(day_owner, friend):
    await put_reaction(friend, day_owner, "❤️")

    await put_reaction(friend, day_owner, "😂")

    assert await list_emojis(day_owner) == ["😂"]


async def test_withdrawal_deletes_only_the_callers_reaction(day_owner, friend, other_friend):
    await put_reaction(friend, day_owner, "😮")
    await put_reaction(other_friend, day_owner, "🤗")

    await friend.client.delete(f"{build_day_path(day_owner)}/reaction")

    assert await list_emojis(day_owner) == ["🤗"]


async def test_emoji_outside_the_fixed_set_is_refused(day_owner, friend):
    assert (await put_reaction(friend, day_owner, "👎")).status_code == 422
