from dayleaf.sync.retention import ERASURE_TIME
from dayleaf.timestamps import format_timestamp
from dev.sync_rows import build_card, build_timestamp, delete_row, edit_row
from tests.sync.merge.rows import edit_text, merge_change, merge_in_both_orders, purge_card

NOTE = build_card(payload={"text": "Coffee"})
CONFLICTED_NOTE = NOTE | {"conflictTexts": ["Tea"]}
DELETED_NOTE = delete_row(NOTE, 5)
ERASED_NOTE = DELETED_NOTE | {"deletedAt": format_timestamp(ERASURE_TIME)}
MOOD = build_card("mood")


def test_row_without_a_stored_version_is_inserted():
    edited = edit_text(NOTE, 1, "Tea")

    assert merge_change(NOTE, edited, stored=None) == edited


def test_move_does_not_erase_concurrent_text():
    merged = merge_in_both_orders(NOTE, edit_text(NOTE, 1, "Tea"), edit_row(NOTE, 2, y=4))

    assert merged == edit_text(NOTE, 2, "Tea", y=4)


def test_uncontested_edit_applies_despite_an_earlier_timestamp():
    merged = merge_change(NOTE, edit_text(NOTE, -60, "Tea"), stored=NOTE)

    assert merged == edit_text(NOTE, 0, "Tea")


def test_layout_is_one_field():
    resized = edit_row(NOTE, 2, w=4, h=2)

    assert merge_in_both_orders(NOTE, edit_row(NOTE, 1, x=2), resized) == resized


def test_stored_row_wins_a_tie():
    stored = edit_row(NOTE, 1, y=1)

    assert merge_change(NOTE, edit_row(NOTE, 1, y=2), stored) == stored


def test_later_payload_without_text_wins_and_leaves_no_conflict():
    earlier = edit_row(MOOD, 1, payload={"level": 1, "tag": None})
    later = edit_row(MOOD, 2, payload={"level": 5, "tag": None})

    assert merge_in_both_orders(MOOD, earlier, later) == later


def test_losing_text_is_kept_in_conflict_texts():
    merged = merge_in_both_orders(NOTE, edit_text(NOTE, 1, "Tea"), edit_text(NOTE, 2, "Juice"))

    assert merged == edit_text(NOTE, 2, "Juice", conflictTexts=["Tea"])


def test_null_before_conflicts_on_every_different_field():
    merged = merge_in_both_orders(None, NOTE, edit_text(NOTE, 1, "Tea", y=2))

    assert merged == edit_text(NOTE, 1, "Tea", y=2, conflictTexts=["Coffee"])


def test_identical_edits_do_not_conflict():
    merged = merge_in_both_orders(NOTE, edit_text(NOTE, 1, "Tea"), edit_text(NOTE, 2, "Tea"))

    assert merged["conflictTexts"] == []


def test_empty_losing_text_is_not_kept():
    merged = merge_in_both_orders(NOTE, edit_text(NOTE, 1, ""), edit_text(NOTE, 2, "Tea"))

    assert merged["conflictTexts"] == []


def test_later_draft_replaces_the_same_devices_earlier_losing_draft():
    first_draft = edit_text(NOTE, 1, "Te")
    stored = merge_change(NOTE, first_draft, stored=edit_text(NOTE, 9, "Juice"))

    merged = merge_change(first_draft, edit_text(NOTE, 2, "Tea"), stored)

    assert merged["conflictTexts"] == ["Tea"]


def test_resolution_keeps_a_conflict_text_that_it_had_not_seen():
    resolved = edit_row(CONFLICTED_NOTE, 1, conflictTexts=[])

    merged = merge_change(CONFLICTED_NOTE, resolved, NOTE | {"conflictTexts": ["Tea", "Juice"]})

    assert merged["conflictTexts"] == ["Juice"]


def test_move_does_not_restore_a_resolved_conflict():
    resolved = edit_text(CONFLICTED_NOTE, 1, "Tea", conflictTexts=[])

    merged = merge_in_both_orders(CONFLICTED_NOTE, resolved, edit_row(CONFLICTED_NOTE, 2, y=1))

    assert merged == edit_row(resolved, 2, y=1)


def test_conflict_text_that_the_change_adds_is_kept():
    merged = merge_change(NOTE, CONFLICTED_NOTE, stored=NOTE | {"conflictTexts": ["Juice"]})

    assert merged["conflictTexts"] == ["Juice", "Tea"]


def test_conflict_text_equal_to_the_current_text_is_dropped():
    merged = merge_change(NOTE, edit_text(NOTE, 1, "Tea"), stored=CONFLICTED_NOTE)

    assert merged["conflictTexts"] == []


def test_unseen_text_wins_over_a_later_deletion():
    merged = merge_in_both_orders(NOTE, edit_text(NOTE, 1, "Tea"), DELETED_NOTE)

    assert merged == edit_text(NOTE, 5, "Tea")


def test_unseen_conflict_text_wins_over_a_deletion():
    assert merge_change(NOTE, DELETED_NOTE, stored=CONFLICTED_NOTE)["deletedAt"] is None


def test_deletion_of_seen_conflict_texts_applies():
    deleted = delete_row(CONFLICTED_NOTE, 1)

    assert merge_change(CONFLICTED_NOTE, deleted, stored=CONFLICTED_NOTE) == deleted


def test_deletion_wins_over_a_later_move():
    merged = merge_in_both_orders(NOTE, DELETED_NOTE, edit_row(NOTE, 9, y=2))

    assert merged["deletedAt"] == build_timestamp(5)


def test_erasure_wins_over_a_later_deletion():
    merged = merge_in_both_orders(NOTE, ERASED_NOTE, delete_row(NOTE, 9))

    assert merged["deletedAt"] == ERASED_NOTE["deletedAt"]


def test_later_restore_wins_over_an_erasure():
    restored = edit_row(NOTE, 9)

    assert merge_in_both_orders(DELETED_NOTE, ERASED_NOTE, restored) == restored


def test_undo_restores_a_deleted_card():
    restored = edit_row(NOTE, 6)

    assert merge_change(DELETED_NOTE, restored, stored=DELETED_NOTE) == restored


def test_creation_after_an_unseen_deletion_restores_the_card():
    created = edit_row(MOOD, 6)

    assert merge_change(None, created, stored=delete_row(MOOD, 5)) == created


def test_move_leaves_a_purged_card_purged():
    purged = purge_card(DELETED_NOTE)

    assert merge_change(NOTE, edit_row(NOTE, 9, y=2), purged) == purged


def test_new_text_restores_a_purged_card():
    merged = merge_change(NOTE, edit_text(NOTE, 1, "Tea"), purge_card(DELETED_NOTE))

    assert merged == edit_text(NOTE, 5, "Tea")


def test_restoring_a_purged_card_supplies_the_unchanged_payload():
    restored = edit_row(NOTE, 6)

    assert merge_change(DELETED_NOTE, restored, purge_card(DELETED_NOTE)) == restored
