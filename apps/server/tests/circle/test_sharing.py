import pytest

from dayleaf.circle.days import sharing
from dev.sync_rows import build_board, build_change, build_sharing, delete_row, edit_row
from tests.circle.api import (
    add_friend,
    can_view_day,
    list_activity_types,
    pull_board,
    push_board,
    remove_friend,
    share_day,
)
from tests.sync.api import pull_page, pull_rows, push_changes


async def renew_friendship(user, friend):
    await remove_friend(user, friend)
    await add_friend(user, friend)


async def test_unsharing_ends_access(day_owner, friend, shared_board):
    await push_board(day_owner, edit_row(shared_board, 1, **build_sharing()), before=shared_board)

    assert not await can_view_day(friend, day_owner)


async def test_recipient_list_grants_nothing_while_sharing_is_off(day_owner, friend):
    await push_board(
        day_owner, build_board(**build_sharing(friend.id)) | {"sharedWithCircle": False}
    )

    assert not await can_view_day(friend, day_owner)


async def test_empty_recipient_list_means_nobody(day_owner, friend):
    await push_board(day_owner, build_board(**build_sharing()) | {"sharedWithCircle": True})

    assert not await can_view_day(friend, day_owner)


async def test_deleting_the_board_ends_access(day_owner, friend, shared_board):
    await push_board(day_owner, delete_row(shared_board, 1), before=shared_board)

    assert not await can_view_day(friend, day_owner)


async def test_narrowing_the_audience_keeps_the_remaining_friend(
    day_owner, friend, other_friend, shared_board
):
    after = edit_row(shared_board, 1, **build_sharing(friend.id))
    await push_board(day_owner, after, before=shared_board)

    assert await can_view_day(friend, day_owner)
    assert not await can_view_day(other_friend, day_owner)
    assert await list_activity_types(other_friend) == []


async def test_later_friend_sees_no_earlier_day_even_if_it_listed_them(day_owner, friend, stranger):
    await share_day(day_owner, friend, stranger)

    await add_friend(day_owner, stranger)

    assert not await can_view_day(stranger, day_owner)
    assert (await pull_board(day_owner))["sharedWith"] == [str(friend.id)]


async def test_removal_closes_both_directions(day_owner, friend, other_friend, shared_board):
    await share_day(friend, day_owner)

    await remove_friend(day_owner, friend)

    assert not await can_view_day(friend, day_owner)
    assert not await can_view_day(day_owner, friend)
    assert await can_view_day(other_friend, day_owner)


async def test_owners_devices_pull_the_smaller_audience(
    day_owner, friend, other_friend, shared_board
):
    cursor = (await pull_page(day_owner.client))["cursor"]

    await remove_friend(friend, day_owner)

    assert (await pull_board(day_owner, cursor))["sharedWith"] == [str(other_friend.id)]


async def test_earlier_day_stays_closed_after_a_new_invite(day_owner, friend, shared_board):
    await renew_friendship(day_owner, friend)

    assert not await can_view_day(friend, day_owner)


async def test_stale_decoration_does_not_reopen_a_day(day_owner, friend, shared_board):
    await renew_friendship(day_owner, friend)

    await push_board(day_owner, edit_row(shared_board, 1, background="dots"), before=shared_board)

    assert not await can_view_day(friend, day_owner)


async def test_stale_sharing_edit_does_not_reopen_a_day(day_owner, friend, shared_board):
    after = edit_row(shared_board, 1, **build_sharing(friend.id))
    await renew_friendship(day_owner, friend)

    await push_board(day_owner, after, before=shared_board)

    assert not await can_view_day(friend, day_owner)


async def test_day_shared_offline_before_the_removal_stays_closed(day_owner, friend, other_friend):
    board = edit_row(build_board(), 1, **build_sharing(friend.id, other_friend.id))
    await renew_friendship(day_owner, friend)
    decorated_board = edit_row(board, 1, background="dots")

    await push_changes(
        day_owner.client,
        build_change(day_owner.id, board, before=build_board(), entity_type="board"),
        build_change(day_owner.id, decorated_board, before=board, entity_type="board"),
    )

    assert not await can_view_day(friend, day_owner)
    assert await can_view_day(other_friend, day_owner)
    assert (await pull_board(day_owner))["sharedWith"] == [str(other_friend.id)]


async def test_owner_can_share_an_earlier_day_again_after_a_new_invite(
    day_owner, friend, shared_board
):
    await renew_friendship(day_owner, friend)
    board = await pull_board(day_owner)

    await push_board(day_owner, edit_row(board, 1, **build_sharing(friend.id)), before=board)

    assert await can_view_day(friend, day_owner)


async def test_fast_clock_does_not_open_a_day_shared_before_the_removal(day_owner, friend):
    board = build_board(updatedAt="2999-01-01T00:00:00.000Z", **build_sharing(friend.id))
    await renew_friendship(day_owner, friend)

    await push_board(day_owner, board)

    assert not await can_view_day(friend, day_owner)


async def test_pull_before_the_latest_removal_does_not_permit_sharing(day_owner, friend):
    await renew_friendship(day_owner, friend)
    await pull_page(day_owner.client)
    await renew_friendship(day_owner, friend)

    await share_day(day_owner, friend)

    assert not await can_view_day(friend, day_owner)


async def test_pull_by_another_device_does_not_permit_sharing(day_owner, friend, create_client):
    await renew_friendship(day_owner, friend)
    await pull_page(await create_client(day_owner))

    await share_day(day_owner, friend)

    assert not await can_view_day(friend, day_owner)


async def test_push_response_omits_a_refused_recipient(day_owner, friend, stranger):
    board = build_board(**build_sharing(friend.id, stranger.id))
    change = build_change(day_owner.id, board, entity_type="board")

    [record] = await push_changes(day_owner.client, change)

    assert record["row"]["sharedWith"] == [str(friend.id)]


async def test_push_whose_sharing_fails_stores_no_board(day_owner, friend, monkeypatch):
    def raise_error(*_args, **_kwargs):
        raise RuntimeError("interrupted")

    monkeypatch.setattr(sharing, "add_share", raise_error)

    with pytest.raises(RuntimeError, match="interrupted"):
        await share_day(day_owner, friend)

    assert await pull_rows(day_owner.client) == []
