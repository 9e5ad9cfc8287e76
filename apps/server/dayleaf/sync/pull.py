from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from dayleaf.sync import statements, store
from dayleaf.sync.cursor import decode_cursor, encode_cursor
from dayleaf.sync.redaction import redact_record
from dayleaf.sync.schemas import PullProgress

PULL_PAGE_SIZE = 1000


async def pull_records(
    session: AsyncSession, *, user_id: UUID, cursor: str | None
) -> tuple[list[bytes], PullProgress]:
    """Return the JSON of each record on the page after `cursor`."""
    cursor_revisions = decode_cursor(cursor)
    scope_revisions = await begin_snapshot(session, user_id=user_id)
    encoded_records: list[bytes] = []
    next_revisions: dict[UUID, int] = {}
    for scope_id, scope_revision in scope_revisions.items():
        revision = cursor_revisions.get(scope_id, 0)
        if revision > scope_revision:
            # The database was restored from a backup that is older than the cursor.
            revision = 0
        limit = PULL_PAGE_SIZE - len(encoded_records)
        if revision < scope_revision and limit > 0:
            page = await store.list_encoded_records(
                session, scope_id=scope_id, after_revision=revision, limit=limit
            )
            is_complete = len(page) < limit
            revision = scope_revision if is_complete else store.parse_record(page[-1]).revision
            encoded_records += (
                page if scope_id == user_id else redact_encoded_records(page, user_id)
            )
        next_revisions[scope_id] = revision

    return encoded_records, PullProgress(
        cursor=encode_cursor(next_revisions),
        has_more=next_revisions != scope_revisions,
        scope_ids=list(scope_revisions),
    )


async def begin_snapshot(session: AsyncSession, *, user_id: UUID) -> dict[UUID, int]:
    """Begin a transaction in which memberships and rows agree. Returns each scope's revision."""
    connection = await session.connection(execution_options={"isolation_level": "REPEATABLE READ"})
    scopes = await connection.execute(statements.SELECT_USER_SCOPES, {"user_id": user_id})
    return {user_id: 0} | dict(scopes.all())


def redact_encoded_records(encoded_records: list[bytes], viewer_id: UUID) -> list[bytes]:
    records = map(store.parse_record, encoded_records)
    return [redact_record(record, viewer_id=viewer_id).encoded_json for record in records]
