from uuid import UUID

from dayleaf.sync.payloads import PurgedPayload
from dayleaf.sync.rows import CardRow, PurgedCardRow
from dayleaf.sync.schemas import CardRecord, PurgedCardRecord, Record


def redact_record(record: Record, *, viewer_id: UUID) -> Record:
    """Return `record` as `viewer_id` may see it."""
    if record.entity_type == "card" and record.row.author_id not in (None, viewer_id):
        return redact_for_other_members(record)
    return record


def redact_for_other_members(record: CardRecord) -> Record:
    if record.row.deleted_at is None:
        return CardRecord(
            scope_id=record.scope_id,
            revision=record.revision,
            entity_type="card",
            row=remove_private_fields(record.row),
        )
    return PurgedCardRecord(
        scope_id=record.scope_id,
        revision=record.revision,
        entity_type="purgedCard",
        row=erase_card_content(record.row),
    )


def remove_private_fields(card: CardRow) -> CardRow:
    """Return `card` without the values that only its author receives."""
    redacted = card.model_copy(update={"conflict_texts": []})
    if redacted.type == "weather":
        redacted.payload = redacted.payload.model_copy(update={"lat": None, "lon": None})
    return redacted


def erase_card_content(card: CardRow) -> PurgedCardRow:
    routine_ids = card.payload.applied_routine_ids if card.type == "checklist" else []
    erased = {"payload": PurgedPayload(applied_routine_ids=routine_ids), "conflict_texts": []}
    return PurgedCardRow.model_validate(vars(card) | erased)
