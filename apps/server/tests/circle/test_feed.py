import pytest
from sqlalchemy import event

from dev.sync_rows import build_card
from tests.api import get_error, get_json
from tests.circle.api import post_comment, push_cards, put_reaction, share_day


async def test_pages_list_every_shared_day_once_newest_first(day_owner, friend, other_friend):
    for date in ("2027-01-05", "2027-01-06", "2027-01-04"):
        await share_day(friend, day_owner, date=date)
        await share_day(other_friend, day_owner, date=date)

    first_page = await get_json(day_owner, "/circle/feed", limit=3)
    last_page = await get_json(day_owner, "/circle/feed", limit=3, cursor=first_page["nextCursor"])

    days = [(day["date"], day["owner"]["id"]) for day in first_page["days"] + last_page["days"]]
    assert days == sorted(set(days), reverse=True)
    assert (len(days), last_page["nextCursor"]) == (6, None)


async def test_feed_omits_own_days_and_days_shared_with_others(day_owner, friend, other_friend):
    await share_day(day_owner, other_friend)
    await share_day(friend, day_owner)

    assert await get_json(friend, "/circle/feed") == {"days": [], "nextCursor": None}


async def test_day_names_its_reactors_and_counts_its_comments(
    day_owner, friend, other_friend, shared_board
):
    for user in (friend, other_friend):
        await put_reaction(user, day_owner)
        await post_comment(user, day_owner)

    [day] = (await get_json(friend, "/circle/feed"))["days"]

    assert [reaction["user"]["displayName"] for reaction in day["reactions"]] == ["Jon", "Ines"]
    assert day["commentCount"] == 2


@pytest.mark.parametrize("friend_count", [1, 5])
async def test_page_takes_seven_queries_with_authentication(
    app, create_user, day_owner, friend_count
):
    for index in range(friend_count):
        friend = await create_user(f"Friend {index}", friend_of=day_owner)
        await share_day(friend, day_owner)
        await push_cards(friend, build_card())
        await put_reaction(day_owner, friend)
        await post_comment(day_owner, friend)
    statements = []

    @event.listens_for(app.state.engine.sync_engine, "before_cursor_execute", named=True)
    def record_statement(statement, **_):
        statements.append(statement)

    page = await get_json(day_owner, "/circle/feed")

    assert (len(page["days"]), len(statements)) == (friend_count, 7)


async def test_malformed_cursor_is_refused(friend):
    response = await friend.client.get("/circle/feed", params={"cursor": "2027-13-01_x"})

    assert get_error(response) == (422, "invalid_request")
