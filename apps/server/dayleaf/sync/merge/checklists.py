from uuid import UUID

from dayleaf.sync.merge.three_way import ThreeWayMerge
from dayleaf.sync.payloads import ChecklistItem, ChecklistPayload

ItemsById = dict[UUID, ChecklistItem]


def merge_checklist(
    payloads: ThreeWayMerge[ChecklistPayload],
) -> tuple[ChecklistPayload, list[str]]:
    """Return the merged payload and the item texts that lost a conflict."""
    applied_ids = payloads.stored.applied_routine_ids
    item_maps = payloads.narrow_to(lambda payload: {item.id: item for item in payload.items})
    items: list[ChecklistItem] = []
    losing_texts: list[str] = []
    for item_id in merge_item_order(item_maps):
        before = (item_maps.before or {}).get(item_id)
        after = item_maps.after.get(item_id)
        stored = item_maps.stored.get(item_id)
        if after and not before and after.routine_id in applied_ids:
            # Another device generated this item first, and may have checked or removed it since.
            after = None
        if after and stored:
            versions = ThreeWayMerge(before, after, stored, payloads.is_after_later)
            items.append(merge_item(versions))
            losing_texts += versions.list_losing_values(lambda item: item.text)
        elif (item := after or stored) and (not before or item.text != before.text):
            # One side added the item, or typed text that the removing side had not seen.
            items.append(item)
    merged_ids = list(dict.fromkeys([*applied_ids, *payloads.after.applied_routine_ids]))
    return ChecklistPayload(items=items, applied_routine_ids=merged_ids), losing_texts


def merge_item(versions: ThreeWayMerge[ChecklistItem]) -> ChecklistItem:
    return ChecklistItem(
        id=versions.stored.id,
        text=versions.merge_field(lambda item: item.text),
        done=versions.merge_field(lambda item: item.done),
        routine_id=versions.merge_field(lambda item: item.routine_id),
    )


def merge_item_order(item_maps: ThreeWayMerge[ItemsById]) -> list[UUID]:
    """Return the ids of `after` and `stored`: the winner's order, then the ids that it lacks."""
    if item_maps.is_changed(item_maps.stored, list):
        common_ids = set(item_maps.before or {}).intersection(item_maps.after, item_maps.stored)
        winner = item_maps.select_winner(
            lambda items: [item_id for item_id in items if item_id in common_ids]
        )
    else:
        # Comparing only the common ids would move an item inserted in the middle to the end.
        winner = item_maps.after
    return list(winner | item_maps.stored | item_maps.after)
