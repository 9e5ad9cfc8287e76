from datetime import datetime
from typing import cast

from dayleaf.schemas import ApiModel
from dayleaf.sync.merge.checklists import merge_checklist
from dayleaf.sync.merge.three_way import ThreeWayMerge
from dayleaf.sync.payloads import ChecklistPayload, NotePayload
from dayleaf.sync.retention import ERASURE_TIME
from dayleaf.sync.rows import CardRow, PurgedCardRow


def merge_card(versions: ThreeWayMerge[CardRow]) -> CardRow:
    """Merge three versions of a card, which must all have the same `type`."""
    payload, losing_texts = merge_payload(versions.narrow_to(lambda card: card.payload))
    merged = versions.stored.model_copy(
        update={
            **versions.merge_attributes("x", "y", "w", "h"),
            **versions.merge_attributes("date", "board_id"),
            "payload": payload,
            "conflict_texts": merge_conflict_texts(versions, losing_texts, payload),
            "updated_at": max(versions.after.updated_at, versions.stored.updated_at),
        }
    )
    merged.deleted_at = merge_deletion(versions, collect_card_texts(merged))
    return merged


def merge_purged_card(
    before: CardRow | None, after: CardRow, stored: PurgedCardRow
) -> CardRow | PurgedCardRow:
    """Return the card with the payload of `after` if the change restores it, else `stored`."""
    is_after_later = after.updated_at > stored.updated_at
    versions = ThreeWayMerge[CardRow | PurgedCardRow](before, after, stored, is_after_later)
    restored = after.model_copy(
        update={
            **versions.merge_attributes("x", "y", "w", "h"),
            "updated_at": max(after.updated_at, stored.updated_at),
        }
    )
    if restored.type == "checklist":
        restored.payload = restore_checklist(before, restored.payload, stored)
    new_texts = collect_card_texts(restored) - (collect_card_texts(before) if before else set())
    is_restored = new_texts or versions.merge_field(lambda card: card.deleted_at) is None
    return restored if after.deleted_at is None and is_restored else stored


def restore_checklist(
    before: CardRow | None, after: ChecklistPayload, stored: PurgedCardRow
) -> ChecklistPayload:
    """Return `after` without the routine items that it adds and `stored` already applied."""
    base = ChecklistPayload(
        items=before.payload.items if before and before.type == "checklist" else [],
        applied_routine_ids=stored.payload.applied_routine_ids,
    )
    payload, _ = merge_checklist(ThreeWayMerge(base, after, base, is_after_later=True))
    return payload


def merge_payload(payloads: ThreeWayMerge[ApiModel]) -> tuple[ApiModel, list[str]]:
    """Return the merged payload and the texts that lost a conflict."""
    if isinstance(payloads.stored, ChecklistPayload):
        return merge_checklist(cast(ThreeWayMerge[ChecklistPayload], payloads))
    losing_payloads = payloads.list_losing_values(lambda payload: payload)
    losing_texts = [text for payload in losing_payloads for text in collect_payload_texts(payload)]
    return payloads.merge_field(lambda payload: payload), losing_texts


def merge_conflict_texts(
    versions: ThreeWayMerge[CardRow], losing_texts: list[str], merged_payload: ApiModel
) -> list[str]:
    before, after = versions.before, versions.after
    removed_texts = collect_card_texts(before) - collect_card_texts(after) if before else set()
    before_entries = before.conflict_texts if before else []
    entries = [
        *(text for text in versions.stored.conflict_texts if text not in removed_texts),
        *(text for text in after.conflict_texts if text not in before_entries),
        *losing_texts,
    ]
    current_texts = collect_payload_texts(merged_payload)
    return [text for text in dict.fromkeys(entries) if text and text not in current_texts]


def merge_deletion(versions: ThreeWayMerge[CardRow], merged_texts: set[str]) -> datetime | None:
    """Return the merged `deleted_at`, or None if no deleted version holds one of the texts."""
    deleted_cards = [card for card in (versions.after, versions.stored) if card.deleted_at]
    unseen_texts = merged_texts.difference(*map(collect_card_texts, deleted_cards))
    if unseen_texts:
        return None
    if len(deleted_cards) == 2 and any(card.deleted_at == ERASURE_TIME for card in deleted_cards):
        return ERASURE_TIME
    return versions.merge_field(lambda card: card.deleted_at)


def collect_card_texts(card: CardRow) -> set[str]:
    return collect_payload_texts(card.payload).union(card.conflict_texts)


def collect_payload_texts(payload: ApiModel) -> set[str]:
    """Return the non-empty texts that the merge never drops: a note's and a checklist's items'."""
    if isinstance(payload, NotePayload):
        return {payload.text} - {""}
    if isinstance(payload, ChecklistPayload):
        return {item.text for item in payload.items} - {""}
    return set()
