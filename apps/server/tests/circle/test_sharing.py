from datetime import UTC, datetime, timedelta

import pytest

from dayleaf.circle.days import push_hook
from dev.sync_rows import build_board, build_change, build_sharing, delete_row
from tests.circle.api import (
    add_friend,
    can_view_day,
    list_activity_types,
    pull_board,
    push_board,
    remove_friend,
    share_day,
)
from tests.sync.api import pull_page, push_changes


def edit_board(board, *, clock_skew=timedelta(), **fields):
    return board | fields | {"updatedAt": (datetime.now(UTC) + clock_skew).isoformat()}


async def renew_friendship(user, friend):
    await remove_friend(user, friend)
    await add_friend(user, friend)


async def test_unsharing_ends_access(day_owner, friend, shared_board):
    await push_board(day_owner, edit_board(shared_board, **build_sharing()), before=shared_board)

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
    after = edit_board(shared_board, **build_sharing(friend.id))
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

    await push_board(day_owner, edit_board(shared_board, background="dots"), before=shared_board)

    assert not await can_view_day(friend, day_owner)


async def test_stale_sharing_edit_does_not_reopen_a_day(day_owner, friend, shared_board):
    after = edit_board(shared_board, clock_skew=timedelta(days=1), **build_sharing(friend.id))
    await renew_friendship(day_owner, friend)

    await push_board(day_owner, after, before=shared_board)

    assert not await can_view_day(friend, day_owner)


async def test_day_shared_offline_before_the_removal_stays_closed(day_owner, friend, other_friend):
    board = edit_board(build_board(), **build_sharing(friend.id, other_friend.id))
    await renew_friendship(day_owner, friend)
    decorated_board = edit_board(board, background="dots")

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

    await push_board(day_owner, edit_board(board, **build_sharing(friend.id)), before=board)

    assert await can_view_day(friend, day_owner)


async def test_repeated_push_completes_an_interrupted_share(day_owner, friend, monkeypatch):
    async def fail_reconciliation(*_args, **_kwargs):
        raise RuntimeError("interrupted")

    board = build_board(**build_sharing(friend.id))
    change = build_change(day_owner.id, board, entity_type="board")
    with monkeypatch.context() as patch:
        patch.setattr(push_hook, "reconcile_sharing", fail_reconciliation)
        with pytest.raises(RuntimeError, match="interrupted"):
            await push_changes(day_owner.client, change)

    await push_changes(day_owner.client, change)

    assert await can_view_day(friend, day_owner)
