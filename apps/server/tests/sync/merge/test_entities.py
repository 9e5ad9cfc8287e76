from uuid import uuid4

from dev.sync_rows import (
    EPOCH_TIMESTAMP,
    build_board,
    build_profile_settings,
    build_routine,
    build_sharing,
    edit_row,
)
from tests.sync.merge.rows import merge_change, merge_in_both_orders

FRIEND_ID, OTHER_FRIEND_ID = uuid4(), uuid4()
BOARD = build_board()
SHARED_BOARD = edit_row(BOARD, 1, **build_sharing(FRIEND_ID, OTHER_FRIEND_ID))


def test_background_and_card_style_merge_independently():
    merged = merge_in_both_orders(
        BOARD, edit_row(BOARD, 1, background="moss"), edit_row(BOARD, 2, cardStyle="flat")
    )

    assert merged == edit_row(BOARD, 2, background="moss", cardStyle="flat")


def test_lazy_board_creation_overwrites_nothing():
    stored = edit_row(SHARED_BOARD, 1, background="moss")

    merged = merge_change(BOARD | {"updatedAt": EPOCH_TIMESTAMP}, edit_row(BOARD, 9), stored)

    assert merged == edit_row(stored, 9)


def test_decorating_does_not_change_concurrent_sharing():
    merged = merge_in_both_orders(BOARD, SHARED_BOARD, edit_row(BOARD, 2, background="moss"))

    assert merged == edit_row(SHARED_BOARD, 2, background="moss")


def test_conflicting_audiences_make_the_day_private_and_keep_the_stored_id():
    merged = merge_change(BOARD, edit_row(BOARD, 2, **build_sharing(FRIEND_ID)), SHARED_BOARD)

    assert merged == edit_row(SHARED_BOARD, 2, sharedWithCircle=False, sharedWith=[])


def test_same_audience_in_another_order_stays_shared():
    after = edit_row(BOARD, 2, **build_sharing(OTHER_FRIEND_ID, FRIEND_ID))

    assert merge_change(BOARD, after, SHARED_BOARD) == edit_row(SHARED_BOARD, 2)


def test_stale_device_cannot_share_a_day_that_was_made_private_again():
    unshared = edit_row(SHARED_BOARD, 2, **build_sharing())
    first_edit = edit_row(BOARD, 3, **build_sharing(FRIEND_ID))
    second_edit = edit_row(BOARD, 4, **build_sharing(OTHER_FRIEND_ID))

    merged = merge_change(first_edit, second_edit, merge_change(BOARD, first_edit, unshared))

    assert merged == edit_row(unshared, 4)


def test_routine_rename_and_pause_both_apply():
    routine = build_routine()

    merged = merge_in_both_orders(
        routine, edit_row(routine, 1, text="Yoga"), edit_row(routine, 2, active=False)
    )

    assert merged == edit_row(routine, 2, text="Yoga", active=False)


def test_profile_settings_merge_independently():
    row = build_profile_settings()

    merged = merge_in_both_orders(
        row, edit_row(row, 1, defaultCurrency="JPY"), edit_row(row, 2, reminderTime="21:00")
    )

    assert merged == edit_row(row, 2, defaultCurrency="JPY", reminderTime="21:00")
