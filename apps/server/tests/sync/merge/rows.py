"""Runs the merge on rows in their JSON form."""

from pydantic import TypeAdapter

from dayleaf.sync.merge.entities import merge_row
from dayleaf.sync.redaction import erase_card_content
from dayleaf.sync.rows import Row
from dev.sync_rows import build_card, edit_row

ROW_ADAPTER = TypeAdapter(Row | None)


def merge_change(before, after, stored):
    rows = map(ROW_ADAPTER.validate_python, (before, after, stored))
    return merge_row(*rows).model_dump(mode="json")


def merge_in_both_orders(before, first, second):
    """Return the result of two concurrent edits, which must not depend on their arrival order."""
    merged = merge_change(before, second, stored=first)
    assert merge_change(before, first, stored=second) == merged
    return merged


def purge_card(card):
    return erase_card_content(ROW_ADAPTER.validate_python(card)).model_dump(mode="json")


def edit_text(note, minutes, text, **fields):
    return edit_row(note, minutes, payload={"text": text}, **fields)


def build_checklist(*items):
    return build_card("checklist", payload={"items": list(items), "appliedRoutineIds": []})


def edit_items(checklist, minutes, *items):
    return edit_row(checklist, minutes, payload=checklist["payload"] | {"items": list(items)})


def apply_routine_items(checklist, minutes, *items):
    payload = {"items": list(items), "appliedRoutineIds": [item["routineId"] for item in items]}
    return edit_row(checklist, minutes, payload=payload)
