from uuid import UUID

from dayleaf.accounts.sessions import Caller
from dayleaf.realtime.publisher import EventPublisher
from dayleaf.sync.push import PushResult
from dayleaf.sync.redaction import redact_for_other_members
from dayleaf.sync.schemas import CardRecord


async def publish_push_events(
    publisher: EventPublisher, *, result: PushResult, caller: Caller
) -> None:
    """Announce a committed push to the caller's other devices, friends and box members."""
    user_id, session_id = caller
    if any(record.scope_id == user_id for record in result.modified_records):
        await publisher.publish_sync_available([user_id], origin_session_id=session_id)
    await publisher.publish_day_changed(result.affected_recipient_ids)
    for record in result.modified_records:
        if record.scope_id != user_id and record.entity_type == "card":
            other_ids = set(result.box_member_ids[record.scope_id]) - {user_id}
            await publish_box_card(publisher, record, author_id=user_id, other_ids=other_ids)


async def publish_box_card(
    publisher: EventPublisher, record: CardRecord, *, author_id: UUID, other_ids: set[UUID]
) -> None:
    event = "card:delete" if record.row.deleted_at else "card:upsert"
    redacted = redact_for_other_members(record)
    await publisher.publish_to_box(event, redacted, box_id=record.scope_id, user_ids=other_ids)
    await publisher.publish_to_box(event, record, box_id=record.scope_id, user_ids=[author_id])
