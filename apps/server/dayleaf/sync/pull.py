from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from dayleaf.sync import statements, store
from dayleaf.sync.cursor import decode_cursor, encode_cursor
from dayleaf.sync.redaction import redact_record
from dayleaf.sync.schemas import PullProgress

PULL_PAGE_SIZE = 1000


async def pull_records(
    session: AsyncSession, *, user_id: UUID, cursor: str | None
) -> tuple[list[str], PullProgress]:
    """Return the JSON text of each record on the page after `cursor`."""
    cursor_revisions = decode_cursor(cursor)
    scope_revisions = await begin_snapshot(session, user_id=user_id)
    record_texts: list[str] = []
    next_revisions: dict[UUID, int] = {}
    for scope_id, scope_revision in scope_revisions.items():
        revision = cursor_revisions.get(scope_id, 0)
        if revision > scope_revision:
            # The database was restored from a backup that is older than the cursor.
            revision = 0
        limit = PULL_PAGE_SIZE - len(record_texts)
        if revision < scope_revision and limit > 0:
            texts = await store.list_record_texts(
                session, scope_id=scope_id, after_revision=revision, limit=limit
            )
            is_complete = len(texts) < limit
            revision = scope_revision if is_complete else store.parse_record(texts[-1]).revision
            record_texts += texts if scope_id == user_id else redact_texts(texts, user_id)
        next_revisions[scope_id] = revision

    return record_texts, PullProgress(
        cursor=encode_cursor(next_revisions),
        has_more=next_revisions != scope_revisions,
        scope_ids=list(scope_revisions),
    )


async def begin_snapshot(session: AsyncSession, *, user_id: UUID) -> dict[UUID, int]:
    """Begin a transaction in which memberships and rows agree. Returns each scope's revision."""
    connection = await session.connection(execution_options={"isolation_level": "REPEATABLE READ"})
    scopes = await connection.execute(statements.SELECT_USER_SCOPES, {"user_id": user_id})
    return {user_id: 0} | dict(scopes.all())


def redact_texts(record_texts: list[str], viewer_id: UUID) -> list[str]:
    records = map(store.parse_record, record_texts)
    return [redact_record(record, viewer_id=viewer_id).json_text for record in records]
