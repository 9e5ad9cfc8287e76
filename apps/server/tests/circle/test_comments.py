import pytest

from tests.api import get_error, get_json
from tests.circle.api import build_day_path, post_comment, share_day

pytestmark = pytest.mark.usefixtures("shared_board")


async def list_comment_texts(owner):
    day = await get_json(owner, build_day_path(owner))
    return [comment["text"] for comment in day["comments"]]


async def test_comments_are_listed_oldest_first(day_owner, friend):
    await post_comment(friend, day_owner, "First")
    await post_comment(day_owner, day_owner, "Second")

    assert await list_comment_texts(day_owner) == ["First", "Second"]


@pytest.mark.parametrize(
    ("text", "expected_status_code"),
    [("🌿" * 300, 201), ("🌿" * 301, 422), (" \n", 422), ("a\x00", 422)],
    ids=["300", "301", "blank", "nul"],
)
async def test_text_must_have_1_to_300_storable_code_points(
    day_owner, friend, text, expected_status_code
):
    assert (await post_comment(friend, day_owner, text)).status_code == expected_status_code


async def test_retry_with_the_same_id_leaves_one_comment_with_the_latest_text(day_owner, friend):
    comment = (await post_comment(friend, day_owner, "Lovly")).json()

    await post_comment(friend, day_owner, "Lovely", comment_id=comment["id"])

    assert await list_comment_texts(day_owner) == ["Lovely"]


async def test_id_of_another_users_comment_is_refused(day_owner, friend, other_friend):
    comment = (await post_comment(friend, day_owner, "Lovely")).json()

    response = await post_comment(other_friend, day_owner, "Changed", comment_id=comment["id"])

    assert get_error(response) == (409, "comment_id_conflict")
    assert await list_comment_texts(day_owner) == ["Lovely"]


@pytest.mark.parametrize("role", ["author", "owner"])
async def test_author_and_day_owner_can_delete_a_comment(day_owner, friend, role):
    comment = (await post_comment(friend, day_owner)).json()
    user = friend if role == "author" else day_owner

    await user.client.delete(f"{build_day_path(day_owner)}/comments/{comment['id']}")

    assert await list_comment_texts(day_owner) == []


async def test_comment_cannot_be_deleted_through_another_day(day_owner, friend, other_friend):
    comment = (await post_comment(friend, day_owner)).json()
    await share_day(other_friend, day_owner)

    path = f"{build_day_path(other_friend)}/comments/{comment['id']}"

    assert get_error(await other_friend.client.delete(path)) == (404, "comment_not_found")


async def test_comments_are_rate_limited(settings, day_owner, friend):
    settings.comment_rate_limit = "1/hour"
    await post_comment(friend, day_owner)

    assert get_error(await post_comment(friend, day_owner)) == (429, "rate_limited")
