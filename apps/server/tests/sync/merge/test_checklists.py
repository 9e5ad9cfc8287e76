from uuid import uuid4

from dev.sync_rows import EPOCH_TIMESTAMP, build_item, delete_row
from tests.sync.merge.rows import (
    apply_routine_items,
    build_checklist,
    edit_items,
    merge_change,
    merge_in_both_orders,
    purge_card,
)

MILK, EGGS, RICE, SALT = map(build_item, ["Milk", "Eggs", "Rice", "Salt"])
CHECKED_MILK = MILK | {"done": True}
OAT_MILK = MILK | {"text": "Oat milk"}
CHECKLIST = build_checklist(MILK, EGGS)

STRETCH = build_item("Stretch", routineId=str(uuid4()))
READ = build_item("Read", routineId=str(uuid4()))
DEFAULT_ROUTINE_CARD = build_checklist() | {"updatedAt": EPOCH_TIMESTAMP}
ROUTINE_CARD = apply_routine_items(DEFAULT_ROUTINE_CARD, 0, STRETCH)


def merge_item_edits(earlier_items, later_items):
    earlier = edit_items(CHECKLIST, 1, *earlier_items)
    return merge_in_both_orders(CHECKLIST, earlier, edit_items(CHECKLIST, 2, *later_items))


def generate_on_second_device(stored, *items):
    generated = apply_routine_items(DEFAULT_ROUTINE_CARD, 9, *items)
    return merge_change(DEFAULT_ROUTINE_CARD, generated, stored)


def test_checks_of_different_items_both_apply():
    checked_eggs = EGGS | {"done": True}

    merged = merge_item_edits([CHECKED_MILK, EGGS], [MILK, checked_eggs])

    assert merged["payload"]["items"] == [CHECKED_MILK, checked_eggs]


def test_check_and_text_edit_of_one_item_both_apply():
    merged = merge_item_edits([OAT_MILK, EGGS], [CHECKED_MILK, EGGS])

    assert merged["payload"]["items"] == [OAT_MILK | {"done": True}, EGGS]


def test_losing_item_text_is_kept_in_conflict_texts():
    merged = merge_item_edits([MILK | {"text": "Soy milk"}, EGGS], [OAT_MILK, EGGS])

    assert merged["payload"]["items"] == [OAT_MILK, EGGS]
    assert merged["conflictTexts"] == ["Soy milk"]


def test_removal_wins_over_a_later_check():
    assert merge_item_edits([EGGS], [CHECKED_MILK, EGGS])["payload"]["items"] == [EGGS]


def test_unseen_item_text_wins_over_a_later_removal():
    brown_eggs = EGGS | {"text": "Brown eggs"}

    assert merge_item_edits([MILK, brown_eggs], [MILK])["payload"]["items"] == [MILK, brown_eggs]


def test_items_added_on_both_sides_are_kept():
    stored = edit_items(CHECKLIST, 1, MILK, EGGS, RICE)

    merged = merge_change(CHECKLIST, edit_items(CHECKLIST, 2, MILK, EGGS, SALT), stored)

    assert merged["payload"]["items"] == [MILK, EGGS, RICE, SALT]


def test_reorder_wins_over_a_later_addition_which_is_appended():
    merged = merge_item_edits([EGGS, MILK], [RICE, MILK, EGGS])

    assert merged["payload"]["items"] == [EGGS, MILK, RICE]


def test_later_of_two_reorders_wins():
    checklist = build_checklist(MILK, EGGS, RICE)
    later = edit_items(checklist, 2, RICE, MILK, EGGS)

    assert (
        merge_in_both_orders(checklist, edit_items(checklist, 1, EGGS, MILK, RICE), later) == later
    )


def test_inserted_item_keeps_its_index_despite_a_concurrent_check():
    merged = merge_item_edits([MILK, RICE, EGGS], [CHECKED_MILK, EGGS])

    assert merged["payload"]["items"] == [CHECKED_MILK, RICE, EGGS]


def test_added_item_wins_over_deletion_of_the_card():
    extended = edit_items(CHECKLIST, 1, MILK, EGGS, RICE)

    assert merge_in_both_orders(CHECKLIST, extended, delete_row(CHECKLIST, 2))["deletedAt"] is None


def test_deletion_of_the_card_wins_over_a_later_check():
    deleted = delete_row(CHECKLIST, 1)

    merged = merge_in_both_orders(CHECKLIST, deleted, edit_items(CHECKLIST, 2, CHECKED_MILK, EGGS))

    assert merged["deletedAt"] == deleted["deletedAt"]


def test_second_device_neither_duplicates_nor_unchecks_a_routine_item():
    stored = edit_items(ROUTINE_CARD, 1, STRETCH | {"done": True})

    assert generate_on_second_device(stored, STRETCH)["payload"] == stored["payload"]


def test_second_device_does_not_restore_a_removed_routine_item():
    assert generate_on_second_device(edit_items(ROUTINE_CARD, 1), STRETCH)["payload"]["items"] == []


def test_second_device_does_not_restore_a_deleted_routine_card():
    deleted = delete_row(ROUTINE_CARD, 1)

    assert generate_on_second_device(deleted, STRETCH)["deletedAt"] == deleted["deletedAt"]


def test_second_device_does_not_restore_a_purged_routine_card():
    purged = purge_card(delete_row(ROUTINE_CARD, 1))

    assert generate_on_second_device(purged, STRETCH) == purged


def test_applied_routine_ids_merge_by_union():
    merged = generate_on_second_device(ROUTINE_CARD, READ)

    assert merged == apply_routine_items(DEFAULT_ROUTINE_CARD, 9, STRETCH, READ)


def test_added_item_restores_a_purged_card_with_all_its_items():
    extended = edit_items(ROUTINE_CARD, 2, STRETCH, MILK)

    merged = merge_change(ROUTINE_CARD, extended, purge_card(delete_row(ROUTINE_CARD, 1)))

    assert merged == extended
