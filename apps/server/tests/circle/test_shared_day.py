from uuid import uuid4

import pytest

from dev.sync_rows import DEFAULT_DATE, DEFAULT_PAYLOADS, build_card, build_item, delete_row
from tests.api import get_json
from tests.circle.api import build_day_path, post_comment, push_cards, put_reaction

pytestmark = pytest.mark.usefixtures("shared_board")


@pytest.fixture(params=["day", "feed"])
def list_cards(request, day_owner, friend):
    """Both routes must apply the same allowlist."""

    async def fetch_cards():
        if request.param == "feed":
            return (await get_json(friend, "/circle/feed"))["days"][0]["cards"]
        return (await get_json(friend, build_day_path(day_owner)))["cards"]

    return fetch_cards


async def test_day_has_its_decoration_but_no_recipient_list(day_owner, friend):
    assert await get_json(friend, build_day_path(day_owner)) == {
        "owner": {"id": str(day_owner.id), "displayName": "Mara"},
        "date": DEFAULT_DATE,
        "background": "paper",
        "cardStyle": "leaf",
        "cards": [],
        "reactions": [],
        "comments": [],
    }


async def test_only_allowlisted_types_and_payload_fields_are_sent(day_owner, list_cards):
    await push_cards(day_owner, *map(build_card, DEFAULT_PAYLOADS))

    assert {card["type"]: set(card["payload"]) for card in await list_cards()} == {
        "note": {"text"},
        "checklist": {"items"},
        "photo": {"mediaIds"},
        "mood": {"level", "tag"},
        "link": {"url", "title", "imageUrl"},
        "weather": {"place", "tempC", "code"},
    }


async def test_card_has_no_position_conflict_texts_or_routine_ids(day_owner, list_cards):
    item = build_item("Stretch", routineId=str(uuid4()))
    payload = {"items": [item], "appliedRoutineIds": [item["routineId"]]}
    card = build_card("checklist", payload=payload, conflictTexts=["Earlier text"])
    await push_cards(day_owner, card)

    expected_payload = {"items": [{"id": item["id"], "text": "Stretch", "done": False}]}
    assert await list_cards() == [
        {"id": card["id"], "type": "checklist", "w": 2, "h": 1, "payload": expected_payload}
    ]


async def test_cards_are_in_reading_order(day_owner, list_cards):
    cards = [build_card(x=0, y=0), build_card(x=2, y=0), build_card(x=0, y=3)]
    await push_cards(day_owner, *reversed(cards))

    assert [card["id"] for card in await list_cards()] == [card["id"] for card in cards]


async def test_deleted_cards_and_those_of_other_days_and_users_are_omitted(
    day_owner, other_friend, list_cards
):
    await push_cards(day_owner, delete_row(build_card(), 1), build_card(date="2027-01-05"))
    await push_cards(other_friend, build_card())

    assert await list_cards() == []


async def test_owner_sees_the_audience_reactions_and_comments(day_owner, friend):
    await put_reaction(friend, day_owner, "👏")
    comment = (await post_comment(friend, day_owner)).json()

    day = await get_json(day_owner, f"/circle/own-days/{DEFAULT_DATE}")

    assert [user["displayName"] for user in day["audience"]] == ["Ines", "Jon"]
    assert day["reactions"] == [{"user": comment["author"], "emoji": "👏"}]
    assert day["comments"] == [comment]


async def test_own_day_that_is_not_pushed_yet_is_empty(day_owner):
    day = await get_json(day_owner, "/circle/own-days/2027-01-07")

    assert day == {"audience": [], "reactions": [], "comments": []}
